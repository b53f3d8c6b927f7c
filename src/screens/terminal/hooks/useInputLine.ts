import { useEffect, useState } from 'react';

import { diffText } from '../../../utils/text-diff';
import { useAppSelector, useObservable } from '../../../store/hooks';
import { undoSmartPunctuation } from '../../../utils/smart-punctuation';
import { BackspaceDetector } from '../../../terminal/backspace-detector';
import { LiveInput } from '../../../terminal/live-input';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import { useKeyInput } from './useKeyInput';
import type { KeyInput } from './useKeyInput';

/** A longer insertion in live mode comes from the keyboard's clipboard. */
const MAX_TYPED_LENGTH = 256;

function isPastedText(text: string): boolean {
  return (
    text.length > MAX_TYPED_LENGTH || (text.length > 1 && /[\r\n]/.test(text))
  );
}

export interface InputLine {
  isLive: boolean;
  isSecret: boolean;
  text: string;
  /** The extra keys, which type into the draft in compose mode. */
  keys: KeyInput;
  /** `onPaste` gets text that the keyboard pasted in live mode. */
  handleChangeText(text: string, onPaste: (text: string) => void): void;
  handleBackspace(): void;
  /** Adds `text` to the draft of compose mode. */
  appendToDraft(text: string): void;
  submit(): void;
}

export function useInputLine(viewer: TerminalViewer): InputLine {
  const isLive = useAppSelector(state => state.terminal.inputMode === 'live');
  const isSecret = useObservable(viewer.isReadingSecret);
  const keys = useKeyInput(viewer);
  const [liveInput] = useState(() => new LiveInput());
  const [backspaceDetector] = useState(() => new BackspaceDetector());
  const [liveText, setLiveText] = useState('');
  const draft = useObservable(viewer.draft);
  const appendToDraft = (text: string): void =>
    viewer.draft.set(viewer.draft.get() + text);

  useEffect(() => {
    liveInput.clear();
    setLiveText('');
    // A tab that is not shown keeps no password.
    return isSecret ? () => viewer.draft.set('') : undefined;
  }, [viewer, liveInput, isLive, isSecret]);

  function handleLiveChange(
    text: string,
    onPaste: (text: string) => void,
  ): void {
    const edit = liveInput.handleChange(text);
    backspaceDetector.handleEdit(edit);
    setLiveText(text);
    for (let count = 0; count < edit.deleteCount; count += 1) {
      keys.pressKey('backspace');
    }
    if (isPastedText(edit.text)) {
      onPaste(edit.text);
    } else if (edit.text !== '') {
      keys.typeText(edit.text);
    }
  }

  function handleDraftChange(text: string): void {
    const edit = diffText(viewer.draft.get(), text);
    backspaceDetector.handleEdit(edit);
    if (keys.hasModifier && edit.text !== '') {
      keys.typeText(edit.text.slice(0, 1));
    } else {
      viewer.draft.set(isSecret ? text : undoSmartPunctuation(text));
    }
  }

  return {
    isLive,
    isSecret,
    text: isLive ? liveText : draft,
    keys: {
      ...keys,
      typeText: isLive || keys.hasModifier ? keys.typeText : appendToDraft,
      pressKey(key) {
        if (!isLive && key === 'tab') {
          // The shell can only complete what it has received.
          viewer.typeText(draft);
          viewer.draft.set('');
        }
        keys.pressKey(key);
      },
    },
    handleChangeText: isLive ? handleLiveChange : handleDraftChange,
    handleBackspace() {
      const isEmpty = isLive ? liveInput.isEmpty : viewer.draft.get() === '';
      if (backspaceDetector.handleKey(isEmpty)) {
        keys.pressKey('backspace');
      }
    },
    appendToDraft,
    submit() {
      if (isLive) {
        keys.pressKey('enter');
        liveInput.clear();
        setLiveText('');
      } else {
        viewer.submitLine(viewer.draft.get());
        viewer.draft.set('');
      }
    },
  };
}
