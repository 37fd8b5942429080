import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';

import {emailSchema} from 'domain/accounts/schemas';
import {MAX_EXTERNAL_EMAIL_COUNT} from 'domain/reports/schemas';
import {EMAIL_INPUT_PROPS} from 'src/components/account/inputProps';
import {Button, Card, IconButton, ListRow, SectionLabel, TextField} from 'src/components/common';

import type {RecipientFormValues} from '../formValues';

export function ExternalRecipients({form}: {form: UseFormReturn<RecipientFormValues>}): ReactElement {
  const {control} = form;
  const {field} = useController({control, name: 'externalEmails'});
  const isBlank = !form.watch('newEmail')?.trim();
  const addEmail = async (): Promise<void> => {
    if (!isBlank && (await form.trigger('newEmail'))) {
      field.onChange([...new Set([...field.value, emailSchema.cast(form.getValues('newEmail'))])]);
      form.resetField('newEmail');
    }
  };
  return (
    <>
      <SectionLabel>And to people outside</SectionLabel>
      {field.value.length > 0 && (
        <Card padding="rows">
          {field.value.map(email => (
            <ListRow
              key={email}
              icon="alternate-email"
              tone="neutral"
              title={email}
              trailing={
                <IconButton
                  icon="close"
                  label={`Remove ${email}`}
                  color="secondary"
                  isPlain
                  onPress={() => field.onChange(field.value.filter(other => other !== email))}
                />
              }
            />
          ))}
        </Card>
      )}
      {field.value.length < MAX_EXTERNAL_EMAIL_COUNT && (
        <>
          <TextField
            control={control}
            name="newEmail"
            label="E-mail address"
            hint="For an investor or funder. They get the PDF, and need no account."
            {...EMAIL_INPUT_PROPS}
            autoComplete="off"
            onSubmitEditing={addEmail}
          />
          <Button
            label="Add another"
            icon="add"
            variant="secondary"
            isCompact
            isDisabled={isBlank}
            onPress={addEmail}
          />
        </>
      )}
    </>
  );
}
