import { mkdtemp, realpath, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import type { CleanupStack } from './cleanup';

/** Creates a directory that `cleanup` deletes with its contents. */
export async function createTemporaryDirectory(
  cleanup: CleanupStack,
): Promise<string> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'reachdeck-'));
  cleanup.defer(() =>
    rm(directory, { recursive: true, force: true, maxRetries: 3 }),
  );
  return realpath(directory);
}
