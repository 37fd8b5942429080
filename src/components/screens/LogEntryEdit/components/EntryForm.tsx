import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {MAX_MEDIA_PER_ENTRY, MAX_VIDEO_DURATION_SEC} from 'domain/logbook/media';
import {logEntrySchema} from 'domain/logbook/schemas';
import {MAX_UPLOAD_BYTES} from 'domain/media/keys';
import type {Visit} from 'domain/visits/types';
import {
  Button,
  Notice,
  Screen,
  SectionLabel,
  SelectField,
  Text,
  TextField,
  useDiscardPrompt,
} from 'src/components/common';
import {listAssetOptions} from 'src/components/monitoring/assetOptions';
import {useDevice} from 'src/device';
import {useSiteAssets} from 'src/hooks/useAssets';
import {useEntryDraftStorage} from 'src/hooks/useLogbook';
import {useQueue} from 'src/hooks/useQueue';
import {EMPTY_DRAFT, hasContent} from 'src/sync/logbook/entryDraft';
import {enqueueLogEntry} from 'src/sync/logbook/logbookOutbox';
import {removeMediaCopy, type MediaCopy} from 'src/sync/logbook/mediaFiles';
import {createId} from 'src/utils/ids';

import {useCapture} from '../useCapture';
import {CaptureButtons} from './CaptureButtons';
import {CopyGrid} from './CopyGrid';

const LIMITS_HINT = `Videos up to ${MAX_VIDEO_DURATION_SEC} seconds. Up to ${MAX_MEDIA_PER_ENTRY} files of ${MAX_UPLOAD_BYTES / 1e6} MB each.`;

export function EntryForm({visit}: {visit: Visit}): ReactElement {
  const navigation = useNavigation();
  const {clock, files, permissions} = useDevice();
  const queue = useQueue();
  const assetOptions = listAssetOptions(useSiteAssets(visit.siteId).data ?? []);
  const draftStorage = useEntryDraftStorage(visit.id);
  const [initialDraft] = useState(() => draftStorage.read());
  const [copies, setCopies] = useState(initialDraft.copies);
  const {control, formState, handleSubmit, setError, clearErrors} = useForm({
    resolver: yupResolver(logEntrySchema),
    defaultValues: {text: initialDraft.text, assetId: initialDraft.assetId},
  });
  const [text, assetId] = useWatch({control, name: ['text', 'assetId']});
  useEffect(() => draftStorage.write({text, assetId, copies}), [draftStorage, text, assetId, copies]);

  const {captureMedia, isCapturing, isCameraDenied, errorMessage} = useCapture(
    MAX_MEDIA_PER_ENTRY - copies.length,
    copy => {
      setCopies(previousCopies => [...previousCopies, copy]);
      clearErrors('text');
    },
  );
  const {discardPrompt, allowLeaving} = useDiscardPrompt(hasContent({text, assetId, copies}), () => {
    draftStorage.write(EMPTY_DRAFT);
    copies.forEach(copy => removeMediaCopy(files, copy));
  });

  function removeCopy(removedCopy: MediaCopy): void {
    setCopies(copies.filter(copy => copy !== removedCopy));
    removeMediaCopy(files, removedCopy);
  }

  const saveEntry = handleSubmit(values => {
    if (!hasContent({...values, copies})) {
      setError('text', {message: 'Write something, or add a photo or a video.'});
      return;
    }
    const asset = assetOptions.find(({value}) => value === values.assetId);
    const entry = {
      id: createId(),
      visitId: visit.id,
      assetId: asset?.value ?? null,
      assetName: asset?.label ?? null,
      text: values.text,
      createdAt: clock.now(),
    };
    enqueueLogEntry(queue, visit, entry, copies);
    draftStorage.write(EMPTY_DRAFT);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title="New entry"
      subtitle={visit.siteName}
      footer={
        <Button
          label="Save entry"
          isBusy={formState.isSubmitting}
          isDisabled={isCapturing || formState.isSubmitSuccessful}
          onPress={saveEntry}
        />
      }>
      <TextField control={control} name="text" label="Entry" placeholder="What you found or did" multiline />
      {assetOptions.length > 0 && (
        <SelectField
          control={control}
          name="assetId"
          label="Asset"
          options={[{value: null, label: 'The whole site', icon: 'place'}, ...assetOptions]}
        />
      )}
      <SectionLabel>Photos and video</SectionLabel>
      {isCameraDenied && (
        <Notice
          tone="warning"
          icon="no-photography"
          message="Fieldwatt needs the camera to take photos and videos."
          action={{label: 'Open settings', onPress: () => permissions.openSettings()}}
        />
      )}
      {errorMessage !== null && <Notice tone="fault" message={errorMessage} />}
      <CaptureButtons
        isDisabled={isCapturing || copies.length >= MAX_MEDIA_PER_ENTRY}
        isCameraDenied={isCameraDenied}
        onPress={captureMedia}
      />
      {copies.length > 0 && <CopyGrid copies={copies} onRemove={removeCopy} />}
      <Text variant="caption" color="secondary">
        {LIMITS_HINT}
      </Text>
      {discardPrompt}
    </Screen>
  );
}
