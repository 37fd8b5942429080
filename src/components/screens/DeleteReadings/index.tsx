import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import type {CommandInput} from 'domain/commands';
import {importCommands} from 'domain/commands/imports';
import {formatDateRange} from 'domain/reports/periods';
import {getLocalDate} from 'domain/time';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  Notice,
  Screen,
  SelectField,
  showToast,
} from 'src/components/common';
import {DateRangeFields} from 'src/components/history/DateRangeFields';
import {SiteAssetsLoader, type SiteAssets} from 'src/components/history/SiteAssetsLoader';
import {
  getInitialAssetId,
  listAssetsWithOwnReadings,
  listAssetOptions,
} from 'src/components/history/viewModel';
import {useDevice} from 'src/device';
import {useCommand} from 'src/hooks/useCommand';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import type {RootScreenProps, RootStackParamList} from 'src/routes/types';

const TITLE = 'Delete readings';

export function DeleteReadingsScreen({route: {params}}: RootScreenProps<'DeleteReadings'>): ReactElement {
  return (
    <SiteAssetsLoader title={TITLE} siteId={params.siteId}>
      {data => <DeletionForm {...data} {...params} />}
    </SiteAssetsLoader>
  );
}

function DeletionForm({
  site,
  assets,
  assetId,
  dates,
}: SiteAssets & RootStackParamList['DeleteReadings']): ReactElement {
  const navigation = useNavigation();
  const {clock} = useDevice();
  const offlineReason = useOfflineReason();
  const deleteCommand = useCommand('deleteReadings');
  const [deletion, setDeletion] = useState<CommandInput<'deleteReadings'> | null>(null);
  const targets = listAssetsWithOwnReadings(assets);
  const {form, submitForm} = useSettingsForm({
    schema: importCommands.deleteReadings.schema,
    values: {
      assetId: getInitialAssetId(targets, assetId),
      firstDate: dates?.firstDate ?? null,
      lastDate: dates?.lastDate ?? null,
    },
    async onSave(input) {
      deleteCommand.reset();
      setDeletion(input);
    },
  });
  const asset = targets.find(({id}) => id === deletion?.assetId);

  function deleteReadings(input: CommandInput<'deleteReadings'>): void {
    deleteCommand.mutate(input, {
      onSuccess() {
        setDeletion(null);
        showToast('Deleting. Totals follow in a few minutes.');
        navigation.goBack();
      },
    });
  }

  if (targets.length === 0) {
    return (
      <Screen title={TITLE} subtitle={site.name}>
        <EmptyState
          icon="delete-sweep"
          tone="neutral"
          title="Nothing to delete"
          message="This site has no assets yet."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      subtitle={site.name}
      footer={<Button label={TITLE} variant="danger" disabledReason={offlineReason} onPress={submitForm} />}>
      <SelectField
        control={form.control}
        name="assetId"
        label="Asset"
        placeholder="Choose an asset"
        options={listAssetOptions(targets, assets)}
      />
      <DateRangeFields control={form.control} today={getLocalDate(site.utcOffsets, clock.now())} />
      <Notice
        tone="neutral"
        message="Whole days are deleted, in the site’s time. If the asset’s meter has readings before and after, the energy in between still counts."
      />
      {deletion && asset && (
        <ConfirmSheet
          isVisible
          title={`Delete readings of ${asset.name}?`}
          message="This can’t be undone. To keep a copy, export them first."
          removedItems={[
            `Every reading of ${formatDateRange(deletion)}, imported or sent by a logger`,
            'Their part in totals, charts and new reports',
          ]}
          keptItems={['Readings of other days and other assets', 'Alerts, visits and reports already made']}
          confirmLabel="Delete for good"
          isBusy={deleteCommand.isPending}
          disabledReason={offlineReason}
          errorMessage={deleteCommand.error?.message}
          onConfirm={() => deleteReadings(deletion)}
          onClose={() => setDeletion(null)}
        />
      )}
    </Screen>
  );
}
