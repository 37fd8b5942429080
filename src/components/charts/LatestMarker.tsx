import type {ReactElement} from 'react';
import {Circle} from 'react-native-svg';

import type {Position} from 'domain/charts/types';

export const LATEST_MARKER_RADIUS = 8;

/** The dot at the end of a line that is still growing. */
export function LatestMarker({x, y, color}: Position & {color: string}): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={LATEST_MARKER_RADIUS} fill={color} opacity={0.25} />
      <Circle cx={x} cy={y} r={LATEST_MARKER_RADIUS / 2} fill={color} />
    </>
  );
}
