import {useState, type ReactElement} from 'react';

import type {EpochMs} from 'domain/time';
import {Button, Card, ConfirmSheet, ListRow, SectionLabel, showToast} from 'src/components/common';
import {useAssetScope} from 'src/components/screens/AssetDetail/AssetTabScreen';
import {useCommand} from 'src/hooks/useCommand';
import {useIsManager} from 'src/hooks/useIsManager';
import {useOfflineReason} from 'src/hooks/useOfflineReason';

import {describeCalibration} from '../calibrationViewModel';

function ResetCalibrationButton({assetId}: {assetId: string}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const command = useCommand('resetCalibration');
  const openSheet = (): void => {
    command.reset();
    setIsConfirming(true);
  };
  const handleSuccess = (): void => {
    setIsConfirming(false);
    showToast('Calibration reset', 'success');
  };
  return (
    <>
      <Button label="Reset calibration" icon="restart-alt" variant="secondary" onPress={openSheet} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Reset calibration?"
        message="Do this after a lasting change, such as new panels, a repair or a replaced sensor. The output from now on will count as normal."
        removedItems={[
          'What Fieldwatt has learnt about this asset',
          'The reference from its first months',
          'Its open alerts about low output',
        ]}
        keptItems={['Readings, past expectations and alert rules']}
        confirmLabel="Reset and learn again"
        isBusy={command.isPending}
        disabledReason={useOfflineReason()}
        errorMessage={command.error?.message}
        onConfirm={() => command.mutate({assetId}, {onSuccess: handleSuccess})}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function CalibrationSection({now}: {now: EpochMs}): ReactElement | null {
  const {site, asset} = useAssetScope();
  const isManager = useIsManager();
  const calibration = describeCalibration(asset, site.utcOffsets, now);
  if (calibration === null) {
    return null;
  }
  return (
    <>
      <SectionLabel>Expected power</SectionLabel>
      <Card padding="rows">
        <ListRow
          icon="tune"
          tone={calibration.isCalibrated ? 'ok' : 'neutral'}
          title={calibration.title}
          subtitle={calibration.description}
        />
      </Card>
      {isManager && <ResetCalibrationButton assetId={asset.id} />}
    </>
  );
}
