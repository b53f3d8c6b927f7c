import { clsx } from 'clsx';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, useAnnouncement } from '../../../components';
import { useServices } from '../../../services';
import { useConnectionStatus } from '../../../store/hooks';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import { useOutputActions } from '../hooks/useOutputActions';

/** Binary output holds hundreds of bells a second. */
const MIN_BELL_INTERVAL_MS = 500;
const CLIPBOARD_PREVIEW_LENGTH = 80;
const BACKDROP_CLASS = 'bg-terminal px-3 py-1';

/** Whether the cursor is in the upper half of the screen. */
function useIsCursorHigh({ changes, emulator }: TerminalViewer): boolean {
  return useSyncExternalStore(
    useCallback(listener => changes.subscribe(listener), [changes]),
    () =>
      emulator.cursor.line - emulator.screenTopLine < emulator.size.rows / 2,
  );
}

interface TerminalNoticesProps {
  viewer: TerminalViewer;
}

/** Floats over the output, because a banner that took up space would resize the shell. */
export function TerminalNotices({
  viewer,
}: TerminalNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { copyText } = useOutputActions(viewer);
  const isOffline = useConnectionStatus() === 'offline';
  const [wasInputDropped, setWasInputDropped] = useState(false);
  const [clipboardText, setClipboardText] = useState<string | null>(null);
  const isCursorHigh = useIsCursorHigh(viewer);

  useAnnouncement(
    wasInputDropped ? t('terminal.notice.inputDropped') : undefined,
  );
  useEffect(() => {
    let bellAtMs = 0;
    return viewer.notices.subscribe(notice => {
      if (notice.kind === 'clipboardWrite') {
        setClipboardText(notice.text);
      } else if (notice.kind === 'inputDropped') {
        setWasInputDropped(true);
        haptics.trigger('warning');
      } else if (Date.now() - bellAtMs >= MIN_BELL_INTERVAL_MS) {
        bellAtMs = Date.now();
        haptics.trigger('impact');
      }
    });
  }, [viewer, haptics]);

  return (
    <View
      pointerEvents="box-none"
      className={clsx(
        'absolute inset-x-0',
        isCursorHigh ? 'bottom-0' : 'top-0',
      )}
    >
      {isOffline && (
        <View className={BACKDROP_CLASS}>
          <Banner
            icon={WifiOff}
            tone="warning"
            title={t('offline.title')}
            detail={t('terminal.notice.offline')}
          />
        </View>
      )}
      {wasInputDropped && (
        <View className={BACKDROP_CLASS}>
          <Banner
            icon={KeyboardOff}
            tone="warning"
            title={t('terminal.notice.inputDropped')}
            detail={t('terminal.notice.inputDroppedDetail')}
            onDismiss={() => setWasInputDropped(false)}
          />
        </View>
      )}
      {clipboardText !== null && (
        <View className={BACKDROP_CLASS}>
          <Banner
            icon={ClipboardCopy}
            overline={t('terminal.notice.clipboard')}
            title={clipboardText.slice(0, CLIPBOARD_PREVIEW_LENGTH)}
            action={
              <Button
                variant="plain"
                label={t('common.copy')}
                onPress={() => {
                  copyText(clipboardText);
                  setClipboardText(null);
                }}
              />
            }
            onDismiss={() => setClipboardText(null)}
          />
        </View>
      )}
    </View>
  );
}
