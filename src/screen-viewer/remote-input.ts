import { clamp } from '../utils/math';
import { scalePoint, type Point } from './geometry';
import type { PointerCommand } from './gestures/canvas-state';
import { MAX_SCROLL_DELTA, MOTION_INTERVAL_MS } from './input-queue';
import { undoSmartPunctuation } from '../utils/smart-punctuation';
import { Emitter, ObservableValue } from '../utils/emitter';
import type { ScreenAction, ScreenModifier } from './screen-types';
import {
  cycleModifier,
  getActiveModifiers,
  NO_MODIFIERS,
  releaseLatchedModifiers,
} from './sticky-modifiers';
import type { TextEdit } from '../utils/text-diff';
import { TextFieldTracker } from './text-field-tracker';

/** The protocol's limit for one text action, in code points. */
const MAX_TEXT_LENGTH = 4096;
/** A fling keeps this share of its velocity per step, and ends after the given count of steps. */
const FLING_DECAY = 0.92;
const FLING_STEP_COUNT = 36;

/** Turns gestures, keys and typed text into the protocol's actions, applying the sticky modifiers. */
export class RemoteInput {
  private readonly field = new TextFieldTracker();
  readonly modifiers = new ObservableValue(NO_MODIFIERS);
  readonly fieldText = new ObservableValue(this.field.text);
  /** Fires after each click, key or modifier, when typing starts afresh. */
  readonly fieldResets = new Emitter();
  private flingTimer: ReturnType<typeof setTimeout> | null = null;
  private isClickSuppressed = false;

  constructor(private readonly send: (action: ScreenAction) => void) {}

  toggleModifier(modifier: ScreenModifier): void {
    this.modifiers.set(cycleModifier(this.modifiers.get(), modifier));
    // An IME must not extend a word with the key of a shortcut.
    this.resetField();
  }

  pressKey(key: string, extraModifiers: ScreenModifier[] = []): void {
    const modifiers = [
      ...new Set([...this.takeModifiers(), ...extraModifiers]),
    ];
    this.send({ type: 'key', key, state: 'press', modifiers });
    this.resetField();
  }

  /** With `isVerbatim`, the quotes and dashes that the keyboard substituted are sent as they were typed. */
  changeFieldText(text: string, isVerbatim = false): void {
    const edit = this.field.update(
      text,
      isVerbatim ? undoSmartPunctuation : value => value,
    );
    this.fieldText.set(this.field.text);
    const characters = Array.from(edit.text);
    const isSingleKey = edit.deleteCount + characters.length === 1;
    if (isSingleKey && getActiveModifiers(this.modifiers.get()).length > 0) {
      this.pressKey(characters[0]?.toLowerCase() ?? 'Backspace');
    } else {
      this.sendEdit(edit);
    }
  }

  /** A touch that stops a fling does not click, as in any scroll view. Call it for each finger. */
  beginTouch(isFirstContact: boolean): void {
    if (isFirstContact) {
      this.isClickSuppressed = this.flingTimer !== null;
    }
    this.stopFling();
  }

  sendPointerCommand(command: PointerCommand): void {
    const { point } = command;
    if (command.type === 'move') {
      this.send({ type: 'move', ...point });
    } else if (command.type === 'scroll') {
      this.sendScroll(point, command.delta);
    } else if (command.type === 'fling') {
      this.continueFling(
        point,
        scalePoint(command.velocity, MOTION_INTERVAL_MS),
        FLING_STEP_COUNT,
      );
    } else if (!this.isClickSuppressed) {
      const { button, state } = command;
      this.send({
        type: 'button',
        ...point,
        button,
        state,
        modifiers: state === 'up' ? [] : this.takeModifiers(),
      });
      this.resetField();
    }
  }

  /** Forgets everything that is held or typed. Call it when input is turned off. */
  reset(): void {
    this.stopFling();
    this.modifiers.set(NO_MODIFIERS);
    this.resetField();
  }

  private takeModifiers(): ScreenModifier[] {
    const modifiers = this.modifiers.get();
    this.modifiers.set(releaseLatchedModifiers(modifiers));
    return getActiveModifiers(modifiers);
  }

  private resetField(): void {
    this.field.reset();
    this.fieldText.set(this.field.text);
    this.fieldResets.emit();
  }

  private sendEdit({ deleteCount, text }: TextEdit): void {
    const characters = Array.from(text);
    let remainingDeleteCount = deleteCount;
    while (remainingDeleteCount > 0 || characters.length > 0) {
      const count = Math.min(remainingDeleteCount, MAX_TEXT_LENGTH);
      remainingDeleteCount -= count;
      const chunk =
        remainingDeleteCount > 0 ? [] : characters.splice(0, MAX_TEXT_LENGTH);
      this.send({ type: 'text', deleteCount: count, text: chunk.join('') });
    }
  }

  private sendScroll(point: Point, fingerDelta: Point): void {
    // Only the dominant axis scrolls, because a thumb never moves in a straight line.
    const isVertical = Math.abs(fingerDelta.y) >= Math.abs(fingerDelta.x);
    const delta = clamp(
      -(isVertical ? fingerDelta.y : fingerDelta.x),
      -MAX_SCROLL_DELTA,
      MAX_SCROLL_DELTA,
    );
    this.send({
      type: 'scroll',
      ...point,
      deltaX: isVertical ? 0 : delta,
      deltaY: isVertical ? delta : 0,
    });
  }

  private continueFling(point: Point, delta: Point, stepCount: number): void {
    this.stopFling();
    if (stepCount > 0) {
      this.flingTimer = setTimeout(() => {
        this.sendScroll(point, delta);
        this.continueFling(
          point,
          scalePoint(delta, FLING_DECAY),
          stepCount - 1,
        );
      }, MOTION_INTERVAL_MS);
    }
  }

  private stopFling(): void {
    if (this.flingTimer !== null) {
      clearTimeout(this.flingTimer);
      this.flingTimer = null;
    }
  }
}
