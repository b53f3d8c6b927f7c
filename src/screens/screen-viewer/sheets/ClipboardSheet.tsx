import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MonitorUp from 'lucide-react-native/icons/monitor-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Sheet, useToast } from '../../../components';
import type { DevicePlatform } from '../../../screen-viewer/screen-types';
import type { ScreenViewer } from '../../../screen-viewer/screen-viewer';
import { getPasteShortcut } from '../../../screen-viewer/shortcuts';
import { useServices } from '../../../services';
import { ActionRow } from '../components/ActionRow';

/** The protocol's limit for clipboard text. */
const MAX_CLIPBOARD_LENGTH = 262_144;

interface ClipboardSheetProps {
  viewer: ScreenViewer;
  platform: DevicePlatform;
  onClose: () => void;
}

export function ClipboardSheet({
  viewer,
  platform,
  onClose,
}: ClipboardSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();

  async function sendClipboard(shouldPaste: boolean): Promise<void> {
    const text = await clipboard.getText();
    if (text === '' || text.length > MAX_CLIPBOARD_LENGTH) {
      showToast(
        t(
          text === ''
            ? 'screen.clipboard.phoneEmpty'
            : 'screen.clipboard.tooLong',
        ),
      );
      return;
    }
    await viewer.session.getStream().request('screen:writeClipboard', { text });
    if (shouldPaste) {
      const { key, modifiers } = getPasteShortcut(platform);
      viewer.input.pressKey(key, modifiers);
    }
    showToast(
      t(shouldPaste ? 'screen.clipboard.pasted' : 'screen.clipboard.sent'),
      'success',
    );
    onClose();
  }

  async function fetchClipboard(): Promise<void> {
    const { text } = await viewer.session
      .getStream()
      .request('screen:readClipboard', {});
    if (text === '') {
      showToast(t('screen.clipboard.computerEmpty'));
      return;
    }
    clipboard.setText(text);
    showToast(t('screen.clipboard.fetched'), 'success');
    onClose();
  }

  return (
    <Sheet visible title={t('screen.clipboard')} onClose={onClose}>
      <Section footer={t('screen.clipboard.footer')}>
        <ActionRow
          icon={ClipboardPaste}
          title={t('screen.clipboard.paste')}
          detail={t('screen.clipboard.paste.detail')}
          onPress={() => sendClipboard(true)}
        />
        <ActionRow
          icon={MonitorUp}
          title={t('screen.clipboard.send')}
          detail={t('screen.clipboard.send.detail')}
          onPress={() => sendClipboard(false)}
        />
        <ActionRow
          icon={ClipboardCopy}
          tone="success"
          title={t('screen.clipboard.fetch')}
          detail={t('screen.clipboard.fetch.detail')}
          onPress={fetchClipboard}
        />
      </Section>
    </Sheet>
  );
}
