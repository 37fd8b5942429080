import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {formatCount} from 'domain/format/numbers';
import {siteSettingsSchema} from 'domain/sites/schemas';
import type {Site, SiteSettings} from 'domain/sites/types';
import {
  DeleteAction,
  FormFooter,
  Screen,
  SectionLabel,
  showToast,
  TextField,
  useDiscardPrompt,
} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useSaveCommand} from 'src/hooks/useSaveCommand';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import type {RootScreenProps} from 'src/routes/types';
import {createId} from 'src/utils/ids';

import {useTimezoneSuggestion} from '../useTimezoneSuggestion';
import type {SiteValues} from '../viewModel';
import {PositionFields} from './PositionFields';
import {PricesSection} from './PricesSection';
import {Co2Section, GeofenceSection, GridSection} from './SettingSections';
import {TimezoneField} from './TimezoneField';

interface SiteFormProps {
  /** Null for a new site. */
  site: Site | null;
  values: SiteValues;
}

export function SiteForm({site, values}: SiteFormProps): ReactElement {
  const navigation = useNavigation<RootScreenProps<'SiteEdit'>['navigation']>();
  const [siteId] = useState(() => site?.id ?? createId());
  const [isPreparing, setIsPreparing] = useState(false);
  const runSaveCommand = useSaveCommand({
    createName: 'createSite',
    updateName: 'updateSite',
    idField: 'siteId',
    isStored: site !== null,
  });
  const deleteCommand = useCommand('deleteSite');
  const {form, submitForm} = useSettingsForm({schema: siteSettingsSchema, values, onSave: saveSite});
  const {discardPrompt, allowLeaving} = useDiscardPrompt(form.formState.isDirty);
  const suggestion = useTimezoneSuggestion(form, site === null);

  async function saveSite(settings: SiteSettings): Promise<void> {
    await runSaveCommand({...settings, siteId});
    allowLeaving();
    showToast(site ? 'Site saved' : 'Site added');
    if (site) {
      navigation.goBack();
    } else {
      navigation.replace('Site', {siteId});
    }
  }

  async function submitSite(): Promise<void> {
    setIsPreparing(true);
    await suggestion.updateSuggestion();
    setIsPreparing(false);
    await submitForm();
  }

  async function deleteSite(): Promise<void> {
    await deleteCommand.mutateAsync({siteId});
    allowLeaving();
    showToast('Site deleted');
    navigation.popToTop();
  }

  return (
    <Screen
      title={site ? 'Edit site' : 'New site'}
      subtitle={site?.name}
      footer={
        <FormFooter control={form.control} label="Save site" isBusy={isPreparing} onSubmit={submitSite} />
      }>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Such as Mill Lane School"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PositionFields form={form} />
      <TimezoneField form={form} suggestion={suggestion} />
      <SectionLabel>Optional</SectionLabel>
      <PricesSection form={form} />
      <Co2Section form={form} />
      <GridSection form={form} />
      <GeofenceSection form={form} />
      {site && (
        <DeleteAction
          label="Delete site"
          title={`Delete ${site.name}?`}
          message="This can’t be undone. Its open alerts will be closed."
          removedItems={[
            site.summary.assetCount > 0
              ? `${formatCount(site.summary.assetCount, 'asset')}, with all components, readings and alert rules`
              : 'The site and its settings',
            'Its keys, so loggers can no longer send to it',
          ]}
          keptItems={['Visits and their logbooks', 'Past alerts']}
          confirmLabel="Delete for good"
          onDelete={deleteSite}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}
