/** `offline` and `unavailable` may pass by themselves; the other kinds recur on a retry. */
export type AppErrorKind = 'offline' | 'unavailable' | 'unauthenticated' | 'permission-denied' | 'refused';

const DEFAULT_MESSAGES: Record<AppErrorKind, string> = {
  offline: 'You’re offline. Connect and try again.',
  unavailable: 'Fieldwatt can’t be reached right now. Try again in a moment.',
  unauthenticated: 'Your session has ended. Sign in again.',
  'permission-denied': 'You have read-only access here. Ask a manager to make this change.',
  refused: 'That didn’t work. Check what you entered and try again.',
};

/** A failure whose `message` is worded for the user. `field` names the form field that it belongs under. */
export class AppError extends Error {
  constructor(
    readonly kind: AppErrorKind,
    message: string = DEFAULT_MESSAGES[kind],
    readonly field: string | null = null,
  ) {
    super(message);
  }
}
