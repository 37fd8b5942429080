import {useState, type ReactElement} from 'react';

import {commandDefinitions} from 'domain/commands';
import {BottomSheet, FormFooter, TextField} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import {createId} from 'src/utils/ids';

import type {NewKey} from '../viewModel';

interface CreateKeySheetProps {
  siteId: string;
  defaultName: string;
  onCreate: (newKey: NewKey) => void;
  onClose: () => void;
}

export function CreateKeySheet({siteId, defaultName, onCreate, onClose}: CreateKeySheetProps): ReactElement {
  const [values] = useState(() => ({id: createId(), siteId, name: defaultName}));
  const createCommand = useCommand('createIngestKey');
  const {form, submitForm} = useSettingsForm({
    schema: commandDefinitions.createIngestKey.schema,
    values,
    async onSave(input: typeof values) {
      onCreate(await createCommand.mutateAsync(input));
      onClose();
    },
  });
  return (
    <BottomSheet
      isVisible
      title="New key"
      onClose={onClose}
      footer={<FormFooter control={form.control} label="Create key" onSubmit={submitForm} />}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="Give each logger its own key, so that you can revoke one without stopping the others."
        selectTextOnFocus
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
