import type {ReactElement} from 'react';

import {DataBoundary, DeleteAction, EmptyState, Notice, Screen, showToast} from 'src/components/common';
import {getReportSubtitle, getReportTitle} from 'src/components/reports/reportLabels';
import {useCommand} from 'src/hooks/useCommand';
import {useIsManager} from 'src/hooks/useIsManager';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {useReport} from 'src/hooks/useReports';
import type {RootScreenProps} from 'src/routes/types';

import {PageSkeleton} from './components/PageSkeleton';
import {ReadyReport} from './components/ReadyReport';
import {ReportProgress} from './components/ReportProgress';

const OUTDATED_MESSAGE = 'Out of date: this period’s readings have changed since the report was made.';
const FAILED_UPDATE_MESSAGE = 'The update failed, so this is still the earlier version.';

export function ReportScreen({navigation, route}: RootScreenProps<'Report'>): ReactElement {
  const {reportId} = route.params;
  const source = useReport(reportId);
  const isManager = useIsManager();
  const offlineReason = useOfflineReason();
  const regeneration = useCommand('regenerateReport');
  const deletion = useCommand('deleteReport');
  const report = source.data;

  const regenerateReport = (): void =>
    regeneration.mutate({reportId}, {onError: ({message}) => showToast(message, 'error')});
  const deleteReport = async (): Promise<void> => {
    await deletion.mutateAsync({reportId});
    showToast('Report deleted');
    navigation.goBack();
  };
  const header = {
    title: report ? getReportTitle(report) : 'Report',
    subtitle: report ? getReportSubtitle(report) : undefined,
    actions: isManager && report && (
      <DeleteAction
        isCompact
        isInHeader
        label="Delete report"
        title="Delete this report?"
        removedItems={['The report and its PDF, for every member']}
        keptItems={['The readings, alerts and visits behind it', 'Copies already downloaded or e-mailed']}
        confirmLabel="Delete report"
        onDelete={deleteReport}
      />
    ),
  };

  // A failed update leaves the earlier PDF readable.
  if (report?.fileKey && report.state !== 'queued') {
    const isFailed = report.state === 'failed';
    const notices = (report.isOutdated || isFailed) && (
      <Notice
        tone="warning"
        icon="update"
        message={isFailed ? FAILED_UPDATE_MESSAGE : OUTDATED_MESSAGE}
        action={isManager ? {label: 'Update', onPress: regenerateReport} : undefined}
      />
    );
    return <ReadyReport report={report} fileKey={report.fileKey} header={header} notices={notices} />;
  }
  const retryAction = {
    label: 'Try again',
    icon: 'refresh',
    isBusy: regeneration.isPending,
    disabledReason: offlineReason,
    onPress: regenerateReport,
  } as const;
  return (
    <Screen {...header}>
      <DataBoundary
        source={source}
        skeleton={<PageSkeleton />}
        missing={{message: 'This report has been deleted.'}}>
        {data =>
          data.state === 'failed' ? (
            <EmptyState
              icon="error-outline"
              tone="fault"
              title="This report couldn’t be made"
              message={`Something went wrong on our side, and your readings are safe.${isManager ? '' : ' A manager can try again.'}`}
              action={isManager ? retryAction : undefined}
            />
          ) : (
            <ReportProgress report={data} />
          )
        }
      </DataBoundary>
    </Screen>
  );
}
