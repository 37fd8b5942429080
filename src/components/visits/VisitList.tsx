import type {ReactElement} from 'react';

import type {Visit} from 'domain/visits/types';
import {ScreenList, SectionLabel} from 'src/components/common';

import {VisitRow} from './VisitRow';

interface VisitListProps {
  /** Newest first. */
  visits: Visit[];
  showsSite?: boolean;
  onEndReached(): void;
}

/** A string is a section's label. */
function buildItems(visits: Visit[]): (Visit | string)[] {
  const activeVisits = visits.filter(({state}) => state === 'active');
  const endedVisits = visits.filter(({state}) => state !== 'active');
  if (activeVisits.length === 0) {
    return endedVisits;
  }
  return ['On site now', ...activeVisits, ...(endedVisits.length > 0 ? ['Earlier', ...endedVisits] : [])];
}

/** Active visits come first. */
export function VisitList({visits, showsSite, onEndReached}: VisitListProps): ReactElement {
  return (
    <ScreenList
      data={buildItems(visits)}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      renderItem={({item}) =>
        typeof item === 'string' ? (
          <SectionLabel>{item}</SectionLabel>
        ) : (
          <VisitRow visit={item} showsSite={showsSite} />
        )
      }
      onEndReached={onEndReached}
    />
  );
}
