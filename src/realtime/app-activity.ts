import type { CoreServices } from '../services/core';
import { ObservableValue } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';

/** Android delivers a dialog's result shortly before it reports the foreground. */
const DIALOG_RETURN_TIMEOUT_MS = 2000;

/**
 * Whether the user is in the app. Android reports `background` for any system
 * dialog, so the app's own pickers, share sheets and consent prompts are counted.
 * iOS keeps the app in the foreground behind them, so its `background` is always real.
 */
export class AppActivity {
  readonly isActive: ObservableValue<boolean>;
  readonly dispose: Unsubscribe;

  private openDialogCount = 0;

  constructor(
    private readonly services: Pick<
      CoreServices,
      'deviceInfo' | 'isForeground'
    >,
  ) {
    this.isActive = new ObservableValue(services.isForeground.get());
    this.dispose = services.isForeground.subscribe(() => this.update());
  }

  /** On Android, keeps the app active until the promise of `showDialog` settles. */
  async runSystemDialog<Result>(
    showDialog: () => Promise<Result>,
  ): Promise<Result> {
    this.openDialogCount += 1;
    try {
      return await showDialog();
    } finally {
      this.openDialogCount -= 1;
      if (!this.services.isForeground.get()) {
        setTimeout(() => this.update(), DIALOG_RETURN_TIMEOUT_MS);
      }
    }
  }

  private update(): void {
    const { deviceInfo, isForeground } = this.services;
    const isBehindDialog =
      deviceInfo.platform === 'android' && this.openDialogCount > 0;
    this.isActive.set(isForeground.get() || isBehindDialog);
  }
}
