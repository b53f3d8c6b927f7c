import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../../browser/useOpenUrl';
import { useToast } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useServices } from '../../../services';
import type { TextLink } from '../../../terminal/links';
import { getSelectedText, selectAll } from '../../../terminal/selection';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';

interface OutputActions {
  openLink(link: TextLink): void;
  openPath(path: string): void;
  copyText(text: string): void;
  copyAll(): void;
  askAgent(text: string): void;
}

/** What the user can do with a terminal's text. */
export function useOutputActions(viewer: TerminalViewer): OutputActions {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const { deviceId } = viewer.channel.address;

  function copyText(text: string): void {
    clipboard.setText(text);
    showToast(t('common.copied'), 'success');
  }

  function openPath(path: string): void {
    navigation.push('Files', {
      deviceId,
      path,
      basePath: viewer.session.get()?.workingDirectory,
    });
  }

  return {
    openLink: ({ kind, target }) =>
      kind === 'url' ? openUrl(target) : openPath(target),
    openPath,
    copyText,
    copyAll: () =>
      copyText(getSelectedText(viewer.emulator, selectAll(viewer.emulator))),
    askAgent: quotedText =>
      navigation.navigate('NewJob', {
        deviceId,
        quotedText,
        workDir: viewer.session.get()?.workingDirectory,
      }),
  };
}
