/** A failure that the operator can correct. It is printed without a stack trace. */
export class CommandError extends Error {}

/** Runs a command's `main`. A failure is printed and ends the process with status 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    const isExpected =
      error instanceof CommandError ||
      String(error.code).startsWith('ERR_PARSE_ARGS');

    process.stderr.write(`${isExpected ? error.message : error.stack}\n`, () =>
      process.exit(1),
    );
  }
}

/** Calls `shutDown` once on SIGINT or SIGTERM, then ends the process. */
export function registerShutdownHandler(shutDown) {
  let shutdown;

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= runCommand(async () => {
        await shutDown();
        process.exit(0);
      });
    });
  }
}
