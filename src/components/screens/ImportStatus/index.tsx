import type {ReactElement} from 'react';

import type {Asset} from 'domain/assets/types';
import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import {formatDateTime} from 'domain/format/dates';
import {formatNumber, formatPercent} from 'domain/format/numbers';
import type {FileImport} from 'domain/imports/types';
import {formatDateRange} from 'domain/reports/periods';
import {
  Button,
  Card,
  DataBoundary,
  DetailRow,
  EmptyState,
  ProgressBar,
  Screen,
  Skeleton,
  Stack,
  StatGrid,
  StatTile,
  Text,
} from 'src/components/common';
import {RejectedRowsCard} from 'src/components/history/RejectedRowsCard';
import {listEnergyTotals} from 'src/components/history/viewModel';
import {useSiteAssets} from 'src/hooks/useAssets';
import {useFileImport} from 'src/hooks/useImports';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import type {RootScreenProps} from 'src/routes/types';

const SKELETON = (
  <>
    <Skeleton height={190} />
    <Skeleton height={90} />
  </>
);

export function ImportStatusScreen({navigation, route}: RootScreenProps<'ImportStatus'>): ReactElement {
  const {siteId, importId} = route.params;
  const source = useFileImport(importId);
  const assets = useSiteAssets(siteId).data ?? [];
  const utcOffsets = usePhoneUtcOffsets();
  const state = source.data?.state;
  const target = {siteId, assetId: source.data?.assetId};

  return (
    <Screen
      title="Import"
      subtitle={source.data?.fileName}
      footer={
        state === 'failed' ? (
          <Button label="Import again" onPress={() => navigation.popTo('ImportFile', target)} />
        ) : (
          state && (
            <Button
              label={state === 'done' ? 'Done' : 'Close'}
              variant={state === 'done' ? 'primary' : 'secondary'}
              onPress={() => navigation.goBack()}
            />
          )
        )
      }>
      <DataBoundary
        source={source}
        skeleton={SKELETON}
        missing={{message: 'The asset of this import has been deleted.'}}>
        {fileImport => {
          const {summary, assetId, createdAt} = fileImport;
          const asset = assets.find(({id}) => id === assetId);
          if (summary === null) {
            return <StateCard fileImport={fileImport} asset={asset} />;
          }
          const {firstDate, lastDate} = summary;
          const totals = asset ? listEnergyTotals(summary, getFlowKind(asset, indexAssets(assets))) : [];
          return (
            <>
              <StateCard fileImport={fileImport} asset={asset} />
              {state === 'done' && (
                <StatGrid>
                  {[
                    ...totals,
                    {label: 'Readings', quantity: {value: formatNumber(summary.readingCount), unit: ''}},
                  ].map(stat => (
                    <StatTile key={stat.label} {...stat} />
                  ))}
                </StatGrid>
              )}
              <Card>
                <DetailRow label="Period" value={formatDateRange(summary)} />
                <DetailRow
                  label="Columns"
                  value={fileImport.settings.columns.map(({name}) => name).join(', ')}
                />
                <DetailRow label="Started" value={formatDateTime(utcOffsets, createdAt)} />
              </Card>
              {state !== 'running' && (
                <>
                  <RejectedRowsCard summary={summary} isFinal />
                  <Text variant="caption" color="tertiary" align="center">
                    Wrong unit or date format? Import the same file again with the right one, and it replaces
                    this import.
                  </Text>
                  <Button
                    label="Delete this period"
                    icon="delete-outline"
                    variant="dangerText"
                    onPress={() =>
                      navigation.navigate('DeleteReadings', {...target, dates: {firstDate, lastDate}})
                    }
                  />
                </>
              )}
            </>
          );
        }}
      </DataBoundary>
    </Screen>
  );
}

function StateCard({fileImport, asset}: {fileImport: FileImport; asset: Asset | undefined}): ReactElement {
  const {state, progress, failureReason} = fileImport;
  const assetName = asset?.name ?? 'the asset';
  const content = {
    running: {
      icon: 'sync',
      tone: 'info',
      title: `Importing, ${formatPercent(progress * 100)}`,
      message: 'You can leave this screen. The import carries on.',
    },
    done: {
      icon: 'check',
      tone: 'ok',
      title: 'Import complete',
      message: `The charts and totals of ${assetName} follow within a few minutes. For earlier years, make a report.`,
    },
    failed: {icon: 'error-outline', tone: 'fault', title: 'The import stopped', message: failureReason ?? ''},
  } as const;
  return (
    <Card>
      <Stack aria-live="polite">
        <EmptyState isCompact {...content[state]} />
      </Stack>
      {state === 'running' && <ProgressBar progress={progress} label="Import progress" />}
    </Card>
  );
}
