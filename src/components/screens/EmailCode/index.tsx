import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_VALIDITY_MIN} from 'domain/accounts/schemas';
import {accountCommands} from 'domain/commands/accounts';
import {NewPasswordField} from 'src/components/account/NewPasswordField';
import {Button, EmptyState, Notice, Screen, showToast} from 'src/components/common';
import {useAuthAction} from 'src/hooks/useAuthAction';
import {useCommand} from 'src/hooks/useCommand';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {useSession} from 'src/hooks/useSession';
import {signInWithToken} from 'src/networking/auth';
import type {EmailCodeParams} from 'src/routes/types';

import {CodeField} from './components/CodeField';

/** Takes the e-mailed code, to sign in or to set a password. It is in both the signed-out and the root stack. */
export function EmailCodeScreen({route}: {route: {params: EmailCodeParams}}): ReactElement {
  const {email, purpose} = route.params;
  const isSettingPassword = purpose === 'setPassword';
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const {control, handleSubmit, setError, resetField} = useForm({
    resolver: yupResolver(accountCommands.redeemSignInCode.schema),
    defaultValues: {email, code: '', newPassword: isSettingPassword ? '' : null},
  });
  const codeRequest = useCommand('requestSignInCode');
  const redemption = useCommand('redeemSignInCode');
  const setAccount = useSession(state => state.setAccount);
  // `observeAccount` does not report that a user who is signed in already now has a password.
  const tokenSignIn = useAuthAction(async (backend, customToken: string) =>
    setAccount(await signInWithToken(backend, customToken)),
  );
  const isSubmitting = redemption.isPending || tokenSignIn.isPending;
  const error = codeRequest.error ?? tokenSignIn.error ?? redemption.error;

  function signIn({customToken}: {customToken: string}): void {
    tokenSignIn.mutate(customToken, {
      // Runs only if this screen is still mounted, as it is when the user was signed in already.
      onSuccess() {
        if (isSettingPassword) {
          showToast('Password saved');
          navigation.goBack();
        }
      },
    });
  }

  const submit = handleSubmit(values => {
    codeRequest.reset();
    if (redemption.isSuccess) {
      // The code is used up, and only the exchange of its token failed.
      signIn(redemption.data);
    } else {
      redemption.mutate(values, {
        onSuccess: signIn,
        onError: ({field, message}) => field === 'code' && setError('code', {message}),
      });
    }
  });

  function requestNewCode(): void {
    codeRequest.mutate(
      {email},
      {
        onSuccess() {
          redemption.reset();
          tokenSignIn.reset();
          resetField('code');
          showToast('A new code is on its way');
        },
      },
    );
  }

  return (
    <Screen
      title={isSettingPassword ? 'Choose a password' : 'Sign in with a code'}
      footer={
        <Button
          label={isSettingPassword ? 'Save password' : 'Continue'}
          isBusy={isSubmitting}
          disabledReason={offlineReason}
          onPress={submit}
        />
      }>
      <EmptyState
        isCompact
        icon="mark-email-unread"
        title="Check your e-mail"
        message={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_VALIDITY_MIN} minutes.`}
      />
      {error && error.field !== 'code' && <Notice tone="fault" message={error.message} />}
      <CodeField control={control} name="code" label={`${SIGN_IN_CODE_LENGTH}-digit code`} />
      {isSettingPassword && <NewPasswordField control={control} name="newPassword" />}
      <Button
        label="Send a new code"
        variant="text"
        isBusy={codeRequest.isPending}
        isDisabled={isSubmitting}
        onPress={requestNewCode}
      />
    </Screen>
  );
}
