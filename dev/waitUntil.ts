const POLL_INTERVAL_MS = 100;

/**
 * Calls `getValue` until it returns a truthy value, and returns that. An error counts as a falsy value;
 * the last one is the `cause` of the timeout error.
 */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  {timeoutMs = 60_000, description = getValue.toString()} = {},
): Promise<Exclude<NonNullable<Value>, false>> {
  const deadline = Date.now() + timeoutMs;
  let lastError: unknown;
  while (Date.now() < deadline) {
    try {
      const value = await getValue();
      if (value) {
        return value as Exclude<NonNullable<Value>, false>;
      }
    } catch (error) {
      lastError = error;
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timeout after ${timeoutMs} ms waiting for ${description}`, {cause: lastError});
}
