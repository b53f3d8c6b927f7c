import type { ScreenModifier } from './screen-types';

/** A `once` modifier is latched: it applies to the next key or click. A locked one applies until it is tapped again. */
export type ModifierState = 'off' | 'once' | 'locked';
export type StickyModifiers = Record<ScreenModifier, ModifierState>;

export const MODIFIERS: ScreenModifier[] = ['Control', 'Alt', 'Shift', 'Meta'];
export const NO_MODIFIERS: StickyModifiers = {
  Control: 'off',
  Alt: 'off',
  Shift: 'off',
  Meta: 'off',
};

const NEXT_STATE: Record<ModifierState, ModifierState> = {
  off: 'once',
  once: 'locked',
  locked: 'off',
};

export function cycleModifier(
  modifiers: StickyModifiers,
  modifier: ScreenModifier,
): StickyModifiers {
  return { ...modifiers, [modifier]: NEXT_STATE[modifiers[modifier]] };
}

export function getActiveModifiers(
  modifiers: StickyModifiers,
): ScreenModifier[] {
  return MODIFIERS.filter(modifier => modifiers[modifier] !== 'off');
}

/** Returns `modifiers` itself when none is latched. */
export function releaseLatchedModifiers(
  modifiers: StickyModifiers,
): StickyModifiers {
  return MODIFIERS.filter(modifier => modifiers[modifier] === 'once').reduce(
    (released, modifier) => ({ ...released, [modifier]: 'off' }),
    modifiers,
  );
}
