export const MAX_PASTE_LENGTH = 1_000_000;

/** Control characters other than tab and line ends. ESC could end a bracketed paste early. */
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]/g;
const LINE_END = /\r\n|\r|\n/g;

export function encodePaste(text: string, isBracketed: boolean): string {
  const data = text.replace(CONTROL_CHARACTERS, '').replace(LINE_END, '\r');
  return isBracketed ? `\x1b[200~${data}\x1b[201~` : data;
}

export function countLines(text: string): number {
  return text.replace(/(?:\r\n|\r|\n)$/, '').split(LINE_END).length;
}

/** Without bracketed paste, a program takes each line end as Return and may run the line. */
export function needsPasteConfirmation(
  text: string,
  isBracketed: boolean,
): boolean {
  return !isBracketed && /[\r\n]/.test(text);
}
