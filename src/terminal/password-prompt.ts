import type { TerminalEmulator } from './emulator';
import { LogicalLine } from './logical-line';

const PASSWORD_PROMPT =
  /\b(?:password|passphrase|passcode|pin|verification code)\b[^$#%>]*[:?]\s*[*•]*$/i;
const MAX_PROMPT_ROW_COUNT = 3;

/**
 * Recognizes a password prompt by its text. The host reports the ones that it can see in the pty's
 * flags, which excludes those inside ssh and tmux, and all of them on Windows.
 */
export function isAtPasswordPrompt(emulator: TerminalEmulator): boolean {
  const { line } = emulator.cursor;
  return PASSWORD_PROMPT.test(
    new LogicalLine(emulator, line, MAX_PROMPT_ROW_COUNT).text,
  );
}
