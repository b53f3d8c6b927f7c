import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eye from 'lucide-react-native/icons/eye';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Sheet, SwitchRow } from '../../../components';
import { useDevice, useUnavailableReason } from '../../../devices/useDevice';
import { getDisplayName } from '../../../files/file-names';
import type { FileEntry } from '../../../files/file-types';
import { filePreferencesChanged } from '../../../files/preferences-slice';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { CopyPathRow } from './CopyPathRow';

interface DirectorySheetProps {
  visible: boolean;
  directory: FileEntry;
  onSend: () => void;
  onRefresh: () => void;
  onClose: () => void;
}

export function DirectorySheet({
  visible,
  directory,
  onSend,
  onRefresh,
  onClose,
}: DirectorySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { deviceId, path } = directory;
  const isComputer = useDevice(deviceId)?.kind === 'computer';
  const sendDisabledReason = useUnavailableReason(deviceId, 'files');
  const terminalDisabledReason = useUnavailableReason(deviceId, 'terminal');
  const agentDisabledReason = useUnavailableReason(deviceId, 'agent');
  const includeHidden = useAppSelector(
    state => state.filePreferences.includeHidden,
  );

  function closeAnd(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <Sheet
      visible={visible}
      title={getDisplayName(directory.name)}
      onClose={onClose}
    >
      {isComputer && (
        <Card dividers="tile">
          <Row
            icon={Upload}
            title={t('files.action.send')}
            disabledReason={sendDisabledReason}
            accessory={null}
            onPress={closeAnd(onSend)}
          />
          <Row
            icon={SquareTerminal}
            tone="success"
            title={t('files.action.terminal')}
            disabledReason={terminalDisabledReason}
            onPress={closeAnd(() =>
              navigation.push('Terminal', { deviceId, workingDirectory: path }),
            )}
          />
          <Row
            icon={Sparkles}
            tone="agent"
            title={t('files.action.agent')}
            disabledReason={agentDisabledReason}
            onPress={closeAnd(() =>
              navigation.push('NewJob', { deviceId, workDir: path }),
            )}
          />
          <CopyPathRow path={path} onCopy={onClose} />
        </Card>
      )}
      <Card dividers="tile">
        <SwitchRow
          icon={Eye}
          tone="muted"
          title={t('files.action.hidden')}
          value={includeHidden}
          onValueChange={value =>
            dispatch(filePreferencesChanged({ includeHidden: value }))
          }
        />
        <Row
          icon={RotateCw}
          tone="muted"
          title={t('files.action.refresh')}
          accessory={null}
          onPress={closeAnd(onRefresh)}
        />
        <Row
          icon={ArrowLeftRight}
          tone="muted"
          title={t('transfers.title')}
          onPress={closeAnd(() => navigation.navigate('Transfers'))}
        />
      </Card>
    </Sheet>
  );
}
