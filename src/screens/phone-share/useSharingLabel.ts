import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';

/** Returns "Sharing this app · 1 viewer", or undefined unless a share is live. */
export function useSharingLabel(): string | undefined {
  const { t } = useTranslation();
  const { state, viewers } = useAppSelector(root => root.screenShare);
  if (state !== 'live') {
    return undefined;
  }
  return viewers.length === 0
    ? t('share.banner')
    : t('share.banner.viewers', { count: viewers.length });
}
