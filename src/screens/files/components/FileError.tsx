import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  useAnnouncement,
} from '../../../components';
import { getErrorCode, getErrorMessage } from '../../../i18n/error-message';

const ERROR_ICONS = {
  permission_denied: Lock,
  permission_lost: Lock,
  file_not_found: FileQuestion,
  broken_link: Unlink,
  device_offline: Unplug,
  hub_unreachable: WifiOff,
  phone_full: HardDrive,
};

function hasHint(code: string | undefined): code is keyof typeof ERROR_ICONS {
  return code !== undefined && code in ERROR_ICONS;
}

interface FileErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces content that could not be loaded. */
export function FileErrorState({
  error,
  onRetry,
}: FileErrorProps): ReactElement {
  const { t } = useTranslation();
  const code = getErrorCode(error);
  const reason = (error as Error).message;
  useAnnouncement(getErrorMessage(error));
  return (
    <ScrollView contentContainerClassName="grow px-2">
      <EmptyState
        icon={hasHint(code) ? ERROR_ICONS[code] : TriangleAlert}
        tone={hasHint(code) ? 'warning' : 'danger'}
        title={getErrorMessage(error)}
        message={
          hasHint(code) ? t(`files.hint.${code}`, { reason }) : undefined
        }
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

interface LostGrantStateProps {
  onShowRoots: () => void;
}

/** Replaces a directory of this phone whose grant is lost, which no retry brings back. */
export function LostGrantState({
  onShowRoots,
}: LostGrantStateProps): ReactElement {
  const { t } = useTranslation();
  const title = t('error.permission_lost');
  useAnnouncement(title);
  return (
    <ScrollView contentContainerClassName="grow px-2">
      <EmptyState
        icon={Lock}
        tone="warning"
        title={title}
        message={t('files.lostGrant.message')}
        action={{ label: t('files.lostGrant.action'), onPress: onShowRoots }}
      />
    </ScrollView>
  );
}

/** Stands above content that is no longer current. */
export function FileErrorBanner({
  error,
  onRetry,
}: FileErrorProps): ReactElement {
  const { t } = useTranslation();
  const code = getErrorCode(error);
  return (
    <View className="px-4 pb-3">
      <Banner
        icon={hasHint(code) ? ERROR_ICONS[code] : TriangleAlert}
        tone="warning"
        title={getErrorMessage(error)}
        action={
          <Button label={t('common.retry')} variant="plain" onPress={onRetry} />
        }
      />
    </View>
  );
}
