import os from 'node:os';
import path from 'node:path';

import {
  createLoginError,
  DESKTOP_CONFIG_DIRECTORY,
  STATE_DIRECTORY,
} from './dev-state';
import type { Credentials } from './harness/account';
import type { CleanupStack } from './harness/cleanup';
import { DesktopClient } from './harness/desktop-client';
import {
  DEFAULT_DISPLAY_SIZE,
  openSampleWindows,
  startVirtualDisplay,
} from './harness/display';
import { findExecutable } from './harness/prerequisites';
import type { ScriptedModel } from './scripted-model/server';

interface DevComputerOptions {
  hubUrl: string;
  credentials: Credentials;
  model: ScriptedModel;
  onLine: (line: string) => void;
}

/** Serves this computer, and resolves to a description of the screen that it serves. */
export async function startDevComputer(
  cleanup: CleanupStack,
  { hubUrl, credentials, model, onLine }: DevComputerOptions,
): Promise<string> {
  const env = getUserEnvironment();
  const cwd = os.homedir();
  let screenDescription = "this computer's own screen";
  if (process.platform === 'linux' && !env.DISPLAY && !env.WAYLAND_DISPLAY) {
    if (findExecutable('Xvfb')) {
      // The display holds a shell, which this computer's other users must not reach.
      env.XAUTHORITY = path.join(STATE_DIRECTORY, 'Xauthority');
      const display = cleanup.add(
        await startVirtualDisplay(DEFAULT_DISPLAY_SIZE, env.XAUTHORITY),
      );
      openSampleWindows(display, { env, cwd });
      env.DISPLAY = display.name;
      screenDescription = `the virtual display ${display.name}`;
    } else {
      screenDescription = 'no screen (install Xvfb to get a virtual one)';
    }
  }

  const client = cleanup.add(
    new DesktopClient({
      configDirectory: DESKTOP_CONFIG_DIRECTORY,
      env,
      cwd,
      onServeLine: onLine,
    }),
  );
  await client.logIn(hubUrl, credentials).catch((error: Error) => {
    throw createLoginError(error.message.trim().split('\n').at(-1) ?? '');
  });
  await client.writeSettings({ agent: { url: model.url, model: model.name } });
  await client.startServing();
  return screenDescription;
}

/** Leaves out the variables that `npm run` adds, which would reach the served shells. */
function getUserEnvironment(): NodeJS.ProcessEnv {
  return Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !name.startsWith('npm_')),
  );
}
