import { useCallback } from 'react';
import { useToast } from '../components';
import { i18n } from '../i18n';
import { useOpenTab } from '../navigation/hooks';
import { useAppDispatch } from '../store/hooks';
import { normalizeWebUrl } from './address';
import { tabOpened } from './tabs-slice';

/** Returns a function that shows an http(s) URL in a Browser tab, and refuses any other text. */
export function useOpenUrl(): (url: string) => void {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const showToast = useToast();
  return useCallback(
    url => {
      const webUrl = normalizeWebUrl(url);
      if (webUrl === null) {
        showToast(i18n.t('browser.unsupportedUrl'));
      } else {
        dispatch(tabOpened(webUrl));
        openTab('Browser');
      }
    },
    [dispatch, openTab, showToast],
  );
}
