export const MAX_INSTRUCTION_LENGTH = 4000;
// Leaves room for the user's own question.
const MAX_QUOTE_LENGTH = 3000;

/** Counts code points, as the hub does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function isValidInstruction(text: string): boolean {
  const characterCount = countCharacters(text);
  return characterCount > 0 && characterCount <= MAX_INSTRUCTION_LENGTH;
}

/** Returns `text` as a Markdown code block. A long text keeps its end, where errors are. */
export function quoteText(text: string): string {
  const characters = Array.from(text.trimEnd());
  const ellipsis = characters.length > MAX_QUOTE_LENGTH ? '…' : '';
  const quote = ellipsis + characters.slice(-MAX_QUOTE_LENGTH).join('');
  const backtickRuns = quote.match(/`+/g) ?? [];
  const fence = '`'.repeat(
    Math.max(2, ...backtickRuns.map(run => run.length)) + 1,
  );
  return `${fence}\n${quote}\n${fence}`;
}
