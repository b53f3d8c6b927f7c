import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HubError } from '../../../api/hub-error';
import {
  Button,
  Card,
  EmptyState,
  Row,
  useAnnouncement,
} from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import type { ClosedState } from '../../../terminal/terminal-channel';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import type { Tone } from '../../../theme';
import { useOutputActions } from '../hooks/useOutputActions';

interface Description {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

function describeState(state: ClosedState, t: TFunction): Description {
  switch (state.phase) {
    case 'exited':
      return {
        icon: state.exitCode === 0 ? CircleCheck : CircleAlert,
        tone: state.exitCode === 0 ? 'success' : 'warning',
        title: t('terminal.exited.title', { exitCode: state.exitCode }),
        message: t('terminal.exited.message'),
      };
    case 'offline':
      return {
        icon: MonitorOff,
        tone: 'warning',
        title: t('error.device_offline'),
        message: t('terminal.offline.message'),
      };
    case 'ended':
      return {
        icon: SquareTerminal,
        tone: 'muted',
        title: t('terminal.ended.title'),
        message: t('terminal.ended.message'),
      };
    case 'failed':
      return {
        icon: CircleAlert,
        tone: 'danger',
        title: t('terminal.failed.title'),
        message: getErrorMessage(state.error),
      };
  }
}

/** A retry would ask for a missing directory again. A new terminal starts in the home directory. */
function canRetry(state: ClosedState): boolean {
  if (state.phase === 'failed') {
    return !(
      state.error instanceof HubError &&
      state.error.code === 'directory_missing'
    );
  }
  return state.phase === 'offline';
}

interface ClosedPanelProps {
  viewer: TerminalViewer;
  state: ClosedState;
  onReplace(): void;
}

/** Says why a terminal closed: below its text, or in place of it if it has none. */
export function ClosedPanel({
  viewer,
  state,
  onReplace,
}: ClosedPanelProps): ReactElement {
  const { t } = useTranslation();
  const { copyAll } = useOutputActions(viewer);
  const { message, ...description } = describeState(state, t);
  useAnnouncement(description.title);
  const action = canRetry(state)
    ? { label: t('common.retry'), onPress: () => viewer.channel.attach() }
    : { label: t('terminal.new'), onPress: onReplace };

  if (viewer.session.get() === null) {
    return (
      <View role="alert" className="absolute inset-0 bg-terminal px-4">
        <EmptyState
          {...description}
          message={
            state.phase === 'offline' ? t('terminal.offline.unopened') : message
          }
          action={action}
        />
      </View>
    );
  }
  return (
    <View role="alert" className="w-full max-w-[560px] self-center p-3">
      <Card className="pb-3 pt-1">
        <Row {...description} detail={message} />
        <View className="flex-row flex-wrap gap-2 px-3 pt-1">
          <Button
            className="min-w-[40%] grow"
            variant="secondary"
            label={t('terminal.copyText')}
            onPress={copyAll}
          />
          <Button className="min-w-[40%] grow" {...action} />
        </View>
      </Card>
    </View>
  );
}
