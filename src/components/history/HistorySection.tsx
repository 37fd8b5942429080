import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Card, ListRow, SectionLabel} from 'src/components/common';
import {useIsManager} from 'src/hooks/useIsManager';
import type {HistoryParams} from 'src/routes/types';

/** The ways in and out for the readings of a site or an asset. Every member may export. */
export function HistorySection(params: HistoryParams): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  return (
    <>
      <SectionLabel>{isManager ? 'Import and export' : 'Export'}</SectionLabel>
      <Card padding="rows">
        {isManager && (
          <ListRow
            icon="upload-file"
            tone="accent"
            title="Import a file"
            subtitle="Bring history from a supplier’s portal"
            onPress={() => navigation.navigate('ImportFile', params)}
          />
        )}
        <ListRow
          icon="ios-share"
          tone="info"
          title="Export as CSV"
          subtitle="Daily totals or every reading"
          onPress={() => navigation.navigate('ExportReadings', params)}
        />
        {isManager && (
          <ListRow
            icon="delete-sweep"
            tone="neutral"
            title="Delete readings"
            subtitle="Remove a period that is wrong"
            onPress={() => navigation.navigate('DeleteReadings', params)}
          />
        )}
      </Card>
    </>
  );
}
