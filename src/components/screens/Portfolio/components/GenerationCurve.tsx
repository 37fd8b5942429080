import {memo, type ReactElement} from 'react';

import {DAY_MS} from 'domain/time';
import {Sparkline} from 'src/components/charts';
import {usePortfolioCurve} from 'src/hooks/usePortfolioCurve';
import {useTheme} from 'src/theme';

const CURVE_HEIGHT = 60;

/** The portfolio's generation over the 24 hours up to its latest sample. */
export const GenerationCurve = memo(function GenerationCurve(): ReactElement {
  const {summary} = useTheme();
  const points = (usePortfolioCurve().data ?? []).map(({ts, generationKw}) => ({ts, actual: generationKw}));
  const end = points.at(-1)?.ts ?? 0;
  return (
    <Sparkline
      points={points}
      range={{start: end - DAY_MS, end}}
      color={summary.line}
      height={CURVE_HEIGHT}
    />
  );
});
