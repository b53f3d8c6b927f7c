import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Copy from 'lucide-react-native/icons/copy';
import Folder from 'lucide-react-native/icons/folder';
import Minus from 'lucide-react-native/icons/minus';
import Monitor from 'lucide-react-native/icons/monitor';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import SquareCode from 'lucide-react-native/icons/square-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  IconButton,
  Row,
  Section,
  Sheet,
  SwitchRow,
} from '../../../components';
import { useDevice, useUnavailableReason } from '../../../devices/useDevice';
import { useAppNavigation } from '../../../navigation/hooks';
import {
  useAppDispatch,
  useAppSelector,
  useObservable,
} from '../../../store/hooks';
import {
  MAX_FONT_SIZE,
  MIN_FONT_SIZE,
  setInputMode,
} from '../../../terminal/terminal-slice';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import { useFontSize } from '../hooks/useFontSize';
import { useOutputActions } from '../hooks/useOutputActions';

interface TerminalMenuProps {
  viewer: TerminalViewer;
  onSnippets(): void;
  onClose(): void;
}

export function TerminalMenu({
  viewer,
  onSnippets,
  onClose,
}: TerminalMenuProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { deviceId } = viewer.channel.address;
  const capabilities = useDevice(deviceId)?.capabilities ?? [];
  const filesUnavailableReason = useUnavailableReason(deviceId, 'files');
  const screenUnavailableReason = useUnavailableReason(deviceId, 'screenView');
  const actions = useOutputActions(viewer);
  const session = useObservable(viewer.session);
  const isComposing = useAppSelector(
    state => state.terminal.inputMode === 'compose',
  );
  const [fontSize, setFontSize] = useFontSize();
  return (
    <Sheet visible title={t('terminal.title')} onClose={onClose}>
      <Section>
        <Row
          icon={SquareCode}
          tone="success"
          title={t('terminal.snippets.title')}
          onPress={onSnippets}
        />
        {session && capabilities.includes('files') && (
          <Row
            icon={Folder}
            title={t('terminal.menu.files')}
            detail={session.displayDirectory}
            disabledReason={filesUnavailableReason}
            onPress={() => {
              onClose();
              actions.openPath(session.workingDirectory);
            }}
          />
        )}
        {capabilities.includes('screenView') && (
          <Row
            icon={Monitor}
            title={t('terminal.menu.screen')}
            disabledReason={screenUnavailableReason}
            onPress={() => {
              onClose();
              navigation.push('ScreenViewer', { deviceId });
            }}
          />
        )}
        <Row
          icon={Copy}
          title={t('terminal.menu.copyAll')}
          accessory={null}
          onPress={() => {
            onClose();
            actions.copyAll();
          }}
        />
      </Section>
      <Section>
        <SwitchRow
          icon={PencilLine}
          tone="agent"
          title={t('terminal.menu.compose')}
          detail={t('terminal.menu.composeDetail')}
          value={isComposing}
          onValueChange={value =>
            dispatch(setInputMode(value ? 'compose' : 'live'))
          }
        />
        <Row
          icon={ALargeSmall}
          tone="warning"
          title={t('terminal.menu.textSize')}
          detail={t('terminal.menu.textSizeDetail', { fontSize })}
          action={
            <View className="flex-row">
              <IconButton
                icon={Minus}
                label={t('terminal.menu.smaller')}
                disabled={fontSize <= MIN_FONT_SIZE}
                onPress={() => setFontSize(fontSize - 1)}
              />
              <IconButton
                icon={Plus}
                label={t('terminal.menu.larger')}
                disabled={fontSize >= MAX_FONT_SIZE}
                onPress={() => setFontSize(fontSize + 1)}
              />
            </View>
          }
        />
      </Section>
    </Sheet>
  );
}
