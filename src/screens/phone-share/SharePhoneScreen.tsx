import AppWindow from 'lucide-react-native/icons/app-window';
import Eye from 'lucide-react-native/icons/eye';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import ScreenShareOff from 'lucide-react-native/icons/screen-share-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  BackHeader,
  Button,
  Card,
  IconTile,
  Row,
  Screen,
  Text,
  useAnnouncement,
  useIsCompactHeight,
} from '../../components';
import { endShare, startShare } from '../../phone-share/share-actions';
import { useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useOfflineReason } from '../../store/useOfflineReason';
import { ViewerList } from './ViewerList';

/** In a shorter window, or with larger text, the icon would push the status and the viewers out of view. */
const MIN_HEIGHT_FOR_ICON = 600;

const READY = { icon: ScreenShare, tone: 'link' } as const;
const ENDED = { icon: ScreenShareOff, tone: 'muted' } as const;
const APPEARANCES = {
  idle: READY,
  requested: READY,
  live: { icon: ScreenShare, tone: 'danger' },
  stopped: ENDED,
  system: ENDED,
  background: ENDED,
  systemDialog: ENDED,
  unreachable: ENDED,
  refused: { icon: ShieldX, tone: 'warning' },
  failed: { icon: TriangleAlert, tone: 'danger' },
} as const;

const FACTS = [
  { key: 'app', icon: AppWindow, tone: 'link' },
  { key: 'viewOnly', icon: Eye, tone: 'agent' },
  { key: 'account', icon: ShieldCheck, tone: 'success' },
] as const;

function ShareButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const state = useAppSelector(root => root.screenShare.state);
  const isReachable = useAppSelector(root => root.thisPhone.isReachable);
  const offlineReason = useOfflineReason();
  return state === 'live' ? (
    <Button
      label={t('share.stop')}
      variant="destructive"
      onPress={() => dispatch(endShare('stopped'))}
    />
  ) : (
    <Button
      label={t('share.start')}
      busy={state === 'requested'}
      disabledReason={isReachable ? offlineReason : t('share.needsReachable')}
      onPress={() => void dispatch(startShare())}
    />
  );
}

export function SharePhoneScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(({ screenShare }) =>
    'reason' in screenShare ? screenShare.reason : screenShare.state,
  );
  const title = t(`share.${status}.title`);
  const { height, fontScale } = useWindowDimensions();
  const hasIcon = height / fontScale >= MIN_HEIGHT_FOR_ICON;
  const { platform } = useServices().deviceInfo;
  // The banner has Stop too, and in landscape the viewers need the room.
  const isButtonHidden = useIsCompactHeight() && status === 'live';
  useAnnouncement(title);
  return (
    <Screen
      header={<BackHeader title={t('share.title')} />}
      footer={isButtonHidden ? undefined : <ShareButton />}
    >
      <View className="items-center px-3 pb-3">
        {hasIcon && (
          <View className="pb-5 pt-8">
            <IconTile {...APPEARANCES[status]} size="large" />
          </View>
        )}
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text
          color="muted"
          className={`mt-2 text-center ${hasIcon ? 'max-w-72' : ''}`}
        >
          {status === 'live' && platform === 'android'
            ? t('share.live.message.android')
            : t(`share.${status}.message`)}
        </Text>
      </View>
      {status === 'live' ? (
        <ViewerList />
      ) : (
        <Card dividers="tile" className="mt-3">
          {FACTS.map(({ key, ...appearance }) => (
            <Row
              key={key}
              {...appearance}
              title={t(`share.facts.${key}`)}
              detail={t(`share.facts.${key}.detail`)}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
