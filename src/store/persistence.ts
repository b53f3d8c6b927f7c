import type { StorageService } from '../services/core';
import type { AppStore, RootState, StateKey } from './types';

/** Limits writes while a slice changes many times a second. */
const SAVE_DELAY_MS = 500;

function getStorageKey(key: StateKey): string {
  return `state.${key}`;
}

/** Reads the slices `keys`. A missing or unreadable slice starts from its initial state. */
export async function loadState(
  storage: StorageService,
  keys: StateKey[],
): Promise<Partial<RootState>> {
  const results = await Promise.allSettled(
    keys.map(async key => [
      key,
      JSON.parse((await storage.getItem(getStorageKey(key))) ?? 'null'),
    ]),
  );
  return Object.fromEntries(
    results.flatMap(result =>
      result.status === 'fulfilled' && result.value[1] !== null
        ? [result.value]
        : [],
    ),
  );
}

/** Writes each of the slices `keys` to storage when it has changed. */
export class StateWriter {
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: AppStore,
    private readonly storage: StorageService,
    private readonly keys: StateKey[],
    private readonly savedState: Partial<Record<StateKey, unknown>>,
  ) {}

  scheduleSave(): void {
    this.timer ??= setTimeout(() => this.save(), SAVE_DELAY_MS);
  }

  save(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const state = this.store.getState();
    for (const key of this.keys.filter(
      item => state[item] !== this.savedState[item],
    )) {
      this.savedState[key] = state[key];
      this.storage
        .setItem(getStorageKey(key), JSON.stringify(state[key]))
        .catch(() => {
          // The next save tries this slice again.
          delete this.savedState[key];
        });
    }
  }
}
