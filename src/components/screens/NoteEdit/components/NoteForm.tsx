import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {object} from 'yup';

import type {Asset} from 'domain/assets/types';
import {isAssetField, isFixedSection, SECTION_LABELS} from 'domain/notebooks/notes';
import {getBodySchema} from 'domain/notebooks/schemas';
import type {Note, NoteSection} from 'domain/notebooks/types';
import type {Site} from 'domain/sites/types';
import {Button, ConfirmSheet, Notice, Screen, TextField, useDiscardPrompt} from 'src/components/common';
import {SECTION_PROMPTS} from 'src/components/notebook/sections';
import {useDevice} from 'src/device';
import {useNotebookBuilder} from 'src/hooks/useNotebook';
import {useQueue} from 'src/hooks/useQueue';
import {buildNotebookEntry} from 'src/sync/notebooks/operations';
import {createId} from 'src/utils/ids';

import {NotePreview} from './NotePreview';

const LINE_PROPS = {autoCapitalize: 'none', autoCorrect: false, returnKeyType: 'done'} as const;
const MARKDOWN_PROPS = {
  multiline: true,
  hint: 'Use **bold**, `code`, # for a heading and - for a list.',
  style: {minHeight: 180},
};

interface NoteFormProps {
  site: Site;
  asset: Asset;
  siteNotes: Note[];
  section: NoteSection;
  /** Of the free note to change. */
  noteId?: string;
}

export function NoteForm({site, asset, siteNotes, section, noteId}: NoteFormProps): ReactElement {
  const navigation = useNavigation();
  const {clock} = useDevice();
  const queue = useQueue();
  const {fields, notes} = useNotebookBuilder()(site, asset, siteNotes);
  const isFixed = isFixedSection(section);
  const currentBody = isFixed ? fields[section] : (notes.find(({id}) => id === noteId)?.body ?? '');
  const [baseBody] = useState(currentBody);
  const [isConfirming, setIsConfirming] = useState(false);
  const bodySchema = getBodySchema(section);
  const {control, formState, handleSubmit} = useForm({
    resolver: yupResolver(
      object({body: isFixed ? bodySchema : bodySchema.required('Write the note first.')}),
    ),
    defaultValues: {body: baseBody},
  });
  const {discardPrompt, allowLeaving} = useDiscardPrompt(formState.isDirty);
  const isSaved = formState.isSubmitting || formState.isSubmitSuccessful;
  const label = SECTION_LABELS[section];

  function saveBody(body: string): void {
    if (body !== baseBody) {
      const address = {assetId: asset.id, section, noteId: isFixed ? null : (noteId ?? createId())};
      queue.enqueue(buildNotebookEntry(site, asset, {...address, body, baseBody, editedAt: clock.now()}));
    }
    setIsConfirming(false);
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={`${baseBody === '' ? 'Add' : 'Edit'} ${label.toLowerCase()}`}
      subtitle={`${site.name} · ${asset.name}`}
      footer={<Button label="Save" isBusy={isSaved} onPress={handleSubmit(({body}) => saveBody(body))} />}>
      {isFixed && currentBody !== baseBody && !isSaved && (
        <Notice
          tone="warning"
          message="Someone changed this while you were editing. Saving replaces their version, which stays in History."
        />
      )}
      <TextField
        control={control}
        name="body"
        label={label}
        placeholder={SECTION_PROMPTS[section]}
        autoFocus
        {...(isAssetField(section) ? LINE_PROPS : MARKDOWN_PROPS)}
        // Keeps codes out of the keyboard's dictionary.
        {...(section === 'access' && {autoCorrect: false})}
      />
      <Notice
        tone="neutral"
        icon={section === 'access' ? 'lock-outline' : 'visibility'}
        message={
          section === 'access'
            ? 'Only engineers and managers can see this. Earlier versions stay in History.'
            : 'Everyone in your organisation can see this. Put keys and codes under Access.'
        }
      />
      {!isAssetField(section) && <NotePreview control={control} />}
      {noteId !== undefined && (
        <Button
          label={`Delete ${label.toLowerCase()}`}
          icon="delete-outline"
          variant="dangerText"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Delete this ${label.toLowerCase()}?`}
        removedItems={['Its place in the notebook']}
        keptItems={['Its text, in History']}
        confirmLabel="Delete"
        onConfirm={() => saveBody('')}
        onClose={() => setIsConfirming(false)}
      />
      {discardPrompt}
    </Screen>
  );
}
