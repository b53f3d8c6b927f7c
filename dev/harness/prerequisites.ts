import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import which from 'which';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Something that the developer has to install or start. It is reported as one line. */
export class PrerequisiteError extends Error {}

/** Returns the path of the first of `names` that is on PATH. */
export function findExecutable(...names: string[]): string | undefined {
  return names
    .map(name => which.sync(name, { nothrow: true }))
    .find(location => location !== null);
}

export function requireExecutable(...names: string[]): string {
  const location = findExecutable(...names);
  if (!location) {
    throw new PrerequisiteError(`${names[0]} is needed, and isn't on PATH.`);
  }
  return location;
}

let pythonEnvironmentPath: string | undefined;

function findPythonEnvironment(): string {
  const cwd = path.join(REPOSITORY_DIRECTORY, 'server');
  const { stdout } = spawnSync(
    requireExecutable('poetry'),
    ['env', 'info', '--path'],
    { cwd, encoding: 'utf8' },
  );
  return path.resolve(cwd, stdout.trim());
}

/** Returns a program of the Poetry environment, such as `reachdeck` or `python`. */
export function getPythonExecutable(name: string): string {
  pythonEnvironmentPath ??= findPythonEnvironment();
  const location = path.join(
    pythonEnvironmentPath,
    process.platform === 'win32' ? `Scripts/${name}.exe` : `bin/${name}`,
  );
  if (!existsSync(location)) {
    throw new PrerequisiteError(
      'The Python packages are missing. Run `poetry -C server install`.',
    );
  }
  return location;
}

export function findChromium(): string | undefined {
  return findExecutable('chromium', 'chromium-browser', 'google-chrome');
}
