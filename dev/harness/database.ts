import { randomBytes } from 'node:crypto';
import os from 'node:os';

import { Client, DatabaseError, defaults, escapeIdentifier } from 'pg';

import { PrerequisiteError } from './prerequisites';

const DEFAULT_DATABASE_URL = 'postgresql://127.0.0.1:5432/reachdeck_dev';
const MISSING_DATABASE_CODE = '3D000';

// The hub's driver defaults to the system user. pg reads USER, which a container may lack.
defaults.user = os.userInfo().username;

export interface Database {
  url: string;
  /** Drops the database. */
  stop(): Promise<void>;
}

/** Resolves to the URL of the development database, which is created if it is missing. */
export async function ensureDevDatabase(): Promise<string> {
  const url = getConfiguredUrl();
  try {
    await runStatement(url, 'SELECT 1');
  } catch (error) {
    if ((error as { code?: string }).code !== MISSING_DATABASE_CODE) {
      throw error;
    }
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await createDatabase(name);
  }
  return url;
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createThrowawayDatabase(): Promise<Database> {
  const name = `reachdeck_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    url: getDatabaseUrl(name),
    stop: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

async function createDatabase(name: string): Promise<void> {
  try {
    await runAdminStatement(`CREATE DATABASE ${escapeIdentifier(name)}`);
  } catch (error) {
    if (error instanceof DatabaseError) {
      throw new PrerequisiteError(
        `The database ${name} could not be created (${error.message}). ` +
          'Give the role CREATEDB, or set DATABASE_URL.',
      );
    }
    throw error;
  }
}

function getConfiguredUrl(): string {
  const url = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:/.test(url) || !URL.canParse(url)) {
    throw new PrerequisiteError(
      `DATABASE_URL must be an address such as ${DEFAULT_DATABASE_URL}.`,
    );
  }
  return url;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(getConfiguredUrl());
  url.pathname = name;
  return url.href;
}

function runAdminStatement(statement: string): Promise<void> {
  return runStatement(getDatabaseUrl('postgres'), statement);
}

async function runStatement(url: string, statement: string): Promise<void> {
  const client = new Client(url);
  try {
    await client.connect();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === MISSING_DATABASE_CODE) {
      throw error;
    }
    throw new PrerequisiteError(
      `PostgreSQL is needed at ${new URL(url).host} (${message || code}). ` +
        'Start it, or set DATABASE_URL.',
    );
  }
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
