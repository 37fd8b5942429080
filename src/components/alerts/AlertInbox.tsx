import {useState, type ReactElement} from 'react';

import type {Severity} from 'domain/alerts/types';
import {
  ChipRow,
  DataBoundary,
  EmptyState,
  ScreenList,
  SegmentedControl,
  type EmptyStateProps,
  type Option,
  SkeletonList,
} from 'src/components/common';
import {useAlerts} from 'src/hooks/useAlerts';
import {usePaging} from 'src/hooks/usePaging';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import {useSites} from 'src/hooks/useSites';

import {AlertRow} from './AlertRow';
import {SEVERITY_OPTIONS} from './appearance';

const STATE_OPTIONS: Option<boolean>[] = [
  {value: false, label: 'Open'},
  {value: true, label: 'Closed'},
];
const SEVERITY_FILTERS: Option<Severity | null>[] = [{value: null, label: 'All'}, ...SEVERITY_OPTIONS];

const NO_OPEN_ALERTS: EmptyStateProps = {
  icon: 'task-alt',
  title: 'All clear',
  message: 'Nothing needs attention. Fieldwatt tells you when an asset underperforms, faults or goes silent.',
};
const NO_CLOSED_ALERTS: EmptyStateProps = {
  icon: 'inventory-2',
  tone: 'neutral',
  title: 'No closed alerts',
  message: 'Resolved alerts are kept here, with their notes.',
};

/** The open or closed alerts of one site or of all, for a Screen with `isScrollable={false}`. */
export function AlertInbox({siteId}: {siteId: string | null}): ReactElement {
  const [isResolved, setIsResolved] = useState(false);
  const [severity, setSeverity] = useState<Severity | null>(null);
  const filter = {isResolved, severity, siteId};
  const filterKey = JSON.stringify(filter);
  const {maxCount, loadNextPage} = usePaging(filterKey);
  const source = useAlerts('inbox', filter, maxCount);
  const sites = useSites().data;
  const phoneUtcOffsets = usePhoneUtcOffsets();

  const unfilteredEmptyState = isResolved ? NO_CLOSED_ALERTS : NO_OPEN_ALERTS;
  const emptyState: EmptyStateProps =
    severity === null
      ? unfilteredEmptyState
      : {
          icon: 'filter-list-off',
          tone: 'neutral',
          title: `No ${isResolved ? 'closed' : 'open'} ${severity} alerts`,
          message: 'There may be alerts of another severity.',
          action: {label: 'Show all', variant: 'secondary', onPress: () => setSeverity(null)},
        };

  return (
    <>
      <SegmentedControl label="State" options={STATE_OPTIONS} value={isResolved} onChange={setIsResolved} />
      <ChipRow options={SEVERITY_FILTERS} value={severity} onChange={setSeverity} />
      <DataBoundary source={source} skeleton={<SkeletonList hasBadge />}>
        {alerts => (
          <ScreenList
            key={filterKey}
            data={alerts}
            keyExtractor={({id}) => id}
            renderItem={({item}) => (
              <AlertRow
                alert={item}
                utcOffsets={sites?.find(({id}) => id === item.siteId)?.utcOffsets ?? phoneUtcOffsets}
                scope={siteId === null ? 'organisation' : 'site'}
              />
            )}
            ListEmptyComponent={<EmptyState {...emptyState} />}
            onEndReached={() => loadNextPage(alerts.length)}
          />
        )}
      </DataBoundary>
    </>
  );
}
