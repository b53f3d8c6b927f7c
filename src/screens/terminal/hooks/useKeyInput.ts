import { useState } from 'react';

import type { StickyState } from '../../../components/KeyCap';
import type { KeyName, Modifiers } from '../../../terminal/keys';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';

type StickyModifiers = Record<keyof Modifiers, StickyState>;

export interface KeyInput {
  modifiers: StickyModifiers;
  hasModifier: boolean;
  toggleModifier(name: keyof Modifiers): void;
  lockModifier(name: keyof Modifiers): void;
  typeText(text: string): void;
  pressKey(key: KeyName): void;
}

function releaseOnce(state: StickyState): StickyState {
  return state === 'once' ? 'off' : state;
}

/** Sends keys to `viewer` with the sticky Ctrl and Alt applied. */
export function useKeyInput(viewer: TerminalViewer): KeyInput {
  const [modifiers, setModifiers] = useState<StickyModifiers>({
    ctrl: 'off',
    alt: 'off',
  });
  const { ctrl, alt } = modifiers;

  function takeModifiers(): Modifiers {
    if (ctrl === 'once' || alt === 'once') {
      setModifiers({ ctrl: releaseOnce(ctrl), alt: releaseOnce(alt) });
    }
    return { ctrl: ctrl !== 'off', alt: alt !== 'off' };
  }

  return {
    modifiers,
    hasModifier: ctrl !== 'off' || alt !== 'off',
    toggleModifier: name =>
      setModifiers({
        ...modifiers,
        [name]: modifiers[name] === 'off' ? 'once' : 'off',
      }),
    lockModifier: name => setModifiers({ ...modifiers, [name]: 'locked' }),
    typeText: text => viewer.typeText(text, takeModifiers()),
    pressKey: key => viewer.pressKey(key, takeModifiers()),
  };
}
