import type {ReactElement} from 'react';

import type {PeriodEnergy} from 'domain/energy/periods';
import {DataBoundary, Row, Skeleton, Stack, StatGrid, StatTile, Text, type Stat} from 'src/components/common';
import type {LiveData} from 'src/hooks/useLiveData';

import {describeCoverage} from './periods';

const SKELETON = (
  <Row>
    {[0, 1].map(index => (
      <Stack key={index} isFlexible>
        <Skeleton height={90} />
      </Stack>
    ))}
  </Row>
);

interface EnergyStatsProps {
  source: LiveData<PeriodEnergy>;
  buildStats: (energy: PeriodEnergy) => Stat[];
}

/** The tiles of a period's totals, with the share of the period that they rest on. */
export function EnergyStats({source, buildStats}: EnergyStatsProps): ReactElement {
  return (
    <DataBoundary source={source} skeleton={SKELETON} isCompact>
      {energy => {
        const coverage = describeCoverage(energy.coverageRatio);
        return (
          <>
            <StatGrid>
              {buildStats(energy).map(stat => (
                <StatTile key={stat.label} {...stat} />
              ))}
            </StatGrid>
            {coverage !== null && (
              <Text variant="caption" color="tertiary">
                {coverage}
              </Text>
            )}
          </>
        );
      }}
    </DataBoundary>
  );
}
