import { randomBytes } from 'node:crypto';

import type {
  Device,
  DevicePage,
  SignInResult,
} from '../../src/api/generated/schema';
import { waitUntil } from './wait';

export interface Credentials {
  email: string;
  password: string;
}

export class HubResponseError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** An account on a hub, with a session of its own that is not a device. */
export class Account implements Credentials {
  readonly email: string;
  readonly password: string;
  token?: string;

  constructor(
    readonly hubUrl: string,
    credentials: Credentials,
  ) {
    this.email = credentials.email;
    this.password = credentials.password;
  }

  /** Calls a REST route, and rejects unless it succeeds. */
  async request<Result = void>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Result> {
    const response = await fetch(this.hubUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        // A kept-alive connection could be reused just as a restarting hub closes it.
        Connection: 'close',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new HubResponseError(response.status, `${method} ${path}: ${text}`);
    }
    return text ? JSON.parse(text) : (undefined as Result);
  }

  async signUp(): Promise<void> {
    this.token = await this.requestToken('/auth/signup');
  }

  /** Resolves to the token of a new session, for a device that the caller registers. */
  createToken(): Promise<string> {
    return this.requestToken('/auth/login');
  }

  async listDevices(): Promise<Device[]> {
    return (await this.request<DevicePage>('GET', '/devices')).items;
  }

  waitForDevice(predicate: (device: Device) => boolean): Promise<Device> {
    return waitUntil(`a device for which ${predicate}`, async () =>
      (await this.listDevices()).find(predicate),
    );
  }

  private async requestToken(path: string): Promise<string> {
    const body = { email: this.email, password: this.password };
    return (await this.request<SignInResult>('POST', path, body)).token;
  }
}

export function generateCredentials(): Credentials {
  return {
    email: `user-${randomBytes(4).toString('hex')}@example.com`,
    password: randomBytes(12).toString('base64url'),
  };
}

export async function createAccount(hubUrl: string): Promise<Account> {
  const account = new Account(hubUrl, generateCredentials());
  await account.signUp();
  return account;
}
