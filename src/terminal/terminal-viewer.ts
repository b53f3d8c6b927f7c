import type { Schemas } from '../api/types';
import type { HubSocket } from '../realtime/hub-socket';
import { encodeUtf8 } from '../utils/bytes';
import { Emitter, ObservableValue } from '../utils/emitter';
import { EchoPredictor } from './echo-predictor';
import type { Prediction } from './echo-predictor';
import { EchoTimer } from './echo-timer';
import { TerminalEmulator } from './emulator';
import type { OutputChunk } from './emulator';
import { clampGridSize, isSameSize } from './grid';
import type { GridSize } from './grid';
import { encodeCharacter, encodeKey, NO_MODIFIERS } from './keys';
import type { KeyName } from './keys';
import { encodeClick, encodeScroll } from './mouse';
import type { ScreenCell } from './mouse';
import { isAtPasswordPrompt } from './password-prompt';
import { encodePaste } from './paste';
import { TerminalChannel } from './terminal-channel';
import type { TerminalAddress } from './terminal-channel';

export type TerminalNotice =
  { kind: 'bell' | 'inputDropped' } | { kind: 'clipboardWrite'; text: string };

export interface TerminalViewerOptions {
  socket: HubSocket;
  address: TerminalAddress;
  size: GridSize;
  /** Shown in place of output that the computer had to discard. */
  gapLabel: string;
}

/** One terminal as this device sees it: the emulator, its channel and predictive echo. */
export class TerminalViewer {
  readonly emulator: TerminalEmulator;
  readonly channel: TerminalChannel;
  readonly session = new ObservableValue<Schemas['TerminalSession'] | null>(
    null,
  );
  readonly isReadingSecret = new ObservableValue(false);
  /** The unsent line of compose mode. It outlives a switch of tabs. */
  readonly draft = new ObservableValue('');
  /** Fires whenever there may be something new to draw. */
  readonly changes = new Emitter();
  /** Fires when the user sends input. */
  readonly inputs = new Emitter();
  readonly notices = new Emitter<TerminalNotice>();

  private readonly predictor: EchoPredictor;
  private readonly echoTimer = new EchoTimer();
  private size: GridSize;
  private hostReadsSecret = false;

  constructor({ socket, address, size, gapLabel }: TerminalViewerOptions) {
    this.size = clampGridSize(size);
    this.emulator = new TerminalEmulator(this.size, {
      onReply: data => this.channel.sendReply(encodeUtf8(data)),
      onBell: () => this.notices.emit({ kind: 'bell' }),
      onClipboardWrite: text =>
        this.notices.emit({ kind: 'clipboardWrite', text }),
    });
    this.predictor = new EchoPredictor(this.emulator);
    this.channel = new TerminalChannel(socket, address, this.size, {
      onOutput: (chunk, inputOffset, acknowledge) =>
        this.writeOutput(chunk, inputOffset, acknowledge),
      onGap: modes =>
        this.emulator.writeGap(gapLabel, modes, () => this.publishChange()),
      onStatus: ({ session, isReadingSecret }) => {
        this.session.set(session);
        this.hostReadsSecret = isReadingSecret;
        this.publishChange();
      },
      // Queued behind the output that arrived before it, which may hold the echo.
      onInputAcknowledged: offset =>
        this.emulator.write({ data: '' }, () => {
          this.predictor.handleEchoTimeout(offset);
          this.echoTimer.handleEchoTimeout(offset);
          this.publishChange();
        }),
      onInputDropped: () => this.notices.emit({ kind: 'inputDropped' }),
    });
    this.channel.state.subscribe(({ phase }) => {
      this.predictor.reset();
      this.echoTimer.cancel();
      this.publishChange();
      if (phase === 'exited') {
        // The computer keeps an exited terminal until this arrives, or until it needs the slot.
        this.channel.closeTerminal().catch(() => undefined);
      }
    });
  }

  getPrediction(): Prediction | null {
    return this.echoTimer.isSlow && this.channel.state.get().phase === 'open'
      ? this.predictor.getPrediction()
      : null;
  }

  typeText(text: string, modifiers = NO_MODIFIERS): void {
    const characters = [...text.replace(/\n/g, '\r')];
    characters.forEach((character, index) =>
      this.sendKeyData(
        encodeCharacter(character, index === 0 ? modifiers : NO_MODIFIERS),
      ),
    );
  }

  pressKey(key: KeyName, modifiers = NO_MODIFIERS): void {
    const { applicationCursorKeysMode } = this.emulator.modes;
    this.sendKeyData(encodeKey(key, modifiers, applicationCursorKeysMode));
  }

  /** Sends a line that was edited on the phone, and Return. */
  submitLine(text: string): void {
    this.sendBytes(encodeUtf8(`${encodePaste(text, false)}\r`));
  }

  paste(text: string): void {
    const { bracketedPasteMode } = this.emulator.modes;
    this.sendBytes(encodeUtf8(encodePaste(text, bracketedPasteMode)));
  }

  click(cell: ScreenCell): void {
    this.sendBytes(encodeClick(cell, this.emulator.modes));
  }

  /** Scrolls a full-screen program. A negative `stepCount` is up. */
  scrollProgram(stepCount: number, cell: ScreenCell): void {
    this.sendBytes(encodeScroll(stepCount, cell, this.emulator.modes));
  }

  /** The emulator takes the size when the computer's output does, or at once without a shell. */
  resize(size: GridSize): void {
    const nextSize = clampGridSize(size);
    if (isSameSize(nextSize, this.size)) {
      return;
    }
    this.size = nextSize;
    this.channel.resize(nextSize);
    const isOpen = this.channel.state.get().phase === 'open';
    if (!isOpen && !this.emulator.isAlternateScreen) {
      this.emulator.write({ data: '', size: nextSize }, () =>
        this.publishChange(),
      );
    }
  }

  dispose(): void {
    this.channel.detach();
    this.emulator.dispose();
  }

  private writeOutput(
    chunk: OutputChunk,
    inputOffset: number,
    acknowledge: () => void,
  ): void {
    const { layoutVersion } = this.emulator;
    this.echoTimer.handleOutput(inputOffset);
    this.emulator.write(chunk, () => {
      if (this.emulator.layoutVersion !== layoutVersion) {
        this.predictor.reset();
      }
      this.predictor.handleOutput(inputOffset);
      this.publishChange();
      acknowledge();
    });
  }

  private sendKeyData(data: string): void {
    const endOffset = this.channel.sendInput(encodeUtf8(data));
    if (this.isReadingSecret.get()) {
      this.predictor.reset();
    } else {
      this.predictor.handleInput(data, endOffset);
    }
    this.echoTimer.handleInput(endOffset);
    this.publishInput();
  }

  private sendBytes(data: Uint8Array): void {
    this.channel.sendInput(data);
    this.predictor.reset();
    this.publishInput();
  }

  private publishInput(): void {
    this.inputs.emit();
    this.changes.emit();
  }

  private publishChange(): void {
    const isReadingSecret =
      this.hostReadsSecret ||
      // Text that the user is typing, such as `password:` in an editor, is not a prompt.
      (!this.predictor.isEchoConfirmed && isAtPasswordPrompt(this.emulator));
    if (this.isReadingSecret.get() && !isReadingSecret) {
      // Cleared first, so that no frame has the masked text without its mask.
      this.draft.set('');
    }
    this.isReadingSecret.set(isReadingSecret);
    this.changes.emit();
  }
}
