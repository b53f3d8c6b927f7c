import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Account } from './account';
import type { CleanupStack } from './cleanup';
import { DesktopClient, type ClientSettings } from './desktop-client';
import {
  startVirtualDisplay,
  type DisplaySize,
  type VirtualDisplay,
} from './display';
import { createTemporaryDirectory } from './temporary-directory';

const SHELL_PROFILE = "PS1='\\w $ '\n";

export interface ComputerOptions {
  name?: string;
  /** The size of its virtual display. Without one, the computer is headless. */
  displaySize?: DisplaySize;
  settings?: ClientSettings;
  /** The address by which it reaches the hub, such as a proxy's. */
  hubUrl?: string;
  /** More environment variables. */
  env?: NodeJS.ProcessEnv;
  /** False leaves it signed in, without `reachdeck serve`. */
  isServing?: boolean;
  /** An installed `reachdeck`. It defaults to the checkout's. */
  executable?: string;
}

/** A desktop client with an empty home directory, and none of the developer's environment. */
export class Computer extends DesktopClient {
  constructor(
    readonly name: string,
    readonly homeDirectory: string,
    configDirectory: string,
    private readonly virtualDisplay?: VirtualDisplay,
    { env, executable }: ComputerOptions = {},
  ) {
    super({
      configDirectory,
      executable,
      cwd: homeDirectory,
      env: {
        PATH: process.env.PATH,
        HOME: homeDirectory,
        SHELL: '/bin/bash',
        LANG: 'C.UTF-8',
        DISPLAY: virtualDisplay?.name,
        DBUS_SESSION_BUS_ADDRESS: 'disabled:',
        // `reachdeck open` then starts no browser.
        BROWSER: 'true',
        ...env,
      },
    });
  }

  get display(): VirtualDisplay {
    if (!this.virtualDisplay) {
      throw new Error(`${this.name} was started without a displaySize`);
    }
    return this.virtualDisplay;
  }

  /** Writes a file under the home directory, and resolves to its absolute path. */
  async writeHomeFile(
    relativePath: string,
    content: string | Uint8Array,
  ): Promise<string> {
    const filePath = path.join(this.homeDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
    return filePath;
  }
}

/** Signs a new computer in to `account`, and resolves once it is online. */
export async function startComputer(
  cleanup: CleanupStack,
  account: Account,
  options: ComputerOptions = {},
): Promise<Computer> {
  const { name = 'Studio', displaySize, isServing = true } = options;
  const directory = await createTemporaryDirectory(cleanup);
  const computer = new Computer(
    name,
    path.join(directory, 'home'),
    path.join(directory, 'config'),
    displaySize && cleanup.add(await startVirtualDisplay(displaySize)),
    options,
  );
  cleanup.add(computer);
  await computer.writeHomeFile('.profile', SHELL_PROFILE);
  await computer.logIn(options.hubUrl ?? account.hubUrl, account, name);
  if (options.settings) {
    await computer.writeSettings(options.settings);
  }
  if (isServing) {
    await computer.startServing();
  }
  return computer;
}
