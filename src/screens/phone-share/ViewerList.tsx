import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandCard, Icon, Row, Section } from '../../components';
import { getDeviceIcon } from '../../devices/device-icon';
import { useDevice } from '../../devices/useDevice';
import { formatDuration } from '../../i18n/format';
import { useNow } from '../../i18n/useNow';
import type { ShareViewer } from '../../phone-share/share-slice';
import { getViewCommand } from '../../phone-share/view-command';
import { useAppSelector } from '../../store/hooks';

const MINUTE_MS = 60_000;

function ViewerRow({ deviceId, name, joinedAt }: ShareViewer): ReactElement {
  const { t } = useTranslation();
  const device = useDevice(deviceId);
  const durationMs = useNow() - joinedAt;
  return (
    <Row
      {...(device ? getDeviceIcon(device) : { icon: Monitor })}
      title={device?.name ?? name}
      detail={
        durationMs < MINUTE_MS
          ? t('share.watching.now')
          : t('share.watching', { duration: formatDuration(durationMs) })
      }
      accessory={<Icon icon={Eye} color="muted" />}
    />
  );
}

export function ViewerList(): ReactElement {
  const { t } = useTranslation();
  const viewers = useAppSelector(state => state.screenShare.viewers);
  const thisDevice = useDevice(
    useAppSelector(state => state.thisPhone.deviceId) ?? '',
  );
  const isEmpty = viewers.length === 0;
  return (
    <>
      <Section title={t('share.viewers', { count: viewers.length })}>
        {isEmpty && (
          <Row
            icon={EyeOff}
            tone="muted"
            title={t('share.nobody')}
            detail={t('share.nobody.detail')}
          />
        )}
        {viewers.map(viewer => (
          <ViewerRow key={viewer.streamId} {...viewer} />
        ))}
      </Section>
      {isEmpty && thisDevice && (
        <CommandCard
          command={getViewCommand(thisDevice)}
          copyLabel={t('share.copyCommand')}
        />
      )}
    </>
  );
}
