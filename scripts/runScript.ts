/** Runs a script's work, and turns a failure into one line and exit status 1. */
export function runScript(work: () => Promise<unknown>): void {
  work().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
