import type { TextEdit } from '../utils/text-diff';

/**
 * Finds the Backspace presses that changed no text, which a field reports only as key events.
 *
 * iOS reports a key before its change, and a composing Android keyboard after it. An empty field
 * therefore does not prove that the key deleted nothing.
 */
export class BackspaceDetector {
  /** Deletions minus Backspace events since the last insertion. */
  private unmatchedDeletionCount = 0;

  handleEdit({ text }: TextEdit): void {
    this.unmatchedDeletionCount =
      text === '' ? this.unmatchedDeletionCount + 1 : 0;
  }

  /** Returns whether no edit reports this key. */
  handleKey(isFieldEmpty: boolean): boolean {
    const isUnreported = isFieldEmpty && this.unmatchedDeletionCount <= 0;
    this.unmatchedDeletionCount = isFieldEmpty
      ? 0
      : this.unmatchedDeletionCount - 1;
    return isUnreported;
  }
}
