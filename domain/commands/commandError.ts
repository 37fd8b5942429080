export type CommandErrorCode =
  | 'unauthenticated'
  | 'permission-denied'
  | 'invalid-argument'
  | 'not-found'
  | 'already-exists'
  | 'failed-precondition'
  | 'resource-exhausted'
  | 'unavailable';

/** The `details` of a refused command. */
export interface CommandErrorDetails {
  userMessage: string;
  /** The path of the input field that `userMessage` belongs under, if there is one. */
  field: string | null;
}

/** A refusal whose `message` the app shows to the user as written. */
export class CommandError extends Error {
  constructor(
    readonly code: CommandErrorCode,
    message: string,
    readonly field: string | null = null,
  ) {
    super(message);
  }
}
