import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Computer } from '../../dev/harness/computer';
import { test as base } from './support';
import { TerminalPage } from './terminal-page';

export const test = base.extend<{ terminal: TerminalPage }>({
  computer: async ({ startComputer }, use) => use(await startComputer()),
  terminal: async ({ computer, phone }, use) =>
    use(await TerminalPage.open(phone, computer.name)),
});

/** Resolves to '' for a missing file. */
export function readHomeFile(
  computer: Computer,
  name: string,
): Promise<string> {
  return readFile(path.join(computer.homeDirectory, name), 'utf8').catch(
    () => '',
  );
}
