import type {ReactElement} from 'react';

import {findOfflinePattern} from 'domain/alerts/offlinePattern';
import {assetSettingsSchema} from 'domain/assets/schemas';
import {findTypedAsset, indexAssets} from 'domain/energy/flowTree';
import type {EpochMs} from 'domain/time';
import {Button, Card, ListRow, showToast} from 'src/components/common';
import {useAssetAlerts} from 'src/hooks/useAlerts';
import {PAGE_SIZE} from 'src/hooks/usePaging';
import {useCommand} from 'src/hooks/useCommand';
import {useOfflineReason} from 'src/hooks/useOfflineReason';

import type {AssetAlertScope} from '../diagnosis';
import {describeOfflinePattern} from '../viewModel';

/** Offers a manager the setting that would have prevented an offline alert, if there is one. */
export function OfflineSettingCard({
  scope,
  asOf,
}: {
  scope: AssetAlertScope;
  asOf: EpochMs;
}): ReactElement | null {
  const {alert, asset, site, siteAssets} = scope;
  const assetAlerts = useAssetAlerts(asset.id, PAGE_SIZE).data;
  const command = useCommand('updateAsset');
  const offlineReason = useOfflineReason();
  const machineType = (findTypedAsset(asset, indexAssets(siteAssets)) ?? asset).type;
  const pattern = assetAlerts && findOfflinePattern({alert, assetAlerts, asset, machineType, site}, asOf);
  if (!pattern) {
    return null;
  }

  const {title, message, actionLabel} = describeOfflinePattern(pattern);
  const saveSetting = (): Promise<void> =>
    command
      .mutateAsync({
        ...assetSettingsSchema.cast(asset, {stripUnknown: true}),
        ...pattern.settings,
        assetId: asset.id,
      })
      .then(
        () => showToast('Saved. You can change this in Edit asset.'),
        (error: Error) => showToast(error.message, 'error'),
      );
  return (
    <Card>
      <ListRow icon="tips-and-updates" tone="info" title={title} subtitle={message} />
      <Button
        label={actionLabel}
        variant="secondary"
        isCompact
        isBusy={command.isPending}
        disabledReason={offlineReason}
        onPress={saveSetting}
      />
    </Card>
  );
}
