import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';

import {THEMES} from 'src/theme';

/** The app's mark: a bolt above the furrows of a field. It is the same in both modes. */
export function Logo({size = 64}: {size?: number}): ReactElement {
  const {text, tones} = THEMES.dark;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" role="img" aria-label="Fieldwatt">
      <Rect width={64} height={64} rx={18} fill={tones.accent.fill} />
      <Path d="M36 9 20 29h10l-2 13 16-20H34z" fill={text.onAccent} />
      <Path
        d="M14 48q18-6 36 0M20 55q12-4 24 0"
        fill="none"
        stroke={text.onAccent}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
