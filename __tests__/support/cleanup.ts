const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) {
    await runCleanup();
  }
});

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function registerCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}
