import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader, IconButton, useAnnouncement } from '../../../components';
import { useDevice } from '../../../devices/useDevice';
import { useDeviceLatency } from '../../../devices/useDeviceLatency';
import type { ChannelState } from '../../../terminal/terminal-channel';
import type { Tone } from '../../../theme';

const PHASE_TONES: Record<ChannelState['phase'], Tone> = {
  connecting: 'warning',
  open: 'success',
  reconnecting: 'warning',
  offline: 'muted',
  exited: 'muted',
  ended: 'muted',
  failed: 'danger',
};

interface TerminalHeaderProps {
  deviceId: string;
  phase: ChannelState['phase'];
  tabStrip: ReactNode;
  /** Puts the tabs beside the title. */
  isCompact: boolean;
  onBack(): void;
  onSearch(): void;
  onMenu(): void;
}

export function TerminalHeader({
  deviceId,
  phase,
  tabStrip,
  isCompact,
  onBack,
  onSearch,
  onMenu,
}: TerminalHeaderProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice(deviceId);
  const latencyMs = useDeviceLatency(deviceId, phase === 'open');
  // The panel of a closed terminal announces its own reason.
  useAnnouncement(
    phase === 'open' || phase === 'reconnecting'
      ? t(`terminal.phase.${phase}`)
      : undefined,
  );
  return (
    <>
      <BackHeader
        title={device?.name ?? t('terminal.title')}
        status={PHASE_TONES[phase]}
        subtitle={
          latencyMs !== undefined
            ? t('terminal.latency', { latencyMs })
            : t(`terminal.phase.${phase}`)
        }
        onBack={onBack}
        actions={
          <>
            {isCompact && <View className="max-w-[55%]">{tabStrip}</View>}
            <IconButton
              icon={Search}
              label={t('terminal.search.label')}
              onPress={onSearch}
            />
            <IconButton
              icon={Ellipsis}
              label={t('common.more')}
              onPress={onMenu}
            />
          </>
        }
      />
      {!isCompact && <View className="-mt-1.5 pb-1.5">{tabStrip}</View>}
    </>
  );
}
