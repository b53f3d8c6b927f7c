import { Unicode11Addon } from '@xterm/addon-unicode11';
import type { IUnicodeVersionProvider, Terminal } from '@xterm/headless';

/** Enough for any script, and for the tag characters of a regional flag. */
export const MAX_COMBINING_MARK_COUNT = 8;
const SPACE = 0x20;
const DELETE = 0x7f;

/** xterm joins any number of marks to a cell. Here a mark past the limit starts the next cell. */
function limitCombiningMarks(
  provider: IUnicodeVersionProvider,
): IUnicodeVersionProvider {
  const narrowCellProperties = provider.charProperties(SPACE, 0);
  let markCount = 0;
  return {
    version: provider.version,
    wcwidth: codePoint => provider.wcwidth(codePoint),
    charProperties(codePoint, preceding) {
      // This runs for every printed character, so ASCII skips the lookups.
      if (codePoint < DELETE) {
        markCount = 0;
        return narrowCellProperties;
      }
      markCount = provider.wcwidth(codePoint) === 0 ? markCount + 1 : 0;
      if (markCount > MAX_COMBINING_MARK_COUNT) {
        markCount = 0;
        return narrowCellProperties;
      }
      return provider.charProperties(codePoint, preceding);
    },
  };
}

/** Gives `terminal` the character widths of Unicode 11. */
export function loadCharacterWidths({ unicode }: Terminal): void {
  function register(provider: IUnicodeVersionProvider): void {
    unicode.register(limitCombiningMarks(provider));
    unicode.activeVersion = provider.version;
  }
  // The addon exposes its provider only by registering it.
  new Unicode11Addon().activate({ unicode: { register } });
}
