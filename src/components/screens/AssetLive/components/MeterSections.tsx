import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement, type ReactNode} from 'react';

import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import {listRegisters} from 'domain/meters/meterReadings';
import {
  Badge,
  Button,
  Card,
  DataBoundary,
  DeleteAction,
  Divider,
  EmptyState,
  ListRow,
  QuantityText,
  Row,
  SectionLabel,
  showToast,
  SkeletonCard,
  Stack,
  Text,
} from 'src/components/common';
import {useAssetScope} from 'src/components/screens/AssetDetail/AssetTabScreen';
import {useCommand} from 'src/hooks/useCommand';
import {useHasFieldRole} from 'src/hooks/useHasFieldRole';
import {useMeterReadings} from 'src/hooks/useMeterReadings';
import type {Tone} from 'src/theme';

import {buildMeterRows, type MeterRow} from '../meterViewModel';

const SKELETON_HEIGHT = 130;

function LatestReadingCard({row, tone}: {row: MeterRow; tone: Tone}): ReactElement {
  return (
    <Card>
      <Row justify="space-between" wraps>
        <Text variant="overline" color="secondary">
          {row.time}
        </Text>
        <Badge label="Read by hand" tone="neutral" />
      </Row>
      {row.registers.map(({label, quantity, rise}) => (
        <Stack key={label} gap="none" accessible>
          <QuantityText quantity={quantity} variant="displaySmall" color={tone} />
          <Text variant="caption" color="secondary">
            {rise === null ? label : `${label} · ${rise} since the one before`}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

function ReadingRow({row}: {row: MeterRow}): ReactElement {
  const {asset} = useAssetScope();
  const deleteCommand = useCommand('deleteMeterReading');

  async function deleteReading(): Promise<void> {
    await deleteCommand.mutateAsync({assetId: asset.id, ts: row.ts});
    showToast('Reading deleted');
  }

  return (
    <ListRow
      icon={row.isNewMeter ? 'swap-horiz' : 'edit-note'}
      tone={row.isNewMeter ? 'info' : 'neutral'}
      title={row.title}
      subtitle={[...(row.isNewMeter ? ['New meter fitted'] : []), ...row.lines].join('\n')}
      trailing={
        useHasFieldRole() && (
          <DeleteAction
            label={`Delete the reading of ${row.time}`}
            isCompact
            title="Delete this reading?"
            removedItems={[
              `The reading of ${row.time}`,
              ...(row.isNewMeter ? ['The record of the meter’s replacement'] : []),
            ]}
            keptItems={['The other readings. Energy is worked out again from them.']}
            confirmLabel="Delete reading"
            onDelete={deleteReading}
          />
        )
      }
    />
  );
}

/** The Live tab of an asset that is read by hand. `children` stand between the latest reading and the list. */
export function ManualMeterSection({tone, children}: {tone: Tone; children: ReactNode}): ReactElement {
  const {site, asset, siteAssets} = useAssetScope();
  const source = useMeterReadings(asset.id);
  const hasFieldRole = useHasFieldRole();
  const rows = buildMeterRows(
    source.data ?? [],
    getFlowKind(asset, indexAssets(siteAssets)),
    site.utcOffsets,
  );
  return (
    <DataBoundary source={source} skeleton={<SkeletonCard height={SKELETON_HEIGHT} />} isCompact>
      {() =>
        rows.length === 0 ? (
          <Card>
            <EmptyState
              icon="edit-note"
              title="No readings yet"
              message={
                hasFieldRole
                  ? 'Add the number that the meter shows. From the second reading on, Fieldwatt works out the energy.'
                  : 'This meter is read by hand. Its energy appears once two readings have been entered.'
              }
              isCompact
            />
          </Card>
        ) : (
          <>
            <LatestReadingCard row={rows[0]} tone={tone} />
            {rows.length > 1 && children}
            <SectionLabel>Meter readings</SectionLabel>
            <Card padding="rows">
              {rows.map((row, index) => (
                <Fragment key={row.ts}>
                  {index > 0 && <Divider />}
                  <ReadingRow row={row} />
                </Fragment>
              ))}
            </Card>
          </>
        )
      }
    </DataBoundary>
  );
}

export function AddReadingButton(): ReactElement {
  const navigation = useNavigation();
  const {site, asset} = useAssetScope();
  return (
    <Button
      label="Add reading"
      icon="add"
      onPress={() => navigation.navigate('MeterReading', {siteId: site.id, assetId: asset.id})}
    />
  );
}

/** Offered for any asset with a running total, whether a logger sends it or someone reads it. */
export function ReplaceMeterRow(): ReactElement | null {
  const navigation = useNavigation();
  const {site, asset} = useAssetScope();
  const hasCounter =
    asset.counterKind === 'lifetime' && asset.lastSeenAt !== null && listRegisters(null, asset).length > 0;
  return useHasFieldRole() && hasCounter ? (
    <Card padding="rows">
      <ListRow
        icon="swap-horiz"
        tone="info"
        title="Meter replaced?"
        subtitle="Record it, so that no false energy is counted"
        onPress={() =>
          navigation.navigate('MeterReading', {siteId: site.id, assetId: asset.id, isReplacement: true})
        }
      />
    </Card>
  ) : null;
}
