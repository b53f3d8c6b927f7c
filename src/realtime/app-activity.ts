import { ObservableValue } from '../utils/emitter';
import type { ReadonlyValue, Unsubscribe } from '../utils/emitter';

/** Android delivers a dialog's result shortly before it reports the foreground. */
const DIALOG_RETURN_TIMEOUT_MS = 2000;

/**
 * Whether the user is in the app. Android reports `background` for any system
 * dialog, so the app's own pickers, share sheets and consent prompts are counted.
 */
export class AppActivity {
  readonly isActive: ObservableValue<boolean>;
  readonly dispose: Unsubscribe;

  private openDialogCount = 0;

  constructor(private readonly isForeground: ReadonlyValue<boolean>) {
    this.isActive = new ObservableValue(isForeground.get());
    this.dispose = isForeground.subscribe(() => this.update());
  }

  /** Keeps the app active until the promise of `showDialog` settles. */
  async runSystemDialog<Result>(
    showDialog: () => Promise<Result>,
  ): Promise<Result> {
    this.openDialogCount += 1;
    try {
      return await showDialog();
    } finally {
      this.openDialogCount -= 1;
      if (!this.isForeground.get()) {
        setTimeout(() => this.update(), DIALOG_RETURN_TIMEOUT_MS);
      }
    }
  }

  private update(): void {
    this.isActive.set(this.isForeground.get() || this.openDialogCount > 0);
  }
}
