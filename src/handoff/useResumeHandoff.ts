import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '../browser/useOpenUrl';
import { useToast } from '../components';
import { useDevice, useUnavailableReason } from '../devices/useDevice';
import { useAppNavigation } from '../navigation/hooks';
import { useAppDispatch } from '../store/hooks';
import { handoffDismissed, type Handoff } from './handoff-slice';

/**
 * Returns a function that opens `handoff` and dismisses it. While its device cannot be reached,
 * the item stays on offer. The opened screen reports a shell, path or job that no longer exists.
 */
export function useResumeHandoff(handoff: Handoff): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const { kind, ref } = handoff;
  const deviceId = handoff.deviceId ?? '';
  const host = useDevice(deviceId);
  const reason = useUnavailableReason(
    deviceId,
    kind === 'file' ? 'files' : 'terminal',
  );

  return () => {
    if (kind === 'url') {
      openUrl(ref);
    } else if (kind === 'job') {
      navigation.navigate('JobDetail', { jobId: ref });
    } else if (host === undefined) {
      showToast(t('handoff.deviceRemoved'));
    } else if (reason !== undefined) {
      showToast(t('handoff.unavailable', { device: host.name, reason }));
      return;
    } else if (kind === 'file') {
      navigation.navigate('Files', { deviceId, path: ref });
    } else {
      navigation.navigate('Terminal', { deviceId, terminalId: ref });
    }
    dispatch(handoffDismissed(handoff));
  };
}
