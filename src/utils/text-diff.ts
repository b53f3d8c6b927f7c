export interface TextEdit {
  /** Backspace presses that precede `text`. */
  deleteCount: number;
  text: string;
}

/**
 * Matches what one Backspace deletes on a computer: a flag, an emoji with its modifiers and joined
 * parts, or one code point. Hermes has no `Intl.Segmenter`.
 */
const DELETION_UNIT =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\uFE0F|\u20E3|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[\u2190-\u2BFF\u{1F000}-\u{1FAFF}])*/gu;

function splitDeletionUnits(text: string): string[] {
  return text.match(DELETION_UNIT) ?? [];
}

/** Returns the edit that turns `previous` into `next`, for a caret at the end of `previous`. */
export function diffText(previous: string, next: string): TextEdit {
  const previousUnits = splitDeletionUnits(previous);
  const nextUnits = splitDeletionUnits(next);
  let commonCount = 0;
  while (
    commonCount < previousUnits.length &&
    previousUnits[commonCount] === nextUnits[commonCount]
  ) {
    commonCount += 1;
  }
  return {
    deleteCount: previousUnits.length - commonCount,
    text: nextUnits.slice(commonCount).join(''),
  };
}
