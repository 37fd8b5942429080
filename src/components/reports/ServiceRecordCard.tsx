import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {Card, ListRow, showToast} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useIsManager} from 'src/hooks/useIsManager';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {useLatestReports} from 'src/hooks/useReports';
import {useTheme} from 'src/theme';

import {REPORT_APPEARANCE} from './reportLabels';
import {ReportRow} from './ReportRow';

/** A manager makes an asset's service record here; anyone else opens the latest, if there is one. */
export function ServiceRecordCard({assetId}: {assetId: string}): ReactElement | null {
  const navigation = useNavigation();
  const {text} = useTheme();
  const isManager = useIsManager();
  const offlineReason = useOfflineReason();
  const latestRecord = useLatestReports({assetId}, 1).data?.[0];
  const {mutate, isPending} = useCommand('createServiceRecord');
  if (!isManager) {
    return latestRecord ? <ReportRow report={latestRecord} /> : null;
  }
  const createRecord = (): void =>
    mutate(
      {assetId},
      {
        onSuccess: result => navigation.navigate('Report', result),
        onError: ({message}) => showToast(message, 'error'),
      },
    );
  return (
    <Card padding="rows">
      <ListRow
        {...REPORT_APPEARANCE.service_record}
        title="Service record"
        subtitle={offlineReason ?? 'Make a PDF for a warranty claim'}
        trailing={
          isPending && <ActivityIndicator color={text.accent} aria-label="Making the service record" />
        }
        onPress={isPending || offlineReason !== null ? undefined : createRecord}
      />
    </Card>
  );
}
