import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import type {Asset} from 'domain/assets/types';
import {MAX_FILE_NAME_LENGTH} from 'domain/commands/imports';
import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import {DETECTED_SETTINGS, type ImportSettings} from 'domain/imports/types';
import {
  Button,
  DataBoundary,
  EmptyState,
  Notice,
  Screen,
  SkeletonCard,
  SkeletonSection,
  useDiscardPrompt,
} from 'src/components/common';
import {RejectedRowsCard} from 'src/components/history/RejectedRowsCard';
import {useCommand} from 'src/hooks/useCommand';
import {useImportReview, type UploadedFile} from 'src/hooks/useImports';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {toAppError} from 'src/networking/errors';
import {ASSET_APPEARANCE} from 'src/theme';

import {PreviewCard} from './PreviewCard';
import {SettingSections} from './SettingSections';

const SKELETON = (
  <>
    <SkeletonCard height={300} />
    <SkeletonSection />
  </>
);

interface FileReviewProps {
  title: string;
  file: UploadedFile;
  asset: Asset;
  assets: Asset[];
}

export function FileReview({
  title,
  file: {importId, fileName},
  asset,
  assets,
}: FileReviewProps): ReactElement {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  // Only what the user chose: the rest is detected again after each choice.
  const [choices, setChoices] = useState(DETECTED_SETTINGS);
  const review = useImportReview({importId, assetId: asset.id, settings: choices});
  const startCommand = useCommand('startImport');
  const {discardPrompt, allowLeaving} = useDiscardPrompt(choices !== DETECTED_SETTINGS);
  const header = {title, subtitle: `${fileName} · ${asset.name}`};
  const error = review.error && toAppError(review.error);

  function startImport(settings: ImportSettings): void {
    startCommand.mutate(
      {importId, assetId: asset.id, fileName: fileName.slice(0, MAX_FILE_NAME_LENGTH), settings},
      {
        onSuccess() {
          allowLeaving();
          // The status replaces both the file chooser and this screen.
          navigation.dispatch(StackActions.pop(2));
          navigation.navigate('ImportStatus', {siteId: asset.siteId, importId});
        },
      },
    );
  }

  function chooseAnotherFile(): void {
    allowLeaving();
    navigation.goBack();
  }

  if (error?.kind === 'refused') {
    return (
      <Screen {...header} footer={<Button label="Choose another file" onPress={chooseAnotherFile} />}>
        <EmptyState
          icon="error-outline"
          tone="fault"
          title="This file can’t be imported"
          message={error.message}
        />
        {discardPrompt}
      </Screen>
    );
  }
  const {data, isPlaceholderData} = review;
  return (
    <Screen
      {...header}
      footer={
        data && (
          <>
            {startCommand.error && <Notice tone="fault" message={startCommand.error.message} />}
            <Button
              label="Import"
              isBusy={startCommand.isPending || (isPlaceholderData && offlineReason === null)}
              disabledReason={
                offlineReason ?? (data.preview === null ? 'Confirm the details above first' : null)
              }
              onPress={() => startImport(data.settings)}
            />
          </>
        )
      }>
      <DataBoundary source={review} skeleton={SKELETON}>
        {({preview, ...description}) => (
          <>
            {preview && (
              <>
                <PreviewCard
                  {...preview}
                  flow={getFlowKind(asset, indexAssets(assets))}
                  tone={ASSET_APPEARANCE[asset.type].tone}
                  isStale={isPlaceholderData}
                />
                <RejectedRowsCard summary={preview.summary} isFinal={false} />
              </>
            )}
            <SettingSections description={description} choices={choices} onChange={setChoices} />
            {preview && asset.lastSeenAt !== null && (
              <Notice
                tone="neutral"
                message={`For the times that it covers, the file takes priority over what ${asset.name} already has.`}
              />
            )}
          </>
        )}
      </DataBoundary>
      {discardPrompt}
    </Screen>
  );
}
