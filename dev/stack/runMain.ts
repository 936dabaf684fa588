/** A failure whose message is one line with the cause and the remedy; it needs no stack trace. */
export class SetupError extends Error {}

type Cleanup = () => Promise<unknown>;

export interface Lifecycle {
  /** Cleanups run in reverse order of registration. */
  addCleanup: (cleanup: Cleanup) => void;
  /** Runs the cleanups and exits with code 1. */
  fail: (error: unknown) => void;
  isExiting: () => boolean;
}

/** Runs a command's `main`, then its cleanups: when it returns, throws, or the process gets a signal. */
export function runMain(
  main: (lifecycle: Lifecycle) => Promise<void>,
  signalExitCode: number = 1,
): void {
  const cleanups: Cleanup[] = [];
  let isExiting = false;

  async function exitProcess(exitCode: number): Promise<void> {
    if (isExiting) {
      return;
    }
    isExiting = true;
    for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
      await cleanup().catch(console.error);
    }
    process.exit(exitCode);
  }

  function handleFailure(error: unknown): void {
    if (!isExiting) {
      console.error(error instanceof SetupError ? error.message : error);
      void exitProcess(1);
    }
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitProcess(signalExitCode));
  }
  main({
    addCleanup: cleanup => cleanups.push(cleanup),
    fail: handleFailure,
    isExiting: () => isExiting,
  }).then(() => exitProcess(0), handleFailure);
}

/** Keeps a command's services running until it gets a signal. */
export function waitForSignal(): Promise<never> {
  return new Promise(() => {});
}
