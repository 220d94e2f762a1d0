/** Runs `main`; a failure prints its message alone and exits with status 1. */
export function runScript(main: () => Promise<void>) {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
