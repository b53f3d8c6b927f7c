import { HubError } from '../api/hub-error';
import { decodeUtf8 } from '../utils/bytes';
import type { FileSource } from './file-source';

/** Hermes receives and decodes a part of this size within a frame or two. */
export const TEXT_PART_SIZE = 64 * 1024;
/** A longer line is split into rows, because a row is laid out as a whole. */
export const MAX_ROW_LENGTH = 1000;

const LINE_FEED = 0x0a;
const ROW_PATTERN = new RegExp(`[^]{1,${MAX_ROW_LENGTH}}`, 'gu');

export interface TextRow {
  /** Null for a row that continues the line above. */
  lineNumber: number | null;
  text: string;
}

export interface TextPosition {
  offset: number;
  /** The number of the line that holds `offset`. */
  lineNumber: number;
  isLineStart: boolean;
}

export interface TextPart {
  items: TextRow[];
  /** Null at the end of the file. */
  nextCursor: TextPosition | null;
}

const TEXT_START: TextPosition = {
  offset: 0,
  lineNumber: 1,
  isLineStart: true,
};

/** Returns where to cut `bytes`: after the last whole line, or else before the last character. */
function findCutIndex(bytes: Uint8Array): number {
  const lineEnd = bytes.lastIndexOf(LINE_FEED) + 1;
  if (lineEnd > 0) {
    return lineEnd;
  }
  let index = bytes.length - 1;
  const isContinuationByte = (): boolean =>
    bytes[index] >= 0x80 && bytes[index] < 0xc0;
  while (index > bytes.length - 4 && isContinuationByte()) {
    index -= 1;
  }
  return index;
}

/** Turns the bytes of one read of `TEXT_PART_SIZE` at `position` into rows. */
function parseTextPart(bytes: Uint8Array, position: TextPosition): TextPart {
  const isLast = bytes.length < TEXT_PART_SIZE;
  const size = isLast ? bytes.length : findCutIndex(bytes);
  const lines = decodeUtf8(bytes.subarray(0, size))
    .replace(/^\ufeff/, '')
    .split(/\r?\n/);
  const lineFeedCount = lines.length - 1;
  const endsAtLineStart = lines[lineFeedCount] === '';
  if (endsAtLineStart) {
    lines.pop();
  }

  const rows = lines.flatMap((line, lineIndex) =>
    (line.match(ROW_PATTERN) ?? ['']).map((text, rowIndex) => ({
      lineNumber:
        rowIndex === 0 && (lineIndex > 0 || position.isLineStart)
          ? position.lineNumber + lineIndex
          : null,
      text,
    })),
  );
  const nextPosition = {
    offset: position.offset + size,
    lineNumber: position.lineNumber + lineFeedCount,
    isLineStart: endsAtLineStart,
  };
  return { items: rows, nextCursor: isLast ? null : nextPosition };
}

/** Reads the part at `position`, or the first. Rejects with `not_text` for a binary file. */
export async function readTextPart(
  source: Pick<FileSource, 'read'>,
  path: string,
  position: TextPosition | null,
): Promise<TextPart> {
  const start = position ?? TEXT_START;
  const bytes = await source.read(path, start.offset, TEXT_PART_SIZE);
  if (position === null && bytes.includes(0)) {
    throw new HubError('not_text', `${path} holds a NUL byte`);
  }
  return parseTextPart(bytes, start);
}
