export const MAX_INSTRUCTION_LENGTH = 4000;
// The rest of an instruction is left for the user's own text.
const MAX_QUOTE_LENGTH = 3000;
const QUOTED_INSTRUCTION = /^(.*?)^(`{3,})\n(.*?)\n\2$(.*)/ms;

/** Counts code points, as the hub does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function isValidInstruction(text: string): boolean {
  const characterCount = countCharacters(text);
  return characterCount > 0 && characterCount <= MAX_INSTRUCTION_LENGTH;
}

function createFence(text: string): string {
  const backtickRuns = text.match(/`+/g) ?? [];
  return '`'.repeat(Math.max(2, ...backtickRuns.map(run => run.length)) + 1);
}

/** Returns `text` as a Markdown code block. Past `maxLength` it keeps the end, where errors are. */
export function quoteText(text: string, maxLength = MAX_QUOTE_LENGTH): string {
  const characters = Array.from(text.trimEnd());
  const quote =
    characters.length > maxLength
      ? `…${characters.slice(characters.length - maxLength + 1).join('')}`
      : characters.join('');
  const fence = createFence(quote);
  return `${fence}\n${quote}\n${fence}`;
}

/** Puts as much of `context` before `instruction` as `MAX_INSTRUCTION_LENGTH` allows. */
export function prependQuote(instruction: string, context: string): string {
  const markupLength = 2 * `${createFence(context)}\n`.length + '\n'.length;
  const maxLength =
    MAX_INSTRUCTION_LENGTH - countCharacters(instruction) - markupLength;
  return maxLength > 0
    ? `${quoteText(context, maxLength)}\n${instruction}`
    : instruction;
}

/** Separates the first block that `quoteText` made from the text around it. */
export function splitQuote(text: string): { quote: string; prose: string } {
  const match = QUOTED_INSTRUCTION.exec(text);
  if (match === null) {
    return { quote: '', prose: text };
  }
  const [, before, , quote, after] = match;
  return { quote, prose: `${before.trim()}\n${after.trim()}`.trim() };
}
