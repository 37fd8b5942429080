import type {EpochMs, TimeRange} from 'domain/time';

import type {Box, ChartPoint, Position, ValueDomain} from './types';

export type Projection = (ts: EpochMs, value: number) => Position;

export function createProjection(plot: Box, {start, end}: TimeRange, [min, max]: ValueDomain): Projection {
  return (ts, value) => ({
    x: plot.x + ((ts - start) / (end - start)) * plot.width,
    y: plot.y + ((max - value) / (max - min)) * plot.height,
  });
}

/** Splits `items` at each null into the runs between the gaps. */
export function splitAtGaps<Item>(items: readonly (Item | null)[]): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (item === null) {
      runs.push([]);
    } else {
      runs[runs.length - 1].push(item);
    }
  }
  return runs.filter(run => run.length > 0);
}

export function projectActualRuns(points: readonly ChartPoint[], project: Projection): Position[][] {
  return splitAtGaps(points.map(({ts, actual}) => (actual === null ? null : project(ts, actual))));
}

export function toLinePath(positions: readonly Position[]): string {
  return `M${positions.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns the area by which `actual` is below `expected`, at the points whose `isCurtailed` matches `filter`. */
export function buildShortfallPath(
  points: readonly ChartPoint[],
  project: Projection,
  filter: {isCurtailed: boolean},
): string {
  const edges = points.map(({ts, actual, expected = null, isCurtailed = false}) =>
    actual === null || expected === null
      ? null
      : {
          top: project(ts, isCurtailed === filter.isCurtailed ? Math.max(actual, expected) : actual),
          bottom: project(ts, actual),
        },
  );
  return splitAtGaps(edges)
    .map(run => `${toLinePath([...run.map(({top}) => top), ...run.map(({bottom}) => bottom).reverse()])}Z`)
    .join('');
}
