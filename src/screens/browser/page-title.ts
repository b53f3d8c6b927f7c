import { formatHost } from '../../browser/address';
import { i18n } from '../../i18n';

/** Falls back to the host for an untitled page. */
export function getPageTitle({
  url,
  title,
}: {
  url: string | null;
  title: string;
}): string {
  return url === null ? i18n.t('browser.newTab') : title || formatHost(url);
}
