import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';

import {LOGO_PATHS} from 'domain/theme/logo';
import {THEMES} from 'src/theme';

/** The app's mark: a bolt above the furrows of a field. It is the same in both modes. */
export function Logo({size = 64}: {size?: number}): ReactElement {
  const {text, tones} = THEMES.dark;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" role="img" aria-label="Fieldwatt">
      <Rect width={64} height={64} rx={18} fill={tones.accent.fill} />
      <Path d={LOGO_PATHS.bolt} fill={text.onAccent} />
      <Path d={LOGO_PATHS.furrows} fill="none" stroke={text.onAccent} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
