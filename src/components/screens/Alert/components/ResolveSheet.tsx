import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import type {Alert} from 'domain/alerts/alert';
import {alertCommands} from 'domain/commands/alerts';
import {BottomSheet, FormFooter, showToast, Text, TextField} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {toAppError} from 'src/networking/errors';

const noteSchema = alertCommands.resolveAlert.schema.pick(['note']);

interface ResolveSheetProps {
  alert: Alert;
  isVisible: boolean;
  onClose: () => void;
}

/** The typed note outlasts closing the sheet, and is still saved if the alert clears meanwhile. */
export function ResolveSheet({alert, isVisible, onClose}: ResolveSheetProps): ReactElement {
  const command = useCommand('resolveAlert');
  const {control, handleSubmit, setError} = useForm({
    resolver: yupResolver(noteSchema),
    defaultValues: {note: ''},
  });
  const submitForm = handleSubmit(async ({note}) => {
    try {
      await command.mutateAsync({alertId: alert.id, note});
      showToast(alert.isResolved ? 'Note saved' : 'Alert resolved');
      onClose();
    } catch (error) {
      setError('root', {message: toAppError(error).message});
    }
  });
  return (
    <BottomSheet
      isVisible={isVisible}
      title={alert.isResolved ? 'Add a note' : 'Resolve this alert'}
      onClose={onClose}
      footer={
        <FormFooter
          control={control}
          label={alert.isResolved ? 'Save note' : 'Mark as resolved'}
          onSubmit={submitForm}
        />
      }>
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What was wrong, and what was done"
        multiline
      />
      {!alert.isResolved && alert.assetId !== null && (
        <Text variant="caption" color="secondary">
          If the problem is still there, a new alert will open.
        </Text>
      )}
    </BottomSheet>
  );
}
