import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {
  Card,
  DataBoundary,
  EmptyState,
  IconButton,
  ListRow,
  OptionSheet,
  PickerInput,
  Screen,
  ScreenList,
  SkeletonList,
} from 'src/components/common';
import {ReportRow} from 'src/components/reports/ReportRow';
import {listSiteOptions} from 'src/components/monitoring/siteOptions';
import {useIsManager} from 'src/hooks/useIsManager';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {usePagedReports} from 'src/hooks/useReports';
import {useSites} from 'src/hooks/useSites';

const NO_FILTER_OPTION = {value: null, label: 'All reports', icon: 'description'} as const;

export function ReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const {organisationName} = useOrganisation().member;
  const isManager = useIsManager();
  const siteOptions = listSiteOptions(useSites().data ?? []);
  const [chosenSiteId, setChosenSiteId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'filter' | 'monthly' | null>(null);
  const chosenSite = siteOptions.find(({value}) => value === chosenSiteId);
  const siteId = chosenSite?.value;
  const source = usePagedReports({siteId});
  const canCreate = isManager && siteOptions.length > 0;

  const createReport = (): void => navigation.navigate('ReportCreate', {siteId});
  const openMonthlyReport = (id: string): void => navigation.navigate('MonthlyReport', {siteId: id});
  const emptyAction = canCreate
    ? {label: 'Make a report now', onPress: createReport}
    : {label: 'Add a site first', onPress: () => navigation.navigate('SiteEdit', {})};
  const onlySiteId = siteId ?? (siteOptions.length === 1 ? siteOptions[0].value : undefined);
  const monthlyCard = canCreate ? (
    <Card padding="rows">
      <ListRow
        icon="event-repeat"
        tone="accent"
        title="Monthly reports"
        subtitle="Choose who receives them"
        onPress={() => (onlySiteId ? openMonthlyReport(onlySiteId) : setOpenSheet('monthly'))}
      />
    </Card>
  ) : null;

  return (
    <Screen
      isRoot
      title="Reports"
      subtitle={organisationName}
      isScrollable={source.data?.length === 0}
      actions={canCreate && <IconButton icon="add" label="New report" onPress={createReport} />}>
      {siteOptions.length > 1 && (
        <PickerInput
          label="Show reports of"
          text={(chosenSite ?? NO_FILTER_OPTION).label}
          onPress={() => setOpenSheet('filter')}
        />
      )}
      <DataBoundary source={source} skeleton={<SkeletonList hasBadge />}>
        {reports =>
          reports.length === 0 ? (
            <>
              {monthlyCard}
              <EmptyState
                icon="description"
                title={siteId ? 'No reports for this site yet' : 'No reports yet'}
                message="Each site’s report arrives here two days after the month ends, with its energy, revenue and availability."
                action={isManager ? {...emptyAction, icon: 'add'} : undefined}
              />
            </>
          ) : (
            <ScreenList
              data={reports}
              keyExtractor={({id}) => id}
              renderItem={({item}) => <ReportRow report={item} />}
              ListHeaderComponent={monthlyCard}
              onEndReached={source.loadMore}
            />
          )
        }
      </DataBoundary>
      <OptionSheet<string | null>
        isVisible={openSheet === 'filter'}
        title="Show reports of"
        options={[NO_FILTER_OPTION, ...siteOptions]}
        value={siteId ?? null}
        onSelect={setChosenSiteId}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isVisible={openSheet === 'monthly'}
        title="Which site’s monthly report?"
        options={siteOptions}
        onSelect={openMonthlyReport}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
