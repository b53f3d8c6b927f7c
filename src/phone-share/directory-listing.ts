import { HubError } from '../api/hub-error';
import type { ListQuery, SortKey } from '../files/file-types';
import type { LocalEntry } from '../services/phone-share';
import { getUniqueName } from './unique-name';

const DEFAULT_PAGE_SIZE = 200;
/** Pads the digits in a name, so that `IMG 9` sorts before `IMG 10`. */
const NUMBER_WIDTH = 16;

/** The fields that order entries. A cursor holds those of its page's last entry. */
type Position = Pick<LocalEntry, 'kind' | 'name' | 'size' | 'modifiedAt'>;
type Rank = [isFile: boolean, value: number, sortName: string, name: string];

interface RankedEntry {
  entry: LocalEntry;
  rank: Rank;
}

export interface ListingPage {
  entries: LocalEntry[];
  nextCursor: string | null;
  totalCount: number;
}

/** Removes the differences that search and sorting ignore: case, accents and normal form. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

// Intl.Collator crosses into Java for each comparison on Android, so names are ranked once.
function getRank(position: Position, sortKey: SortKey): Rank {
  const { kind, name } = position;
  const sortName = foldText(name).replace(/\d+/g, digits =>
    digits.padStart(NUMBER_WIDTH, '0'),
  );
  const value = sortKey === 'name' ? 0 : position[sortKey];
  return [kind !== 'directory', value, sortName, name];
}

/** Directories come first in either direction. */
function compareRanks(left: Rank, right: Rank, descending: boolean): number {
  const index = left.findIndex((value, field) => value !== right[field]);
  if (index < 0) {
    return 0;
  }
  const order = left[index]! < right[index]! ? -1 : 1;
  return descending && index > 0 ? -order : order;
}

/** Returns the index of the first of the sorted `items` that follows `rank`. */
function findIndexAfter(
  items: RankedEntry[],
  rank: Rank,
  descending: boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareRanks(items[middle].rank, rank, descending) > 0) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

function encodeCursor({ kind, name, size, modifiedAt }: Position): string {
  return JSON.stringify({ kind, name, size, modifiedAt });
}

function decodeCursor(cursor: string, sortKey: SortKey): Rank {
  try {
    return getRank(JSON.parse(cursor), sortKey);
  } catch {
    throw new HubError('invalid_request', 'cursor is not from this device');
  }
}

/** A snapshot of one directory, whose entries have unique names. */
export class DirectoryListing {
  private readonly entries = new Map<string, LocalEntry>();
  private lastView?: { key: string; items: RankedEntry[] };

  constructor(entries: LocalEntry[]) {
    for (const entry of entries) {
      const name = getUniqueName(entry.name, used => this.entries.has(used));
      this.entries.set(name, { ...entry, name });
    }
  }

  findEntry(name: string): LocalEntry | undefined {
    return this.entries.get(name);
  }

  getPage(query: ListQuery): ListingPage {
    const { cursor, limit = DEFAULT_PAGE_SIZE } = query;
    const { sortKey = 'name', descending = false } = query;
    const items = this.getView(query);
    const start = cursor
      ? findIndexAfter(items, decodeCursor(cursor, sortKey), descending)
      : 0;
    const end = start + limit;
    const entries = items.slice(start, end).map(({ entry }) => entry);
    return {
      entries,
      nextCursor: end < items.length ? encodeCursor(entries.at(-1)!) : null,
      totalCount: items.length,
    };
  }

  private getView({
    sortKey = 'name',
    descending = false,
    query = '',
    includeHidden = false,
    directoriesOnly = false,
  }: ListQuery): RankedEntry[] {
    const text = foldText(query);
    const key = [
      sortKey,
      descending,
      includeHidden,
      directoriesOnly,
      text,
    ].join();
    if (this.lastView?.key !== key) {
      const items = [...this.entries.values()]
        .filter(
          ({ name, kind }) =>
            (includeHidden || !name.startsWith('.')) &&
            (!directoriesOnly || kind === 'directory') &&
            (text === '' || foldText(name).includes(text)),
        )
        .map(entry => ({ entry, rank: getRank(entry, sortKey) }))
        .sort((left, right) => compareRanks(left.rank, right.rank, descending));
      this.lastView = { key, items };
    }
    return this.lastView.items;
  }
}
