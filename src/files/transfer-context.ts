import { HubError } from '../api/hub-error';
import type { HubSocket } from '../realtime/hub-socket';
import type { FileSystem } from '../services/files';

export const RETRY_DELAY_MS = 2000;
/** Failures of the connection, after which the same request may succeed. */
export const RETRIED_CODES = [
  'device_offline',
  'hub_unreachable',
  'rate_limited',
  'transfer_interrupted',
  'unavailable',
];

export interface TransferContext {
  socket: Pick<HubSocket, 'request' | 'emit' | 'openStreamCount'>;
  hubUrl: string;
  token: string;
  fileSystem: FileSystem;
}

export interface TransferControls {
  signal: AbortSignal;
  onProgress(transferredSize: number, totalSize: number): void;
}

/** An HTTP request that ended early. Trying again resumes the transfer. */
export function createInterruptedError(cause: string): HubError {
  return new HubError('transfer_interrupted', cause);
}

/** A terminal or a screen is open, and must not wait behind a transfer's bytes. */
export function isLinkShared({ socket }: TransferContext): boolean {
  return socket.openStreamCount > 0;
}
