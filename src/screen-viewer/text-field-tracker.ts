import { diffText, type TextEdit } from '../utils/text-diff';

/**
 * The field starts with padding, so that Backspace always changes it. Short words keep a held
 * Backspace, which deletes by word, from sending a burst. Resets alternate between two paddings:
 * the platform ignores a reset that races with a keystroke, and the next text then shows that.
 */
const PADDINGS = ['_ '.repeat(64), '= '.repeat(64)];
/** The field is refilled when Backspace has shortened it to this length. */
const MIN_TEXT_LENGTH = 16;

export function isPadding(text: string): boolean {
  return PADDINGS.includes(text);
}

/** Turns the changes of a hidden text field into edits at the computer's caret. */
export class TextFieldTracker {
  /** What the field should hold. */
  text = PADDINGS[0];
  private textBeforeReset = '';

  /** `normalize` maps the field's text to what the computer should hold. */
  update(next: string, normalize: (text: string) => string): TextEdit {
    const previous =
      next[0] === this.textBeforeReset[0] ? this.textBeforeReset : this.text;
    this.textBeforeReset = '';
    if (next === '') {
      // A key that clears the whole field must not delete the padding's length on the computer.
      this.reset();
      return { deleteCount: 1, text: '' };
    }
    this.text = next;
    if (next.length <= MIN_TEXT_LENGTH) {
      this.reset();
    }
    return diffText(normalize(previous), normalize(next));
  }

  /** Forgets what was typed. Call it when the computer's caret may have moved, so autocorrect cannot edit there. */
  reset(): void {
    if (!isPadding(this.text)) {
      this.textBeforeReset = this.text;
      this.text = PADDINGS[this.text[0] === PADDINGS[0][0] ? 1 : 0];
    }
  }
}
