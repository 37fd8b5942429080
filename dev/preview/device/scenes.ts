export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 900;

function drawItems(count: number, drawItem: (index: number) => string): string {
  return Array.from({length: count}, (_, index) => drawItem(index)).join('');
}

function createSvgUri(content: string): string {
  const size = `width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} font-family="sans-serif">${content}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

const BRICK_WALL = `
  <pattern id="bricks" width="160" height="112" patternUnits="userSpaceOnUse">
    <rect width="160" height="112" fill="#c9bba8"/>
    <path d="M3 3h154v50H3z" fill="#a8644a"/><path d="M0 59h77v50H0zM83 59h77v50H83z" fill="#9a5840"/>
  </pattern>
  <rect width="1200" height="900" fill="url(#bricks)"/>`;

const SOLAR_ARRAY = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#4f9be0"/><stop offset="1" stop-color="#e3f1fb"/></linearGradient>
  <linearGradient id="glass"><stop stop-color="#14264d"/><stop offset="1" stop-color="#2d559c"/></linearGradient>
  <rect width="1200" height="420" fill="url(#sky)"/>
  <g fill="#fff" opacity=".85"><ellipse cx="260" cy="140" rx="130" ry="30"/><ellipse cx="320" cy="115" rx="75" ry="32"/>
    <ellipse cx="880" cy="190" rx="150" ry="24"/></g>
  <path d="M0 370Q260 270 560 350T1200 310V460H0z" fill="#6f9a6a"/><path d="M0 400H1200V900H0z" fill="#6c9a3e"/>
  ${drawItems(
    3,
    row => `<g transform="translate(${130 - row * 45} ${385 + row * row * 45 + row * 45}) scale(${0.6 + row * 0.4})">
      <path d="M-30 168H1700v26H-60z" fill="#3f6325" opacity=".6"/>
      ${drawItems(
        14,
        column => `<path d="M${column * 120} 140v40" stroke="#9aa3ab" stroke-width="7"/>
          <g transform="translate(${column * 120}) skewX(-18)">
          <rect width="114" height="150" fill="url(#glass)" stroke="#dfe5ea" stroke-width="4"/>
          <path d="M38 0v150M76 0v150M0 37h114M0 75h114M0 112h114" stroke="#8fb0e0" opacity=".6"/></g>`,
      )}</g>`,
  )}`;

const INVERTER = `${BRICK_WALL}
  ${drawItems(
    6,
    index => `<path d="M${430 + index * 68} 660v70q0 70 ${index * 14 - 35} 190" fill="none"
      stroke="${index % 2 ? '#1c1f24' : '#c0322b'}" stroke-width="16"/>
      <rect x="${414 + index * 68}" y="650" width="32" height="60" rx="6" fill="#23262b"/>`,
  )}
  <rect x="368" y="112" width="500" height="570" rx="36" opacity=".3"/>
  <rect x="350" y="90" width="500" height="570" rx="36" fill="#eef1f3"/>
  <path d="M350 520h500v104q0 36-36 36H386q-36 0-36-36z" fill="#39414b"/>
  <rect x="450" y="190" width="300" height="150" rx="12" fill="#16241f"/>
  <g fill="#7dffc0" text-anchor="middle"><text x="600" y="268" font-size="60">29.4 kW</text>
    <text x="600" y="312" font-size="24">STRING 3: 0 V</text></g>
  <circle cx="550" cy="400" r="13" fill="#22b573"/><circle cx="600" cy="400" r="13" fill="#f5a623"/>
  <circle cx="650" cy="400" r="13" fill="#b9c0c7"/>
  <path d="m440 552 42 72h-84z" fill="#f7d21e"/><path d="m444 574-14 26h10l-3 18 15-27h-10z"/>`;

const FUSE_BOX = `
  <rect width="1200" height="900" fill="#8d949b"/><rect x="70" y="60" width="1060" height="780" rx="30" fill="#d9dde0"/>
  <rect x="110" y="100" width="980" height="700" rx="14" fill="#b4bac0"/><path d="M110 410h980v80H110z" fill="#7d858d"/>
  ${drawItems(
    6,
    index => `<g transform="translate(${190 + index * 140})">
      <path d="M60 100v190" stroke="#c0322b" stroke-width="20"/><path d="M60 610v190" stroke="#1c1f24" stroke-width="20"/>
      <rect y="270" width="120" height="360" rx="10" fill="#f4f4f0" stroke="#8d949b" stroke-width="3"/>
      <g fill="#a5acb3"><circle cx="60" cy="312" r="20"/><circle cx="60" cy="588" r="20"/></g>
      <rect x="20" y="365" width="80" height="170" rx="8" fill="#39414b"/>
      <g fill="#fff" text-anchor="middle"><text x="60" y="440" font-size="44">${index + 1}</text>
        <text x="60" y="490" font-size="26">15 A</text></g></g>`,
  )}
  <radialGradient id="soot"><stop offset=".2" stop-color="#1d1208"/><stop offset="1" stop-color="#6b3d12" stop-opacity="0"/></radialGradient>
  <ellipse cx="530" cy="305" rx="100" ry="125" fill="url(#soot)"/>`;

/** What the preview's camera sees, as SVG data URIs. */
export const PHOTO_SCENES = [INVERTER, FUSE_BOX, SOLAR_ARRAY].map(createSvgUri);
export const VIDEO_SCENE = createSvgUri(SOLAR_ARRAY);
export const WALL_SCENE = createSvgUri(BRICK_WALL);
