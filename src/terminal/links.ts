import type { TerminalEmulator } from './emulator';
import { containsPosition } from './grid';
import type { CellPosition, CellRange } from './grid';
import { LogicalLine } from './logical-line';

export interface TextLink {
  kind: 'url' | 'path';
  target: string;
  index: number;
}

export interface TerminalLink extends TextLink {
  range: CellRange;
}

/** Bounds the work per row when a line is megabytes long. */
const MAX_LINK_ROW_COUNT = 12;
const MAX_TOKEN_LENGTH = 2048;
const TOKEN = /[^\s"'`<>|\u2500-\u259f]+/g;
const SEPARATOR = /[/\\]/;
const URL_IN_TOKEN = /https?:\/\/[^/].*/i;
const PATH_PREFIX = /^(?:[([{]|[\w-]+=)*/;
const PATH_CHARACTERS =
  /^(?:[A-Za-z]:\\)?[\w\u00c0-\u1fff\u3040-\ud7af.~/\\@+%#-]+/;
const ROOTED_PATH = /^(?:(?:~|\.{1,2})?\/|[A-Za-z]:\\)[^/\\]/;
/** A relative path needs an extension, or `and/or` and `1/2` would be links. */
const RELATIVE_FILE_PATH = /^[^/].*\/[^/]*\.[A-Za-z]\w*$/;
const BRACKET_PAIRS = ['()', '[]', '{}'];

function countOccurrences(text: string, character: string): number {
  return text.split(character).length - 1;
}

/** Removes the sentence's punctuation, and closing brackets that the link did not open. */
function trimTrailingPunctuation(text: string): string {
  const last = text.slice(-1);
  const pair = BRACKET_PAIRS.find(brackets => brackets[1] === last);
  const isPunctuation = pair
    ? countOccurrences(text, pair[1]) > countOccurrences(text, pair[0])
    : /[.,;:!?]/.test(last);
  return isPunctuation ? trimTrailingPunctuation(text.slice(0, -1)) : text;
}

function parseToken(token: string, index: number): TextLink | null {
  const url = URL_IN_TOKEN.exec(token);
  if (url) {
    const target = trimTrailingPunctuation(url[0]);
    return { kind: 'url', target, index: index + url.index };
  }
  const prefixLength = PATH_PREFIX.exec(token)?.[0].length ?? 0;
  const target = trimTrailingPunctuation(
    PATH_CHARACTERS.exec(token.slice(prefixLength))?.[0] ?? '',
  );
  return ROOTED_PATH.test(target) || RELATIVE_FILE_PATH.test(target)
    ? { kind: 'path', target, index: index + prefixLength }
    : null;
}

export function findTextLinks(text: string): TextLink[] {
  if (!SEPARATOR.test(text)) {
    return [];
  }
  return [...text.matchAll(TOKEN)]
    .filter(
      ([token]) => token.length <= MAX_TOKEN_LENGTH && SEPARATOR.test(token),
    )
    .flatMap(match => parseToken(match[0], match.index) ?? []);
}

/** Reads as much of the logical line around `line` as a link can span. */
export function readLinkLine(
  emulator: TerminalEmulator,
  line: number,
): LogicalLine {
  return new LogicalLine(emulator, line, MAX_LINK_ROW_COUNT);
}

export function findLinks(logicalLine: LogicalLine): TerminalLink[] {
  return findTextLinks(logicalLine.text).map(link => ({
    ...link,
    range: logicalLine.getRange(link.index, link.target.length),
  }));
}

export function findLinkAt(
  emulator: TerminalEmulator,
  position: CellPosition,
): TerminalLink | undefined {
  return findLinks(readLinkLine(emulator, position.line)).find(link =>
    containsPosition(link.range, position),
  );
}
