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
  const pattern = new RegExp(
    query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'),
    'gi',
  );
  const matches: CellRange[] = [];
  let line = emulator.lastLine;
  while (line >= emulator.firstLine && matches.length < MAX_MATCH_COUNT) {
    const logicalLine = new LogicalLine(emulator, line);
    const lineMatches = [...logicalLine.text.matchAll(pattern)]
      .reverse()
      .slice(0, MAX_MATCH_COUNT - matches.length);
    for (const match of lineMatches) {
      matches.push(logicalLine.getRange(match.index, match[0].length));
    }
    line = logicalLine.startLine - 1;
  }
  return matches;
}
