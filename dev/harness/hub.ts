import { randomBytes } from 'node:crypto';

import { startWithCleanup, type CleanupStack } from './cleanup';
import { createThrowawayDatabase } from './database';
import { startMailbox, type Mailbox } from './mailbox';
import { findFreePort, LOOPBACK_ADDRESS, waitForPort } from './network';
import { getPythonExecutable } from './prerequisites';
import { ManagedProcess, runCommand } from './process';

export interface HubOptions {
  databaseUrl: string;
  mailbox: Mailbox;
  port?: number;
  secretKey?: string;
  /** The web origins that may call the hub, such as the preview's. */
  allowedOrigins?: string[];
  /** More of the hub's settings. */
  env?: NodeJS.ProcessEnv;
  onLine?: (line: string) => void;
}

/** A real hub process on loopback. After `stop`, `start` brings it back on the same port. */
export class Hub {
  readonly url: string;
  readonly databaseUrl: string;
  readonly mailbox: Mailbox;
  process!: ManagedProcess;
  private readonly env: NodeJS.ProcessEnv;

  constructor(
    readonly port: number,
    private readonly options: HubOptions,
  ) {
    this.url = `http://${LOOPBACK_ADDRESS}:${port}`;
    this.databaseUrl = options.databaseUrl;
    this.mailbox = options.mailbox;
    this.env = {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      SECRET_KEY: options.secretKey ?? randomBytes(32).toString('hex'),
      REDIS_URL: undefined,
      SMTP_HOST: LOOPBACK_ADDRESS,
      SMTP_PORT: String(options.mailbox.port),
      SMTP_SECURITY: 'none',
      SMTP_USERNAME: undefined,
      SMTP_PASSWORD: undefined,
      ALLOWED_HOSTS: `localhost,${LOOPBACK_ADDRESS}`,
      ALLOWED_ORIGINS: options.allowedOrigins?.join(','),
      LOG_LEVEL: 'warning',
      ...options.env,
    };
  }

  async migrate(): Promise<void> {
    await runCommand(getPythonExecutable('reachdeck-hub'), ['migrate'], {
      env: this.env,
    });
  }

  /** Does nothing if the hub is running. */
  async start(): Promise<void> {
    if (this.process?.isRunning) {
      return;
    }
    this.process = new ManagedProcess(
      getPythonExecutable('reachdeck-hub'),
      ['serve', '--port', String(this.port)],
      { env: this.env, onLine: this.options.onLine },
    );
    await waitForPort(this.port, this.process);
  }

  async stop(signal?: NodeJS.Signals): Promise<void> {
    await this.process?.stop(signal);
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }
}

/** Migrates the database, then starts a hub on it. */
export function startHub(options: HubOptions): Promise<Hub> {
  return startWithCleanup(async cleanup => {
    const hub = new Hub(options.port ?? (await findFreePort()), options);
    cleanup.add(hub);
    await hub.migrate();
    await hub.start();
    return hub;
  });
}

/** Starts a hub with a mailbox and a database of its own, which `cleanup` drops. */
export async function startThrowawayHub(
  cleanup: CleanupStack,
  options: Omit<HubOptions, 'databaseUrl' | 'mailbox'> = {},
): Promise<Hub> {
  const database = cleanup.add(await createThrowawayDatabase());
  const mailbox = cleanup.add(await startMailbox());
  return cleanup.add(
    await startHub({ ...options, databaseUrl: database.url, mailbox }),
  );
}
