import {useCallback, useMemo} from 'react';

import {
  PORTFOLIO_SAMPLE_INTERVAL_MS,
  type PortfolioDay,
  type PortfolioSample,
} from 'domain/rollups/portfolio';
import {DAY_MS, floorTime, getUtcDate, MINUTE_MS} from 'domain/time';
import {observePortfolioDays} from 'src/networking/readings';

import {useLiveList, type LiveData} from './useLiveData';
import {useNow} from './useNow';

/** The whole portfolio's power over the last 24 h, in 15 min means. */
export function usePortfolioCurve(): LiveData<PortfolioSample[]> {
  const start = floorTime(useNow(MINUTE_MS), PORTFOLIO_SAMPLE_INTERVAL_MS) - DAY_MS;
  const firstDate = getUtcDate(start);
  const days = useLiveList<PortfolioDay>(
    'portfolioDays',
    'recent',
    useCallback((backend, observer) => observePortfolioDays(backend, firstDate, observer), [firstDate]),
  );
  return useMemo(
    () => ({...days, data: days.data?.flatMap(({samples}) => samples).filter(({ts}) => ts >= start)}),
    [days, start],
  );
}
