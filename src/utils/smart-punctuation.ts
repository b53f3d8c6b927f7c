/** What the iOS keyboard's Smart Punctuation substitutes. React Native cannot turn it off. */
const SMART_PUNCTUATION: [RegExp, string][] = [
  [/[‘’‚]/g, "'"],
  [/[“”„]/g, '"'],
  [/—/g, '--'],
  [/–/g, '-'],
  [/…/g, '...'],
  [/\u00a0/g, ' '],
];

export function undoSmartPunctuation(text: string): string {
  return SMART_PUNCTUATION.reduce(
    (result, [pattern, typed]) => result.replace(pattern, typed),
    text,
  );
}
