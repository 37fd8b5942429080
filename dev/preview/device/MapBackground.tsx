import type {ReactElement} from 'react';

import {useTheme} from 'src/theme';

const PALETTES = {
  dark: {land: '#131B2B', field: '#14232B', water: '#15324A', road: '#243049', building: '#1C263A'},
  light: {land: '#EAEDF0', field: '#DCEBDC', water: '#BFDDF2', road: '#FFFFFF', building: '#D9DEE5'},
};

const BUILDINGS = [
  [-168, -58, 26, 18],
  [-164, -32, 18, 24],
  [-112, -50, 22, 16],
  [-38, -36, 44, 20],
  [-38, -12, 20, 26],
  [92, -66, 24, 18],
  [140, -40, 20, 26],
  [144, -6, 26, 16],
  [-60, -150, 34, 22],
  [40, -160, 26, 26],
  [-70, 140, 30, 20],
  [60, 150, 22, 28],
];

/** An invented landscape around the origin, in points. `isMirrored` varies it between sites. */
export function MapBackground({isMirrored}: {isMirrored: boolean}): ReactElement {
  const palette = PALETTES[useTheme().mode];
  return (
    <g transform={isMirrored ? 'scale(-1 1)' : undefined}>
      <rect x={-600} y={-600} width={1200} height={1200} fill={palette.land} />
      <path
        d="M18-58 104-40 112 30 28 44zM-112 96-20 112-14 200-92 210zM130-250l120-10 10 150-124 8z"
        fill={palette.field}
      />
      <g fill="none" strokeLinecap="round">
        <path
          d="M-600 20C-400 130-260 30-150 48S40 96 200 62 450 40 600 110"
          stroke={palette.water}
          strokeWidth={20}
        />
        <path d="M-600-30 600-140M-260-600 20 600M50-600 200 600" stroke={palette.road} strokeWidth={8} />
        <path
          d="M-600 230 600 170M-600-220 600-300M-52-78-46 22-112 30"
          stroke={palette.road}
          strokeWidth={4}
        />
      </g>
      <g fill={palette.building} transform="rotate(-5)">
        {BUILDINGS.map(([x, y, width, height]) => (
          <rect key={`${x},${y}`} x={x} y={y} width={width} height={height} rx={3} />
        ))}
      </g>
    </g>
  );
}
