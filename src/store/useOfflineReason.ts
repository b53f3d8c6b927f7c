import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from './hooks';

/** Returns why the hub's data cannot be changed now, or undefined if it can. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useConnectionStatus() === 'offline'
    ? t('devices.reason.offline')
    : undefined;
}
