import {
  EmailAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  reload,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';

import type {Account} from 'domain/accounts/types';
import type {SingleSignOnTokens} from 'src/device/singleSignOn';
import type {Backend} from 'src/networking/backend';
import type {Unsubscribe} from 'src/types/common';
import {AppError} from 'src/utils/appError';

import {isCredentialRefusal, isSessionRefusal, rethrowAuthError} from './errors';

function toAccount({uid, email, emailVerified, providerData}: User): Account {
  return {
    userId: uid,
    email,
    isEmailVerified: emailVerified,
    hasPassword: providerData.some(({providerId}) => providerId === EmailAuthProvider.PROVIDER_ID),
  };
}

/**
 * Reports null when nobody is signed in. The first report can take as long as Firebase Auth's network
 * timeout, because the SDK checks a stored session with the server first.
 */
export function observeAccount({auth}: Backend, onChange: (account: Account | null) => void): Unsubscribe {
  return onAuthStateChanged(auth, user => onChange(user && toAccount(user)));
}

export async function signInWithPassword({auth}: Backend, email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password).catch(error => {
    if (isCredentialRefusal(error)) {
      throw new AppError('refused', 'That e-mail address or password isn’t right.');
    }
    rethrowAuthError(error);
  });
}

export async function signInWithToken({auth}: Backend, customToken: string): Promise<Account> {
  const {user} = await signInWithCustomToken(auth, customToken).catch(rethrowAuthError);
  return toAccount(user);
}

export async function signInWithProvider(
  {auth}: Backend,
  providerId: string,
  tokens: SingleSignOnTokens,
): Promise<void> {
  await signInWithCredential(auth, new OAuthProvider(providerId).credential(tokens)).catch(rethrowAuthError);
}

export async function changePassword(
  {auth: {currentUser}}: Backend,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  if (!currentUser?.email) {
    throw new AppError('unauthenticated');
  }
  const credential = EmailAuthProvider.credential(currentUser.email, currentPassword);
  await reauthenticateWithCredential(currentUser, credential).catch(error => {
    if (isCredentialRefusal(error)) {
      throw new AppError('refused', 'That isn’t your current password.', 'currentPassword');
    }
    rethrowAuthError(error);
  });
  await updatePassword(currentUser, newPassword).catch(rethrowAuthError);
}

/** Removes the session from the keychain. It needs no network. */
export function endSession({auth}: Backend): Promise<void> {
  return signOut(auth);
}

/** Asks Firebase Auth whether it still accepts the session, and ends a session that it refuses. */
export async function verifySession({auth}: Backend): Promise<{isAuthReachable: boolean}> {
  await auth.authStateReady();
  const user = auth.currentUser;
  try {
    if (user !== null) {
      await reload(user);
    }
    return {isAuthReachable: true};
  } catch (error) {
    if (!isSessionRefusal(error)) {
      return {isAuthReachable: false};
    }
    if (auth.currentUser === user) {
      await signOut(auth);
    }
    return {isAuthReachable: true};
  }
}
