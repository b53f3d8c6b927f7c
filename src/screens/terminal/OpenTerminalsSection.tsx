import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Section } from '../../components';
import { formatRelativeTime } from '../../i18n/format';
import { useNow } from '../../i18n/useNow';
import { useAppNavigation } from '../../navigation/hooks';
import type { DeviceSlotProps } from '../../navigation/types';
import { getSessionTitle } from '../../terminal/session-title';
import { useTerminalSessions } from '../../terminal/useTerminalSessions';

export function OpenTerminalsSection({
  device,
}: DeviceSlotProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const sessions = useTerminalSessions(device.id) ?? [];
  if (sessions.length === 0) {
    return null;
  }
  return (
    <Section title={t('terminal.list.title')}>
      {sessions.map(session => {
        const { id, command, displayDirectory, createdAt, exitCode } = session;
        const time = formatRelativeTime(createdAt, now);
        const detail = command
          ? t('terminal.list.running', { directory: displayDirectory, time })
          : t('terminal.list.idle', { time });
        const hasExited = typeof exitCode === 'number';
        return (
          <Row
            key={id}
            icon={SquareTerminal}
            tone={hasExited ? 'muted' : 'success'}
            title={getSessionTitle(session)}
            detail={
              hasExited ? t('terminal.exited.title', { exitCode }) : detail
            }
            onPress={() =>
              navigation.navigate('Terminal', {
                deviceId: device.id,
                terminalId: id,
              })
            }
          />
        );
      })}
    </Section>
  );
}
