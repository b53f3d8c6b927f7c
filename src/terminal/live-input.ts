import { diffText } from '../utils/text-diff';
import type { TextEdit } from '../utils/text-diff';
import { undoSmartPunctuation } from '../utils/smart-punctuation';

/** Turns the changes of a text field into the keys that the user pressed. */
export class LiveInput {
  private text = '';
  private clearedText = '';

  get isEmpty(): boolean {
    return this.text === '';
  }

  /** Records that the field was asked to clear. */
  clear(): void {
    this.clearedText = this.text || this.clearedText;
    this.text = '';
  }

  handleChange(next: string): TextEdit {
    const previous = this.wasClearIgnored(next) ? this.clearedText : this.text;
    this.clearedText = '';
    this.text = next;
    const edit = diffText(previous, next);
    if (edit.text === '') {
      return edit;
    }
    if (
      previous.endsWith(' ') &&
      edit.deleteCount === 1 &&
      edit.text === '. '
    ) {
      // The keyboard's shortcut for two spaces.
      return { deleteCount: 0, text: ' ' };
    }
    return diffText(undoSmartPunctuation(previous), undoSmartPunctuation(next));
  }

  /** A native field ignores the request to clear if a key reached it first. */
  private wasClearIgnored(next: string): boolean {
    const hasInserted = next.slice(0, -1) === this.clearedText;
    // One remaining character looks the same as one typed into a cleared field.
    const hasDeleted =
      next.length > 1 && next === this.clearedText.slice(0, -1);
    return this.text === '' && (hasInserted || hasDeleted);
  }
}
