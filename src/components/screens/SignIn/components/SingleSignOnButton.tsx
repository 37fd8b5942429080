import type {ReactElement} from 'react';

import {Button, Notice} from 'src/components/common';
import {useDevice} from 'src/device';
import type {SingleSignOn} from 'src/device/singleSignOn';
import {useAuthAction} from 'src/hooks/useAuthAction';
import {signInWithProvider} from 'src/networking/auth';
import type {Backend} from 'src/networking/backend';
import {AppError} from 'src/utils/appError';

async function signIn(backend: Backend, provider: SingleSignOn): Promise<void> {
  const tokens = await provider.authorize().catch(() => {
    throw new AppError('unavailable', `${provider.providerName} didn’t sign you in. Try again.`);
  });
  if (tokens !== null) {
    await signInWithProvider(backend, provider.providerId, tokens);
  }
}

/** Renders nothing when the deployment has no identity provider. */
export function SingleSignOnButton(): ReactElement | null {
  const {singleSignOn} = useDevice();
  const {mutate, isPending, error} = useAuthAction(signIn);
  return (
    singleSignOn && (
      <>
        {error && <Notice tone="fault" message={error.message} />}
        <Button
          label={`Continue with ${singleSignOn.providerName}`}
          variant="secondary"
          icon="business"
          isBusy={isPending}
          onPress={() => mutate(singleSignOn)}
        />
      </>
    )
  );
}
