// Controls (except newline and tab), format and bidirectional characters,
// separators other than the space, and characters that are drawn as nothing.
const HIDDEN_CHARACTER =
  /([^\P{Cc}\n\t]|[^\P{Z} ]|[\p{Cf}\p{Default_Ignorable_Code_Point}])/u;
const ESCAPE_SEQUENCE =
  // eslint-disable-next-line no-control-regex
  /\x1b(?:\[[0-?]*[ -/]*[@-~]|\][^\x07\x1b]*(?:\x07|\x1b\\))/g;
const ROW_LENGTH = 36;
const TAB_WIDTH = 8;

export interface TextSegment {
  text: string;
  /** `text` is the code point of a hidden character, such as "U+202E". */
  isCodePoint: boolean;
}

/** Splits `text` so that every character that would be invisible can be shown. */
export function splitHiddenCharacters(text: string): TextSegment[] {
  return text
    .split(HIDDEN_CHARACTER)
    .map((part, index) =>
      index % 2 === 0
        ? { text: part, isCodePoint: false }
        : { text: formatCodePoint(part), isCodePoint: true },
    )
    .filter(segment => segment.text !== '');
}

function formatCodePoint(character: string): string {
  const hex = character.codePointAt(0)!.toString(16).toUpperCase();
  return `U+${hex.padStart(4, '0')}`;
}

/** Returns output as a terminal would leave it: no colours, and progress bars at their last state. */
export function getOutputLines(output: string): string[] {
  const text = output.replace(ESCAPE_SEQUENCE, '').trimEnd();
  return text === ''
    ? []
    : text
        .split('\n')
        .map(line => line.split('\r').filter(Boolean).pop() ?? '');
}

export function splitLines(text: string): string[] {
  return text.replace(/\n$/, '').split('\n');
}

/** Returns how many rows of code `text` wraps to on a small phone. */
export function estimateRowCount(text: string): number {
  return splitLines(text.replace(/\t/g, ' '.repeat(TAB_WIDTH))).reduce(
    (count, line) => count + Math.max(Math.ceil(line.length / ROW_LENGTH), 1),
    0,
  );
}
