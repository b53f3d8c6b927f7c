import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog, Text, useToast } from '../../../components';
import {
  countLines,
  MAX_PASTE_LENGTH,
  needsPasteConfirmation,
} from '../../../terminal/paste';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import type { InputLine } from './useInputLine';

const PREVIEW_LENGTH = 400;

/** Returns a function that pastes text, and the dialog that it may need. */
export function usePaste(
  viewer: TerminalViewer,
  line: InputLine,
): [(text: string) => void, ReactElement | null] {
  const { t } = useTranslation();
  const showToast = useToast();
  const [pendingText, setPendingText] = useState<string | null>(null);

  function pasteText(text: string): void {
    if (text === '') {
      showToast(t('terminal.paste.empty'));
    } else if (text.length > MAX_PASTE_LENGTH) {
      showToast(t('terminal.paste.tooLong'), 'danger');
    } else if (!line.isLive && !/[\r\n]/.test(text)) {
      line.appendToDraft(text);
    } else if (
      needsPasteConfirmation(text, viewer.emulator.modes.bracketedPasteMode)
    ) {
      setPendingText(text);
    } else {
      viewer.paste(text);
    }
  }

  if (pendingText === null) {
    return [pasteText, null];
  }
  return [
    pasteText,
    <ConfirmDialog
      visible
      title={t('terminal.paste.title', { count: countLines(pendingText) })}
      message={t('terminal.paste.message')}
      confirmLabel={t('terminal.paste')}
      onConfirm={() => {
        viewer.paste(pendingText);
        setPendingText(null);
      }}
      onCancel={() => setPendingText(null)}
    >
      {!line.isSecret && (
        <View className="rounded-control bg-terminal p-3">
          <Text variant="code" numberOfLines={5}>
            {pendingText.slice(0, PREVIEW_LENGTH).trimEnd()}
          </Text>
        </View>
      )}
    </ConfirmDialog>,
  ];
}
