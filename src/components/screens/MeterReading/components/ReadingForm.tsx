import {CommonActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import type {Asset} from 'domain/assets/types';
import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import {listRegisters} from 'domain/meters/meterReadings';
import type {Site} from 'domain/sites/types';
import {
  Button,
  DateTimeField,
  FormFooter,
  Notice,
  NumberField,
  Screen,
  SectionLabel,
  showToast,
  Text,
  useDiscardPrompt,
} from 'src/components/common';
import {getRegisterLabel} from 'src/components/monitoring/registerLabels';
import {useDevice} from 'src/device';
import {useCommand} from 'src/hooks/useCommand';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import {describeSiteTime} from 'src/utils/freshness';

import {
  createReadingValues,
  describeLatestValue,
  getReadingTime,
  readingFormSchema,
  type ReadingValues,
} from '../viewModel';

interface ReadingFormProps {
  site: Site;
  siteAssets: Asset[];
  asset: Asset;
  title: string;
  isReplacement: boolean;
}

export function ReadingForm({site, siteAssets, asset, title, isReplacement}: ReadingFormProps): ReactElement {
  const navigation = useNavigation();
  const {clock} = useDevice();
  const {utcOffsets} = site;
  const [openedAt] = useState(() => clock.now());
  const initialValues = createReadingValues(utcOffsets, openedAt);
  const readingCommand = useCommand('saveMeterReading');
  const replacementCommand = useCommand('replaceMeter');
  const {form, submitForm} = useSettingsForm({
    schema: readingFormSchema,
    values: initialValues,
    onSave: saveReading,
  });
  const {control} = form;
  const {discardPrompt, allowLeaving} = useDiscardPrompt(form.formState.isDirty);
  const siteTimeNote = describeSiteTime(utcOffsets, usePhoneUtcOffsets(), openedAt);
  const flow = getFlowKind(asset, indexAssets(siteAssets));

  async function saveReading(reading: ReadingValues): Promise<void> {
    const {values, finalValues} = reading;
    await (isReplacement ? replacementCommand : readingCommand).mutateAsync({
      assetId: asset.id,
      ts: getReadingTime(reading, utcOffsets),
      values,
      finalValues,
    });
    allowLeaving();
    showToast(isReplacement ? 'Replacement recorded' : 'Reading saved');
    navigation.goBack();
  }

  /** The form stays mounted, so a typed value becomes the new meter's first reading. */
  function switchToReplacement(): void {
    form.clearErrors();
    navigation.dispatch(CommonActions.setParams({isReplacement: true}));
  }

  function renderRegisters(
    group: 'values' | 'finalValues',
    labelSuffix: string,
    showsLatest: boolean,
  ): ReactElement[] {
    return listRegisters(flow, asset).map(metric => (
      <NumberField
        key={metric}
        control={control}
        name={`${group}.${metric}`}
        label={getRegisterLabel(flow, metric) + labelSuffix}
        unit="kWh"
        hint={showsLatest ? describeLatestValue(asset, metric, utcOffsets) : undefined}
      />
    ));
  }

  return (
    <Screen
      title={title}
      subtitle={asset.name}
      footer={
        <FormFooter
          control={control}
          label={isReplacement ? 'Record replacement' : 'Save reading'}
          onSubmit={submitForm}
        />
      }>
      {isReplacement ? (
        <>
          <Notice
            tone="neutral"
            message="No energy is counted for the jump from the old meter’s number to the new one’s."
          />
          <SectionLabel>Old meter, if you have its last reading</SectionLabel>
          {renderRegisters('finalValues', ' on the old meter', true)}
          <SectionLabel>New meter, when it was fitted</SectionLabel>
          {renderRegisters('values', ' on the new meter', false)}
        </>
      ) : (
        renderRegisters('values', '', true)
      )}
      <SectionLabel>{isReplacement ? 'When it was replaced' : 'When it was read'}</SectionLabel>
      <DateTimeField
        control={control}
        name="date"
        label="Date"
        mode="date"
        maximumDate={initialValues.date}
      />
      <DateTimeField control={control} name="time" label="Time" mode="time" />
      {siteTimeNote !== null && (
        <Text variant="caption" color="tertiary">
          {siteTimeNote}
        </Text>
      )}
      {!isReplacement && asset.lastSeenAt !== null && (
        <Button
          label="It’s a new meter"
          icon="swap-horiz"
          variant="text"
          isCompact
          onPress={switchToReplacement}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}
