import type { StorageService } from '../services/core';
import type { AppStore, RootState, StateKey } from './types';

/** Limits writes while a slice changes many times a second. */
const SAVE_DELAY_MS = 500;

/** Increase it when a saved slice changes shape, and convert the older format in `parseSlice`. */
const FORMAT_VERSION = 1;

function getStorageKey(key: StateKey): string {
  return `state.${key}`;
}

function parseSlice(text: string): unknown {
  const { version, value } = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Expected format ${FORMAT_VERSION}, but found ${version}`);
  }
  return value;
}

/** Reads the slices `keys`. A missing or unreadable slice starts from its initial state. */
export async function loadState(
  storage: StorageService,
  keys: StateKey[],
): Promise<{ savedState: Partial<RootState>; unreadableKeys: StateKey[] }> {
  const entries: [StateKey, unknown][] = [];
  const unreadableKeys: StateKey[] = [];
  await Promise.all(
    keys.map(async key => {
      try {
        const text = await storage.getItem(getStorageKey(key));
        if (text !== null) {
          entries.push([key, parseSlice(text)]);
        }
      } catch {
        unreadableKeys.push(key);
      }
    }),
  );
  return { savedState: Object.fromEntries(entries), unreadableKeys };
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
        .setItem(
          getStorageKey(key),
          JSON.stringify({ version: FORMAT_VERSION, value: state[key] }),
        )
        .catch(() => {
          // The next save tries this slice again.
          delete this.savedState[key];
        });
    }
  }
}
