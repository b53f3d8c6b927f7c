import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Computer } from '../../../dev/harness/computer';

/** Resolves to '' for a missing file. */
export function readHomeFile(
  computer: Computer,
  name: string,
): Promise<string> {
  return readFile(path.join(computer.homeDirectory, name), 'utf8').catch(
    () => '',
  );
}
