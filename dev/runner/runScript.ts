/** Runs a command-line script. It exits with the returned code, or prints the error's message and exits with 1. */
export function runScript(main: () => Promise<number | void>): void {
  main().then(
    exitCode => process.exit(exitCode ?? 0),
    (error: Error) => {
      console.error(error.message);
      if (error.cause !== undefined) {
        console.error(error.cause);
      }
      process.exit(1);
    },
  );
}
