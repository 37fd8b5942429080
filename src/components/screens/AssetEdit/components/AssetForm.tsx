import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {assetSettingsSchema} from 'domain/assets/schemas';
import type {Asset, AssetSettings, AssetType} from 'domain/assets/types';
import {
  Card,
  DeleteAction,
  FormFooter,
  NumberField,
  Screen,
  SectionLabel,
  SelectField,
  showToast,
  SwitchField,
  TextField,
  useDiscardPrompt,
} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useSaveCommand} from 'src/hooks/useSaveCommand';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import {useSite} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';
import {createId} from 'src/utils/ids';

import {TYPE_SECTIONS} from '../typeFields';
import {
  listParentOptions,
  listRemovedItems,
  METER_ROLE_OPTIONS,
  suggestSourceId,
  TYPE_HINTS,
  type AssetValues,
} from '../viewModel';
import {LoggerSection, NameplateSection, TypeFieldsSection} from './SettingSections';
import {TypePicker} from './TypePicker';

interface AssetFormProps {
  siteId: string;
  siteAssets: Asset[];
  /** Null for a new asset. */
  asset: Asset | null;
  values: AssetValues;
}

export function AssetForm({siteId, siteAssets, asset, values}: AssetFormProps): ReactElement {
  const navigation = useNavigation<RootScreenProps<'AssetEdit'>['navigation']>();
  const site = useSite(siteId).data;
  const [assetId] = useState(() => asset?.id ?? createId());
  const runSaveCommand = useSaveCommand({
    createName: 'createAsset',
    updateName: 'updateAsset',
    idField: 'assetId',
    isStored: asset !== null,
  });
  const deleteCommand = useCommand('deleteAsset');
  const {form, submitForm} = useSettingsForm({schema: assetSettingsSchema, values, onSave: saveAsset});
  const {control} = form;
  const {discardPrompt, allowLeaving} = useDiscardPrompt(form.formState.isDirty);
  const [type, isReadManually] = useWatch({control, name: ['type', 'isReadManually']});
  const typeSection = TYPE_SECTIONS[type];
  const parentOptions = listParentOptions(assetId, siteAssets);

  function changeType(nextType: AssetType): void {
    if (asset === null && form.getValues('sourceId') === suggestSourceId(type, siteAssets)) {
      form.setValue('sourceId', suggestSourceId(nextType, siteAssets), {shouldDirty: true});
    }
    form.setValue('type', nextType, {shouldDirty: true});
    // The errors of the former type's fields no longer apply.
    if (form.formState.isSubmitted) {
      form.trigger();
    }
  }

  async function saveAsset({serial, firmware, ...settings}: AssetSettings): Promise<void> {
    // An unedited value may be older than a notebook edit that this phone has not heard of yet.
    const shouldSend = (name: 'serial' | 'firmware'): boolean =>
      asset === null || form.getFieldState(name).isDirty;
    await runSaveCommand({
      ...settings,
      ...(shouldSend('serial') && {serial}),
      ...(shouldSend('firmware') && {firmware}),
      assetId,
      siteId,
    });
    allowLeaving();
    showToast(asset ? 'Asset saved' : 'Asset added');
    navigation.goBack();
  }

  async function deleteAsset(): Promise<void> {
    await deleteCommand.mutateAsync({assetId});
    allowLeaving();
    showToast('Asset deleted');
    navigation.popTo('Site', {siteId});
  }

  return (
    <Screen
      title={asset ? 'Edit asset' : 'New asset'}
      subtitle={site?.name}
      footer={<FormFooter control={control} label="Save asset" onSubmit={submitForm} />}>
      <TypePicker value={type} onChange={changeType} />
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder={TYPE_HINTS[type].name}
        returnKeyType="done"
      />
      <NumberField
        control={control}
        name="capacityKw"
        label="Capacity"
        unit="kW"
        hint={TYPE_HINTS[type].capacity}
      />
      {type === 'meter' && (
        <SelectField
          control={control}
          name="meterRole"
          label="What it measures"
          options={METER_ROLE_OPTIONS}
        />
      )}
      <TextField
        control={control}
        name="sourceId"
        label="Data source ID"
        hint={
          isReadManually
            ? 'A short name that its readings are kept under. Any will do.'
            : 'Keep this, unless your logger already sends under another ID. Leave it empty to add up its components instead.'
        }
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Card padding="rows">
        <SwitchField
          control={control}
          name="isReadManually"
          label="Read by hand"
          description="Someone enters its meter readings. It never counts as offline."
        />
      </Card>
      {parentOptions.length > 1 && (
        <SelectField control={control} name="parentId" label="Part of" options={parentOptions} />
      )}
      <SectionLabel>Optional</SectionLabel>
      {typeSection && <TypeFieldsSection key={type} form={form} type={type} section={typeSection} />}
      <NameplateSection form={form} />
      {!isReadManually && <LoggerSection form={form} />}
      {asset && (
        <DeleteAction
          label="Delete asset"
          title={`Delete ${asset.name}?`}
          message="This can’t be undone. Its open alerts will be closed."
          removedItems={listRemovedItems(assetId, siteAssets)}
          keptItems={['Visits, with the asset’s name', 'Past alerts']}
          confirmLabel="Delete for good"
          onDelete={deleteAsset}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}
