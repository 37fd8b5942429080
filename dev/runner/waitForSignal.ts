/** Resolves at the first request to terminate. The handlers stay, so that a second one does not abort clean-up. */
export function waitForSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
  });
}
