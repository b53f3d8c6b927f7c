import { CleanupStack } from './cleanup';
import { PrerequisiteError } from './prerequisites';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Runs a script. When it ends, fails or is interrupted, stops what it started and exits. */
export async function runMain(
  main: (cleanup: CleanupStack) => Promise<void>,
): Promise<never> {
  const cleanup = new CleanupStack();
  // The listeners stay, since npm and tsx each forward the same Ctrl-C again.
  const interruption = new Promise<void>(resolve => {
    STOP_SIGNALS.forEach(signal => process.on(signal, () => resolve()));
  });
  const crash = new Promise<never>((_resolve, reject) => {
    process.on('uncaughtException', reject);
  });

  let exitCode = 0;
  try {
    await Promise.race([main(cleanup), interruption, crash]);
  } catch (error) {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    exitCode = 1;
  }
  await cleanup.stop().catch(console.error);
  process.exit(exitCode);
}
