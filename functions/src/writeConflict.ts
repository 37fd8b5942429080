import {GrpcStatus} from 'firebase-admin/firestore';

const WRITE_CONFLICT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Tells whether a commit failed because a document was changed, created or deleted after it was read. */
export function isWriteConflict(error: unknown): boolean {
  return WRITE_CONFLICT_CODES.includes((error as {code?: unknown} | null)?.code);
}
