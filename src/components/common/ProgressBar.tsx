import type {ReactElement} from 'react';
import {Bar} from 'react-native-progress';

import {useTheme, type Tone} from 'src/theme';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({progress, label, tone = 'accent'}: ProgressBarProps): ReactElement {
  const {tones} = useTheme();
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      progress={progress}
      animated={false}
      width={null}
      height={BAR_HEIGHT}
      borderWidth={0}
      borderRadius={BAR_HEIGHT / 2}
      color={tones[tone].fill}
      unfilledColor={tones.neutral.tint}
    />
  );
}
