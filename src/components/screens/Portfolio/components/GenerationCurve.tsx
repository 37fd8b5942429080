import {memo, type ReactElement} from 'react';

import {HOUR_MS} from 'domain/time';
import {Sparkline} from 'src/components/charts';
import {usePortfolioCurve} from 'src/hooks/usePortfolioCurve';
import {useTheme} from 'src/theme';

const CURVE_HEIGHT = 60;

/** The portfolio's generation over the last 24 hours, or as much of them as has samples. */
export const GenerationCurve = memo(function GenerationCurve(): ReactElement {
  const {summary} = useTheme();
  const points = (usePortfolioCurve().data ?? []).map(({ts, generationKw}) => ({ts, actual: generationKw}));
  const end = points.at(-1)?.ts ?? 0;
  const start = Math.min(points.at(0)?.ts ?? 0, end - HOUR_MS);
  return <Sparkline points={points} range={{start, end}} color={summary.line} height={CURVE_HEIGHT} />;
});
