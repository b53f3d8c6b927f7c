import type { ErrorBody } from '../api/hub-error';
import { HubError } from '../api/hub-error';
import { selectDevice } from '../devices/device-selectors';
import type { Runtime } from '../store/types';
import { combineSubscriptions } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';
import {
  discardTransfer,
  hasRemotePartialFile,
  runTransfer,
} from './run-transfer';
import { SpeedMeter } from './speed-meter';
import { RETRIED_CODES, RETRY_DELAY_MS } from './transfer-context';
import type { TransferContext } from './transfer-context';
import { transferChanged, transferDeleted } from './transfers-slice';
import type { Transfer } from './transfers-slice';

/** A small file need not wait for a large one, and the link isn't split many ways. */
export const MAX_RUNNING_COUNT = 2;
/** These outlast the 30 s after which the hub lists a lost device as offline. */
const MAX_ATTEMPT_COUNT = 20;
const PROGRESS_INTERVAL_MS = 250;

function toErrorBody(error: unknown): ErrorBody {
  return error instanceof HubError
    ? { code: error.code, message: error.message }
    : { code: 'phone_storage', message: String(error) };
}

/** Runs the store's transfers whenever their device can be reached. */
export class TransferScheduler {
  /** The transfers that are running, being discarded, or waiting to be retried. */
  private readonly tasks = new Map<string, AbortController>();
  private readonly attemptCounts = new Map<string, number>();
  private isStopped = false;

  constructor(
    private readonly runtime: Pick<Runtime, 'store' | 'socket'>,
    private readonly context: TransferContext,
  ) {}

  start(): Unsubscribe {
    const { store, socket } = this.runtime;
    for (const { id, status } of store.getState().transfers) {
      if (status === 'running') {
        this.change({ id, status: 'queued' });
      }
    }
    return combineSubscriptions(
      store.subscribe(() => this.schedule()),
      socket.isConnected.subscribe(isConnected => {
        if (isConnected) {
          // Requests from before a reconnect may be on a dead path, and would stay silent.
          this.abortTasks();
          this.schedule();
        }
      }),
      () => {
        this.isStopped = true;
        this.abortTasks();
      },
    );
  }

  private schedule(): void {
    for (const transfer of this.runtime.store.getState().transfers) {
      const task = this.tasks.get(transfer.id);
      if (transfer.status === 'removed' && task) {
        task.abort();
      } else if (!task && this.canStart(transfer)) {
        void this.runTask(transfer);
      }
    }
  }

  private canStart(transfer: Transfer): boolean {
    const state = this.runtime.store.getState();
    const isReachable =
      this.runtime.socket.isConnected.get() &&
      selectDevice(state, transfer.deviceId)?.online !== false;
    if (transfer.status === 'removed') {
      return isReachable || !hasRemotePartialFile(transfer);
    }
    const running = state.transfers.filter(
      ({ status }) => status === 'running',
    );
    return (
      transfer.status === 'queued' &&
      isReachable &&
      running.length < MAX_RUNNING_COUNT
    );
  }

  private async runTask(transfer: Transfer): Promise<void> {
    const controller = new AbortController();
    this.tasks.set(transfer.id, controller);
    if (transfer.status === 'removed') {
      await this.discard(transfer);
    } else {
      await this.attempt(transfer, controller.signal);
    }
    this.tasks.delete(transfer.id);
    if (!this.isStopped) {
      this.schedule();
    }
  }

  private async attempt(
    transfer: Transfer,
    signal: AbortSignal,
  ): Promise<void> {
    const { id } = transfer;
    const meter = new SpeedMeter();
    let progress = {
      transferredSize: transfer.transferredSize,
      size: transfer.size,
    };
    let shownAt = 0;
    const onProgress = (transferredSize: number, size: number): void => {
      if (transferredSize > progress.transferredSize) {
        this.attemptCounts.delete(id);
      }
      progress = { transferredSize, size };
      const now = Date.now();
      if (now - shownAt >= PROGRESS_INTERVAL_MS) {
        shownAt = now;
        this.change({
          id,
          ...progress,
          bytesPerSecond: meter.addSample(transferredSize, now),
        });
      }
    };

    this.change({
      id,
      status: 'running',
      bytesPerSecond: null,
      error: undefined,
    });
    try {
      const finalName = await runTransfer(this.context, transfer, {
        signal,
        onProgress,
      });
      this.change({ id, ...progress, status: 'done', finalName });
    } catch (thrown) {
      const error = toErrorBody(thrown);
      if (this.shouldRetry(id, error)) {
        this.change({ id, ...progress, status: 'queued' });
        await this.waitForRetry(signal);
      } else {
        this.change({ id, ...progress, status: 'failed', error });
      }
    }
  }

  private async discard(transfer: Transfer): Promise<void> {
    try {
      await discardTransfer(this.context, transfer);
    } catch (error) {
      if (this.shouldRetry(transfer.id, toErrorBody(error))) {
        return this.waitForRetry();
      }
    }
    this.attemptCounts.delete(transfer.id);
    this.runtime.store.dispatch(transferDeleted(transfer.id));
  }

  private shouldRetry(id: string, error: ErrorBody): boolean {
    const attemptCount = (this.attemptCounts.get(id) ?? 0) + 1;
    if (
      RETRIED_CODES.includes(error.code) &&
      attemptCount < MAX_ATTEMPT_COUNT
    ) {
      this.attemptCounts.set(id, attemptCount);
      return true;
    }
    this.attemptCounts.delete(id);
    return false;
  }

  private async waitForRetry(signal?: AbortSignal): Promise<void> {
    if (!signal?.aborted && !this.isStopped) {
      await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }

  private change(change: Parameters<typeof transferChanged>[0]): void {
    if (!this.isStopped) {
      this.runtime.store.dispatch(transferChanged(change));
    }
  }

  private abortTasks(): void {
    this.tasks.forEach(task => task.abort());
  }
}
