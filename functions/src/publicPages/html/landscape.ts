import {html} from 'hono/html';

import type {AssetType} from 'domain/assets/types';

import type {Markup} from './parts';

function renderTurbine(x: number, y: number, scale: number): Markup {
  return html`<g transform="translate(${x} ${y}) scale(${scale})">
    <path class="structure" d="M-2 0h4l3 150h-10z" />
    <g class="rotor structure">
      ${[0, 120, 240].map(angleDeg => html`<path transform="rotate(${angleDeg + x})" d="M0 0C-9-14-3-52 0-70 2-50 5-16 0 0z" />`)}
    </g>
    <circle class="structure" r="5" />
  </g>`;
}

function renderPanel(x: number, y: number, scale: number): Markup {
  return html`<g transform="translate(${x} ${y}) scale(${scale})">
    <path class="outline" d="M14 38v16M62 38v16" />
    <path class="outline panel" d="M16 0h72L72 38H0z" />
    <path class="cells" d="M8 19h72M34 0 18 38M52 0 36 38M70 0 54 38" />
  </g>`;
}

function renderWaterWheel(): Markup {
  return html`<g transform="translate(392 212)">
      <path class="outline panel" d="M18 50v-86l44-32 44 32v86z" />
      <path class="outline" d="M66-24h18v22H66z" />
      <g class="rotor">
        <circle class="outline panel" r="42" />
        <circle class="cells" r="30" />
        ${[0, 30, 60, 90, 120, 150].map(angleDeg => html`<path class="outline" transform="rotate(${angleDeg})" d="M0-50V50" />`)}
      </g>
    </g>
    <path class="water" d="M150 300q70-56 200-56t250 6v50z" />
    <path
      class="cells"
      d="M290 268q10-7 20 0t20 0 20 0M400 282q10-7 20 0t20 0 20 0M480 264q10-7 20 0t20 0" />`;
}

/** A decorative landscape with the site's kinds of generator. Its rotors turn while `isGenerating`. */
export function renderLandscape(assetTypes: readonly AssetType[], isGenerating: boolean): Markup {
  const hasHydro = assetTypes.includes('hydro');
  const panelOffsetX = hasHydro ? -150 : 0;
  return html`<svg
    class="landscape ${isGenerating ? 'generating' : ''}"
    viewBox="0 0 600 300"
    preserveAspectRatio="xMaxYMax meet"
    aria-hidden="true">
    ${[96, 66].map(radius => html`<circle class="halo" cx="470" cy="104" r="${radius}" />`)}
    <circle class="sun" cx="470" cy="104" r="38" />
    ${assetTypes.includes('wind') && [renderTurbine(250, 150, 0.62), renderTurbine(372, 96, 1), renderTurbine(540, 112, 0.7)]}
    <path class="far-hill" d="M0 300q150-24 290-88t310-44v132z" />
    <path class="near-hill" d="M90 300q130-64 280-72t230 4v68z" />
    ${
      assetTypes.includes('solar') && [
        [318, 390, 462].map(x => renderPanel(x + panelOffsetX, 178, 0.78)),
        [244, 346, 448].map(x => renderPanel(x + panelOffsetX, 222, 1.12)),
      ]
    }
    ${hasHydro && renderWaterWheel()}
  </svg>`;
}
