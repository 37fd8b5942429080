import {AuthErrorCodes} from 'firebase/auth';

import {AppError} from 'src/utils/appError';

/** With e-mail enumeration protection Firebase Auth sends the first code, and without it the others. */
const CREDENTIAL_REFUSAL_CODES: string[] = [
  AuthErrorCodes.INVALID_LOGIN_CREDENTIALS,
  AuthErrorCodes.INVALID_PASSWORD,
  AuthErrorCodes.INVALID_EMAIL,
  AuthErrorCodes.USER_DELETED,
];

const SESSION_REFUSAL_CODES: string[] = [
  AuthErrorCodes.INVALID_AUTH,
  AuthErrorCodes.TOKEN_EXPIRED,
  AuthErrorCodes.USER_DELETED,
  AuthErrorCodes.USER_DISABLED,
  'auth/invalid-refresh-token',
];

const REFUSAL_MESSAGES: Partial<Record<string, string>> = {
  [AuthErrorCodes.USER_DISABLED]: 'This account has been disabled. Ask your administrator.',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'Too many attempts. Wait a few minutes and try again.',
  [AuthErrorCodes.INVALID_IDP_RESPONSE]: 'Your sign-in wasn’t accepted. Try again, or use an e-mailed code.',
  [AuthErrorCodes.NEED_CONFIRMATION]:
    'This address signs in another way. Use your password or an e-mailed code.',
  [AuthErrorCodes.OPERATION_NOT_ALLOWED]: 'This way of signing in is switched off. Ask your administrator.',
  [AuthErrorCodes.WEAK_PASSWORD]: 'Choose a stronger password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
};

function getErrorCode(error: unknown): string {
  return String((error as {code?: unknown}).code);
}

export function isCredentialRefusal(error: unknown): boolean {
  return CREDENTIAL_REFUSAL_CODES.includes(getErrorCode(error));
}

export function isSessionRefusal(error: unknown): boolean {
  return SESSION_REFUSAL_CODES.includes(getErrorCode(error));
}

/** Throws the `AppError` for whatever a Firebase Auth call threw. */
export function rethrowAuthError(error: unknown): never {
  const message = REFUSAL_MESSAGES[getErrorCode(error)];
  throw message === undefined
    ? new AppError(
        'unavailable',
        'The sign-in service can’t be reached. Check your connection and try again.',
      )
    : new AppError('refused', message);
}
