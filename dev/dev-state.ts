import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Account, HubResponseError, type Credentials } from './harness/account';
import { PrerequisiteError } from './harness/prerequisites';

export const STATE_DIRECTORY = path.join(__dirname, '.state');
export const DESKTOP_CONFIG_DIRECTORY = path.join(STATE_DIRECTORY, 'desktop');
const SECRETS_PATH = path.join(STATE_DIRECTORY, 'secrets.json');

export interface DevSecrets extends Credentials {
  secretKey: string;
}

/** Resolves to the dev login and the hub's key, which are generated on the first run. */
export async function loadDevSecrets(): Promise<DevSecrets> {
  if (!existsSync(SECRETS_PATH)) {
    const secrets: DevSecrets = {
      // The suffix lets several clones share one database.
      email: `dev-${randomBytes(2).toString('hex')}@example.com`,
      password: randomBytes(12).toString('base64url'),
      secretKey: randomBytes(32).toString('hex'),
    };
    await mkdir(STATE_DIRECTORY, { recursive: true, mode: 0o700 });
    await writeFile(SECRETS_PATH, JSON.stringify(secrets, null, 2), {
      mode: 0o600,
    });
  }
  return JSON.parse(await readFile(SECRETS_PATH, 'utf8'));
}

/** Signs the dev account up, unless it exists. */
export async function ensureDevAccount(
  hubUrl: string,
  credentials: Credentials,
): Promise<void> {
  try {
    await new Account(hubUrl, credentials).signUp();
  } catch (error) {
    if (!(error instanceof HubResponseError && error.status === 409)) {
      throw error;
    }
  }
}

export function createLoginError(reason: string): PrerequisiteError {
  return new PrerequisiteError(
    `The dev account could not sign in (${reason.trim()}). If its password ` +
      'was changed, put it in dev/.state/secrets.json, or delete dev/.state.',
  );
}
