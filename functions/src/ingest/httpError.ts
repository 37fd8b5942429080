/** A refusal of a whole request. The sender gets `status`, and `message` as the reply's `error`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly retryAfterSec: number | null = null,
  ) {
    super(message);
  }
}
