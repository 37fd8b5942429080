import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import type {Asset} from 'domain/assets/types';
import {canHoldZero} from 'domain/channels/mapSamples';
import {channelMappingSchema} from 'domain/channels/schemas';
import type {Channel, ChannelMapping} from 'domain/channels/types';
import {listInputUnits} from 'domain/readings/inputUnits';
import type {Metric} from 'domain/readings/metrics';
import type {Site} from 'domain/sites/types';
import {MINUTE_MS} from 'domain/time';
import {addBreakPoints, toChannelQuantity} from 'src/components/channels/channelRows';
import {
  Card,
  DeleteAction,
  FormFooter,
  Notice,
  QuantityText,
  Screen,
  SegmentedField,
  SelectField,
  showToast,
  Stack,
  SwitchField,
  Text,
  useDiscardPrompt,
} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useNow} from 'src/hooks/useNow';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import {formatAge} from 'src/utils/freshness';

import {
  canInvert,
  createMappingValues,
  describeCounterKind,
  describeReplacement,
  describeResult,
  listAssetOptions,
  listUnitOptions,
  METRIC_OPTIONS,
  suggestUnit,
  type MappingValues,
} from '../viewModel';

interface MappingFormProps {
  site: Site;
  assets: Asset[];
  channels: Channel[];
  channel: Channel;
}

export function MappingForm({site, assets, channels, channel}: MappingFormProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const mapCommand = useCommand('mapChannel');
  const unmapCommand = useCommand('unmapChannel');
  const {form, submitForm} = useSettingsForm({
    schema: channelMappingSchema,
    values: createMappingValues(channel, assets),
    onSave: saveMapping,
  });
  const {control} = form;
  const {discardPrompt, allowLeaving} = useDiscardPrompt(form.formState.isDirty);
  const values = useWatch({control}) as MappingValues;
  const {metric} = values;
  const assetOptions = listAssetOptions(assets);
  const unitOptions = listUnitOptions(metric);
  const result = describeResult(channel, values, assets);
  const replacement = describeReplacement(channel, values, channels);
  const channelAddress = {siteId: site.id, channelId: channel.id};

  const fitToMetric = useEffectEvent((nextMetric: Metric) => {
    if (!listInputUnits(nextMetric).some(unit => unit === form.getValues('unit'))) {
      form.setValue('unit', suggestUnit(channel, nextMetric), {shouldDirty: true});
    }
    if (!canInvert(nextMetric)) {
      form.setValue('isInverted', false, {shouldDirty: true});
    }
  });
  useEffect(() => {
    if (metric !== null) {
      fitToMetric(metric);
    }
  }, [metric]);

  function closeWithToast(message: string): void {
    allowLeaving();
    showToast(message);
    navigation.goBack();
  }

  async function saveMapping(mapping: ChannelMapping): Promise<void> {
    await mapCommand.mutateAsync({...mapping, ...channelAddress});
    closeWithToast('Channel in use');
  }

  async function removeMapping(): Promise<void> {
    await unmapCommand.mutateAsync(channelAddress);
    closeWithToast('Channel no longer used');
  }

  return (
    <Screen
      title="Channel"
      subtitle={site.name}
      footer={
        <FormFooter
          control={control}
          label={channel.mapping ? 'Save' : 'Use this channel'}
          onSubmit={submitForm}
        />
      }>
      <Card>
        <Stack gap="none" accessible>
          <Text weight="semibold">{addBreakPoints(channel.name)}</Text>
          <QuantityText quantity={toChannelQuantity(channel)} variant="displaySmall" />
          <Text variant="caption" color="secondary">
            {`As sent ${formatAge(site.utcOffsets, channel.receivedAt, now)}`}
          </Text>
        </Stack>
        {result !== null && <Notice tone={result.isPossible ? 'ok' : 'warning'} message={result.message} />}
      </Card>
      {assetOptions.length === 0 ? (
        <Notice
          tone="warning"
          message="This site has no asset that takes readings from a logger."
          action={{label: 'Add asset', onPress: () => navigation.navigate('AssetEdit', {siteId: site.id})}}
        />
      ) : (
        <SelectField control={control} name="assetId" label="Asset" options={assetOptions} />
      )}
      <SelectField
        control={control}
        name="metric"
        label="What it measures"
        hint={describeCounterKind(values, assets)}
        options={METRIC_OPTIONS}
      />
      {unitOptions.length > 1 && (
        <SegmentedField
          control={control}
          name="unit"
          label="Unit that the logger sends"
          options={unitOptions}
        />
      )}
      {replacement !== null && <Notice tone="warning" message={replacement} />}
      {metric !== null && canHoldZero(metric) && (
        <Card padding="rows">
          {canInvert(metric) && (
            <SwitchField
              control={control}
              name="isInverted"
              label="Reverse the sign"
              description="Generating, using, importing and discharging count as positive."
            />
          )}
          <SwitchField
            control={control}
            name="isSentOnChange"
            label="Sent only when it changes"
            description="A zero then holds for as long as the logger sends anything else."
          />
        </Card>
      )}
      {channel.mapping && (
        <DeleteAction
          label="Stop using this channel"
          title="Stop using this channel?"
          removedItems={['New readings from this channel']}
          keptItems={['Every reading already stored']}
          confirmLabel="Stop using it"
          onDelete={removeMapping}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}
