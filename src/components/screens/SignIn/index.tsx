import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {emailSchema, passwordSignInSchema} from 'domain/accounts/schemas';
import {EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS} from 'src/components/account/inputProps';
import {Button, Notice, Row, Screen, Stack, TextField} from 'src/components/common';
import {useAuthAction} from 'src/hooks/useAuthAction';
import {useCommand} from 'src/hooks/useCommand';
import {useIsOnline} from 'src/hooks/useIsOnline';
import {useSession} from 'src/hooks/useSession';
import {signInWithPassword} from 'src/networking/auth';
import type {EmailCodeParams} from 'src/routes/types';

import {SignInHeader} from './components/SignInHeader';
import {SingleSignOnButton} from './components/SingleSignOnButton';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const wasSessionRefused = useSession(state => state.wasSessionRefused);
  const {control, handleSubmit, trigger, getValues, clearErrors, setFocus} = useForm({
    resolver: yupResolver(passwordSignInSchema),
    defaultValues: {email: '', password: ''},
  });
  const passwordSignIn = useAuthAction((backend, {email, password}: {email: string; password: string}) =>
    signInWithPassword(backend, email, password),
  );
  const codeRequest = useCommand('requestSignInCode');
  const isBusy = passwordSignIn.isPending || codeRequest.isPending;
  const error = passwordSignIn.error ?? codeRequest.error;

  const submitPassword = handleSubmit(values => {
    codeRequest.reset();
    passwordSignIn.mutate(values);
  });

  async function requestCode(purpose: EmailCodeParams['purpose']): Promise<void> {
    passwordSignIn.reset();
    clearErrors();
    if (await trigger('email', {shouldFocus: true})) {
      const email = emailSchema.cast(getValues('email'));
      codeRequest.mutate({email}, {onSuccess: () => navigation.navigate('EmailCode', {email, purpose})});
    }
  }

  return (
    <Screen>
      <SignInHeader />
      {!isOnline && <Notice tone="warning" icon="cloud-off" message="You’re offline. Connect to sign in." />}
      {isOnline && error && <Notice tone="fault" message={error.message} />}
      {isOnline && !error && wasSessionRefused && (
        <Notice tone="warning" message="Your session has ended. Sign in again." />
      )}
      <TextField
        control={control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <Stack gap="none">
        <TextField
          control={control}
          name="password"
          label="Password"
          {...PASSWORD_INPUT_PROPS}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitPassword()}
        />
        <Row justify="flex-end">
          <Button
            label="Forgot password?"
            variant="text"
            isCompact
            isDisabled={isBusy}
            onPress={() => requestCode('setPassword')}
          />
        </Row>
      </Stack>
      <Button label="Sign in" isBusy={passwordSignIn.isPending} onPress={submitPassword} />
      <Button
        label="E-mail me a code"
        variant="secondary"
        icon="mail-outline"
        isBusy={codeRequest.isPending}
        onPress={() => requestCode('signIn')}
      />
      <SingleSignOnButton />
    </Screen>
  );
}
