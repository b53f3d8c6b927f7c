import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Credentials } from './account';
import { CleanupStack } from './cleanup';
import { getPythonExecutable } from './prerequisites';
import {
  ManagedProcess,
  runCommand,
  type ProcessOptions,
  type ProcessResult,
} from './process';

/** The tables of settings.toml, such as `{capabilities: {terminal: false}}`. */
export type ClientSettings = Record<
  string,
  Record<string, string | number | boolean>
>;

export interface DesktopClientOptions {
  configDirectory: string;
  env: NodeJS.ProcessEnv;
  cwd?: string;
  /** An installed `reachdeck`. It defaults to the checkout's. */
  executable?: string;
  onServeLine?: (line: string) => void;
}

/** The real `reachdeck` command, with a config directory of its own. */
export class DesktopClient {
  readonly configDirectory: string;
  readonly env: NodeJS.ProcessEnv;
  /** The hub's id for this computer, once it has signed in. */
  id!: string;
  /** The latest `reachdeck serve`. */
  serveProcess!: ManagedProcess;
  private readonly executable: string;
  private readonly commands = new CleanupStack();

  constructor(private readonly options: DesktopClientOptions) {
    this.configDirectory = options.configDirectory;
    this.executable = options.executable ?? getPythonExecutable('reachdeck');
    this.env = { ...options.env, REACHDECK_CONFIG_DIR: this.configDirectory };
  }

  /** Starts `reachdeck ARGS` in the background. `options.env` adds variables. */
  startCli(args: string[], options: ProcessOptions = {}): ManagedProcess {
    return this.commands.add(
      new ManagedProcess(this.executable, args, {
        cwd: this.options.cwd,
        ...options,
        env: { ...this.env, ...options.env },
      }),
    );
  }

  /** Runs `reachdeck ARGS` to its end, whether or not it succeeds. */
  runCli(args: string[], options?: ProcessOptions): Promise<ProcessResult> {
    return this.startCli(args, { input: '', ...options }).result;
  }

  async logIn(
    hubUrl: string,
    { email, password }: Credentials,
    name?: string,
  ): Promise<void> {
    await runCommand(
      this.executable,
      [
        ...['login', '--hub', hubUrl, '--email', email, '--password-stdin'],
        ...(name ? ['--name', name] : []),
      ],
      { env: this.env, input: password },
    );
    const accountPath = path.join(this.configDirectory, 'account.json');
    this.id = JSON.parse(await readFile(accountPath, 'utf8')).device_id;
  }

  /** Replaces the settings file. A running `serve` applies it within 10 seconds. */
  async writeSettings(settings: ClientSettings): Promise<void> {
    const lines = Object.entries(settings).flatMap(([table, values]) => [
      `[${table}]`,
      ...Object.entries(values).map(
        ([key, value]) => `${key} = ${JSON.stringify(value)}`,
      ),
    ]);
    await writeFile(
      path.join(this.configDirectory, 'settings.toml'),
      `${lines.join('\n')}\n`,
    );
  }

  /** Resolves once the hub lists this computer as online. */
  async startServing(): Promise<void> {
    this.serveProcess = this.startCli(['serve'], {
      onLine: this.options.onServeLine,
    });
    await this.serveProcess.waitForOutput(/Online as/);
  }

  /** SIGKILL simulates a crash. */
  stopServing(signal?: NodeJS.Signals): Promise<void> {
    return this.serveProcess.stop(signal);
  }

  stop(): Promise<void> {
    return this.commands.stop();
  }
}
