import {createStore, type StoreApi} from 'zustand/vanilla';

import type {SingleSignOn} from 'src/device/singleSignOn';
import {createId} from 'src/utils/ids';

interface SingleSignOnState {
  /** The account that is signed in at the provider. */
  email: string;
  isEmailVerified: boolean;
  outcome: 'authorize' | 'cancel' | 'fail';
}

export interface FakeSingleSignOn extends SingleSignOn {
  state: StoreApi<SingleSignOnState>;
}

export function createFakeSingleSignOn(initialEmail = 'single-sign-on@example.com'): FakeSingleSignOn {
  const state = createStore<SingleSignOnState>(() => ({
    email: initialEmail,
    isEmailVerified: true,
    outcome: 'authorize',
  }));
  return {
    state,
    providerId: 'oidc.example',
    providerName: 'Example ID',
    async authorize() {
      const {email, isEmailVerified, outcome} = state.getState();
      if (outcome === 'fail') {
        throw new Error('The identity provider is unreachable');
      }
      // The Auth emulator accepts the claims as JSON in place of a signed token.
      const idToken = JSON.stringify({sub: email, email, email_verified: isEmailVerified});
      return outcome === 'cancel' ? null : {idToken, rawNonce: createId()};
    },
  };
}
