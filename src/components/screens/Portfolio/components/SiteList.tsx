import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState, type ReactElement} from 'react';

import type {Site} from 'domain/sites/types';
import {getLocalDate} from 'domain/time';
import {ChipRow, EmptyState, ScreenList, Stack} from 'src/components/common';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import type {DataTime} from 'src/utils/freshness';

import {buildSummary, listFilters, selectSites, type SiteFilter} from '../viewModel';
import {SiteCard} from './SiteCard';
import {SummaryCard} from './SummaryCard';

interface SiteListProps {
  sites: Site[];
  time: DataTime;
  /** Null while the search is closed. */
  searchText: string | null;
  onRefresh: () => void;
}

export function SiteList({sites, time, searchText, onRefresh}: SiteListProps): ReactElement {
  const navigation = useNavigation();
  const phoneUtcOffsets = usePhoneUtcOffsets();
  const [selectedFilter, setSelectedFilter] = useState<SiteFilter>('all');
  const filters = useMemo(() => listFilters(sites), [sites]);
  // "Needs attention" goes away with the last problem.
  const filter = filters.some(({value}) => value === selectedFilter) ? selectedFilter : 'all';
  const visibleSites = useMemo(
    () => selectSites(sites, filter, searchText ?? ''),
    [sites, filter, searchText],
  );
  const openSite = useCallback((siteId: string) => navigation.navigate('Site', {siteId}), [navigation]);

  return (
    <ScreenList
      data={visibleSites}
      keyExtractor={({id}) => id}
      renderItem={({item}) => (
        <SiteCard site={item} today={getLocalDate(item.utcOffsets, time.now)} onOpen={openSite} />
      )}
      refreshing={false}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Stack>
          {searchText === null && <SummaryCard summary={buildSummary(sites, phoneUtcOffsets, time)} />}
          {filters.length > 1 && <ChipRow options={filters} value={filter} onChange={setSelectedFilter} />}
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          tone="neutral"
          title="No sites match"
          message="Check the spelling, or choose another filter."
        />
      }
    />
  );
}
