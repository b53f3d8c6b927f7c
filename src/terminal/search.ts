import type { TerminalEmulator } from './emulator';
import type { CellRange } from './grid';
import { LogicalLine } from './logical-line';

export const MAX_MATCH_COUNT = 500;

/** Returns the occurrences of `query`, newest first, ignoring case and across wrapped rows. */
export function findMatches(
  emulator: TerminalEmulator,
  query: string,
): CellRange[] {
  if (query === '') {
    return [];
  }
  const foldedQuery = foldCase(query);
  const matches: CellRange[] = [];
  let line = emulator.lastLine;
  while (line >= emulator.firstLine && matches.length < MAX_MATCH_COUNT) {
    const logicalLine = new LogicalLine(emulator, line);
    const text = foldCase(logicalLine.text);
    let index = text.lastIndexOf(foldedQuery);
    while (index !== -1 && matches.length < MAX_MATCH_COUNT) {
      matches.push(logicalLine.getRange(index, query.length));
      index =
        index < query.length
          ? -1
          : text.lastIndexOf(foldedQuery, index - query.length);
    }
    line = logicalLine.startLine - 1;
  }
  return matches;
}

/** Keeps the length of `text`, which only the lower case of İ would change. */
function foldCase(text: string): string {
  return text.replace(/İ/g, 'i').toLowerCase();
}
