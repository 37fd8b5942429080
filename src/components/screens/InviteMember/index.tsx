import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';

import type {CommandInput} from 'domain/commands';
import {memberCommands} from 'domain/commands/members';
import {INVITATION_VALIDITY_DAYS} from 'domain/members/invitations';
import {EMAIL_INPUT_PROPS} from 'src/components/account/inputProps';
import {RolePicker} from 'src/components/account/RolePicker';
import {
  Button,
  Card,
  Notice,
  Screen,
  SectionLabel,
  showToast,
  TextField,
  useDiscardPrompt,
} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {useOrganisation} from 'src/hooks/useOrganisation';
import type {RootScreenProps} from 'src/routes/types';

export function InviteMemberScreen({navigation}: RootScreenProps<'InviteMember'>): ReactElement {
  const {member} = useOrganisation();
  const offlineReason = useOfflineReason();
  const {control, handleSubmit, setError, formState} = useForm<CommandInput<'inviteMember'>>({
    resolver: yupResolver(memberCommands.inviteMember.schema),
    defaultValues: {email: '', role: 'viewer'},
  });
  const {discardPrompt, allowLeaving} = useDiscardPrompt(formState.isDirty);
  const {mutate, isPending, error} = useCommand('inviteMember');

  const submit = handleSubmit(values =>
    mutate(values, {
      onSuccess() {
        showToast(`Invitation sent to ${values.email}`);
        allowLeaving();
        navigation.goBack();
      },
      onError: ({field, message}) => field === 'email' && setError('email', {message}),
    }),
  );

  return (
    <Screen
      title="Invite someone"
      subtitle={member.organisationName}
      footer={
        <>
          {error && error.field !== 'email' && <Notice tone="fault" message={error.message} />}
          <Button
            label="Send invitation"
            icon="send"
            isBusy={isPending}
            disabledReason={offlineReason}
            onPress={submit}
          />
        </>
      }>
      <TextField
        control={control}
        name="email"
        label="E-mail"
        hint={`They join by signing in with this address within ${INVITATION_VALIDITY_DAYS} days.`}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        autoFocus
      />
      <SectionLabel>Role</SectionLabel>
      <Card padding="rows">
        <Controller
          control={control}
          name="role"
          render={({field}) => <RolePicker value={field.value} onChange={field.onChange} />}
        />
      </Card>
      {discardPrompt}
    </Screen>
  );
}
