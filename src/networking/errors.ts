import type {CommandErrorDetails} from 'domain/commands/commandError';
import {AppError, type AppErrorKind} from 'src/utils/appError';

/** By the status code of Firestore and callable functions. Any other failure counts as `unavailable`. */
const KIND_BY_CODE: Partial<Record<string, AppErrorKind>> = {
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'invalid-argument': 'refused',
  'not-found': 'refused',
  'already-exists': 'refused',
  'failed-precondition': 'refused',
};

/** Converts whatever a Firebase call threw, so that no exception's text reaches the user. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const {code, details} = error as {code?: unknown; details?: Partial<CommandErrorDetails>};
  const kind = KIND_BY_CODE[String(code).replace('functions/', '')] ?? 'unavailable';
  return new AppError(kind, details?.userMessage, details?.field);
}
