import { clamp } from '../utils/math';
import type { ScreenAction } from './screen-types';

/** Pointer moves and scrolls within this interval are merged into one message. */
export const MOTION_INTERVAL_MS = 16;
/** The protocol's limit for one scroll action. */
export const MAX_SCROLL_DELTA = 10_000;

export interface NumberedInput {
  sequence: number;
  actions: ScreenAction[];
  queuedAtMs: number;
}

function isMotion(action: ScreenAction): boolean {
  return action.type === 'move' || action.type === 'scroll';
}

function mergeMotion(
  earlier: ScreenAction | null,
  later: ScreenAction,
): ScreenAction {
  if (earlier?.type !== 'scroll' || later.type !== 'scroll') {
    return later;
  }
  return {
    ...later,
    deltaX: clamp(
      earlier.deltaX + later.deltaX,
      -MAX_SCROLL_DELTA,
      MAX_SCROLL_DELTA,
    ),
    deltaY: clamp(
      earlier.deltaY + later.deltaY,
      -MAX_SCROLL_DELTA,
      MAX_SCROLL_DELTA,
    ),
  };
}

/** Numbers input and keeps it until the host acknowledges it, so that it is delivered exactly once. */
export class InputQueue {
  private sequence = 0;
  private unacknowledged: NumberedInput[] = [];
  /** The last input with text, until the host has finished typing it. */
  private unfinishedTextSequence: number | null = null;
  private heldMotion: ScreenAction | null = null;
  private motionTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly transmit: (input: NumberedInput) => void) {}

  push(action: ScreenAction): void {
    if (!isMotion(action)) {
      this.send([...this.takeMotion(), action]);
    } else if (this.motionTimer === null) {
      this.sendMotion([action]);
    } else if (
      this.heldMotion === null ||
      this.heldMotion.type === action.type
    ) {
      this.heldMotion = mergeMotion(this.heldMotion, action);
    } else {
      this.send([...this.takeMotion(), action]);
    }
  }

  /** With `isPending`, the host has accepted the input and is still applying it. */
  acknowledge(sequence: number, isPending = false): void {
    if (!isPending && sequence >= (this.unfinishedTextSequence ?? 0)) {
      this.unfinishedTextSequence = null;
    }
    this.unacknowledged = this.unacknowledged.filter(
      input => input.sequence > sequence,
    );
  }

  hasUnfinishedText(): boolean {
    return this.unfinishedTextSequence !== null;
  }

  /** Returns whether the host, having handled `sequence`, has seen all input so far. */
  isCurrent(sequence: number): boolean {
    return sequence >= this.sequence && this.heldMotion === null;
  }

  /** Returns the milliseconds that the oldest unacknowledged input has waited, or 0. */
  getWaitTime(): number {
    return this.unacknowledged.length > 0
      ? Date.now() - this.unacknowledged[0].queuedAtMs
      : 0;
  }

  resend(): void {
    this.unacknowledged.forEach(input => this.transmit(input));
  }

  /** Drops all waiting input. Returns whether it held a click, a key or text. */
  clear(): boolean {
    const actions = this.unacknowledged.flatMap(input => input.actions);
    this.unacknowledged = [];
    this.unfinishedTextSequence = null;
    this.heldMotion = null;
    return actions.some(action => !isMotion(action));
  }

  private takeMotion(): ScreenAction[] {
    const actions = this.heldMotion ? [this.heldMotion] : [];
    this.heldMotion = null;
    return actions;
  }

  private sendMotion(actions: ScreenAction[]): void {
    this.motionTimer = null;
    if (actions.length > 0) {
      this.motionTimer = setTimeout(
        () => this.sendMotion(this.takeMotion()),
        MOTION_INTERVAL_MS,
      );
      this.send(actions);
    }
  }

  private send(actions: ScreenAction[]): void {
    this.sequence += 1;
    const input = { sequence: this.sequence, actions, queuedAtMs: Date.now() };
    this.unacknowledged.push(input);
    if (actions.some(action => action.type === 'text')) {
      this.unfinishedTextSequence = this.sequence;
    }
    this.transmit(input);
  }
}
