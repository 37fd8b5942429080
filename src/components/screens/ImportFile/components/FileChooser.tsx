import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {
  Button,
  Card,
  EmptyState,
  FieldFrame,
  Notice,
  OptionSheet,
  PickerInput,
  ProgressBar,
  Screen,
  Text,
} from 'src/components/common';
import type {SiteAssets} from 'src/components/history/SiteAssetsLoader';
import {
  getInitialAssetId,
  listAssetOptions,
  listAssetsWithOwnReadings,
} from 'src/components/history/viewModel';
import {useFileUpload} from 'src/hooks/useImports';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {toAppError} from 'src/networking/errors';

import {RecentImports} from './RecentImports';

const ASSET_LABEL = 'Import into';

export function FileChooser({
  site,
  assets,
  initialAssetId,
}: SiteAssets & {initialAssetId?: string}): ReactElement {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const {upload, sentRatio} = useFileUpload();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isAssetRequired, setIsAssetRequired] = useState(false);
  const [chosenAssetId, setChosenAssetId] = useState(initialAssetId);
  const targets = listAssetsWithOwnReadings(assets);
  const assetId = getInitialAssetId(targets, chosenAssetId);
  const header = {title: 'Import a file', subtitle: site.name};
  const hasAssetError = isAssetRequired && assetId === null;

  function chooseFile(): void {
    setIsAssetRequired(true);
    if (assetId !== null) {
      upload.mutate(undefined, {
        onSuccess: file => file && navigation.navigate('ImportReview', {siteId: site.id, assetId, ...file}),
      });
    }
  }

  if (targets.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="upload-file"
          title="Add an asset first"
          message="A file’s readings go into one asset of this site."
          action={{
            label: 'Add asset',
            icon: 'add',
            onPress: () => navigation.navigate('AssetEdit', {siteId: site.id}),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <>
          {upload.error && <Notice tone="fault" message={toAppError(upload.error).message} />}
          {sentRatio !== null && <ProgressBar progress={sentRatio} label="Sending the file" />}
          <Button
            label={sentRatio === null ? 'Choose a CSV file' : 'Sending the file…'}
            icon="upload-file"
            isBusy={upload.isPending}
            disabledReason={offlineReason}
            onPress={chooseFile}
          />
        </>
      }>
      <Card>
        <EmptyState
          isCompact
          icon="history"
          title="Bring your history along"
          message="Download a CSV file of power or energy from your supplier’s portal. You see a preview before anything is stored.">
          <Text variant="caption" color="tertiary" align="center">
            Enphase, SMA, SolarEdge, Fronius, iSolarCloud, Home Assistant or your own spreadsheet, up to 20 MB
          </Text>
        </EmptyState>
      </Card>
      <FieldFrame
        label={ASSET_LABEL}
        errorMessage={hasAssetError ? 'Choose the asset that the file is about.' : undefined}>
        <PickerInput
          label={ASSET_LABEL}
          text={targets.find(({id}) => id === assetId)?.name ?? null}
          placeholder="Choose an asset"
          hasError={hasAssetError}
          onPress={() => setIsSheetVisible(true)}
        />
      </FieldFrame>
      <RecentImports site={site} assets={targets} />
      <OptionSheet
        isVisible={isSheetVisible}
        title={ASSET_LABEL}
        options={listAssetOptions(targets, assets)}
        value={assetId ?? ''}
        onSelect={setChosenAssetId}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
