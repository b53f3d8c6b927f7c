const MAX_TITLE_LENGTH = 500;

/** NUL and lone surrogates, which the hub refuses. */
const INVALID_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Bounds a title that a page, a shell or a file supplied. */
export function cleanTitle(title: string): string {
  return title
    .slice(0, MAX_TITLE_LENGTH)
    .replace(INVALID_CHARACTERS, '')
    .trim();
}
