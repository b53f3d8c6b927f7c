/** `npm run reachdeck -- ARGUMENTS`: the `reachdeck` command of the computer that `npm run dev` serves. */
import { spawnSync } from 'node:child_process';

import { DESKTOP_CONFIG_DIRECTORY } from './dev-state';
import { getPythonExecutable } from './harness/prerequisites';

const { status } = spawnSync(
  getPythonExecutable('reachdeck'),
  process.argv.slice(2),
  {
    // npm changes to the repository's root, and keeps the caller's directory here.
    cwd: process.env.INIT_CWD,
    env: { ...process.env, REACHDECK_CONFIG_DIR: DESKTOP_CONFIG_DIRECTORY },
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
