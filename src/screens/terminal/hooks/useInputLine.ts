import { useEffect, useState } from 'react';

import { diffText } from '../../../utils/text-diff';
import { useAppSelector, useObservable } from '../../../store/hooks';
import { undoSmartPunctuation } from '../../../utils/smart-punctuation';
import { LiveInput } from '../../../terminal/live-input';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import { useKeyInput } from './useKeyInput';
import type { KeyInput } from './useKeyInput';

export interface InputLine {
  isLive: boolean;
  isSecret: boolean;
  text: string;
  /** The extra keys, which type into the draft in compose mode. */
  keys: KeyInput;
  handleChangeText(text: string): void;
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
  const [liveText, setLiveText] = useState('');
  const draft = useObservable(viewer.draft);
  const appendToDraft = (text: string): void =>
    viewer.draft.set(viewer.draft.get() + text);

  useEffect(() => {
    liveInput.clear();
    setLiveText('');
    // Text typed under the mask must not appear when the prompt goes away.
    return isSecret ? () => viewer.draft.set('') : undefined;
  }, [viewer, liveInput, isLive, isSecret]);

  function handleLiveChange(text: string): void {
    const edit = liveInput.handleChange(text);
    setLiveText(text);
    for (let count = 0; count < edit.deleteCount; count += 1) {
      keys.pressKey('backspace');
    }
    if (edit.text !== '') {
      keys.typeText(edit.text);
    }
  }

  function handleDraftChange(text: string): void {
    const typed = diffText(draft, text).text;
    if (keys.hasModifier && typed !== '') {
      keys.typeText(typed.slice(0, 1));
    } else {
      viewer.draft.set(undoSmartPunctuation(text));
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
      // An empty field reports no change.
      if (isLive ? liveInput.isEmpty : draft === '') {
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
        viewer.submitLine(draft);
        viewer.draft.set('');
      }
    },
  };
}
