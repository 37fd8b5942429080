import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import type {InferType} from 'yup';

import {passwordChangeSchema} from 'domain/accounts/schemas';
import {PASSWORD_INPUT_PROPS} from 'src/components/account/inputProps';
import {NewPasswordField} from 'src/components/account/NewPasswordField';
import {Button, EmptyState, Notice, Screen, showToast, TextField} from 'src/components/common';
import {useAuthAction} from 'src/hooks/useAuthAction';
import {useCommand} from 'src/hooks/useCommand';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {useSession} from 'src/hooks/useSession';
import {changePassword} from 'src/networking/auth';
import type {RootScreenProps} from 'src/routes/types';

/** Changes the password. A user who has none, or has forgotten it, proves their address with a code. */
export function PasswordScreen({navigation}: RootScreenProps<'Password'>): ReactElement {
  const {email} = useOrganisation().member;
  const hasPassword = useSession(state => state.account?.hasPassword);
  const offlineReason = useOfflineReason();
  const {control, handleSubmit, setError, setFocus} = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: {currentPassword: '', newPassword: ''},
  });
  const codeRequest = useCommand('requestSignInCode');
  const change = useAuthAction((backend, values: InferType<typeof passwordChangeSchema>) =>
    changePassword(backend, values.currentPassword, values.newPassword),
  );
  const error = codeRequest.error ?? change.error;
  const errorNotice = error && error.field !== 'currentPassword' && (
    <Notice tone="fault" message={error.message} />
  );

  function requestCode(): void {
    codeRequest.mutate(
      {email},
      {onSuccess: () => navigation.replace('EmailCode', {email, purpose: 'setPassword'})},
    );
  }

  const submit = handleSubmit(values => {
    codeRequest.reset();
    change.mutate(values, {
      onSuccess() {
        showToast('Password changed');
        navigation.goBack();
      },
      onError: ({field, message}) => field === 'currentPassword' && setError(field, {message}),
    });
  });

  if (!hasPassword) {
    return (
      <Screen
        title="Set a password"
        footer={
          <>
            {errorNotice}
            <Button
              label="E-mail me a code"
              icon="mail-outline"
              isBusy={codeRequest.isPending}
              disabledReason={offlineReason}
              onPress={requestCode}
            />
          </>
        }>
        <EmptyState
          icon="key"
          title="Sign in faster next time"
          message={`To confirm that it’s you, we first send a code to ${email}.`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Change password"
      footer={
        <>
          {errorNotice}
          <Button
            label="Save password"
            isBusy={change.isPending}
            disabledReason={offlineReason}
            onPress={submit}
          />
        </>
      }>
      <TextField
        control={control}
        name="currentPassword"
        label="Current password"
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField control={control} name="newPassword" />
      <Button
        label="Forgot password?"
        variant="text"
        isBusy={codeRequest.isPending}
        isDisabled={offlineReason !== null}
        onPress={requestCode}
      />
    </Screen>
  );
}
