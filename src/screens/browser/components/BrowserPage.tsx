import Unplug from 'lucide-react-native/icons/unplug';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { formatHost, normalizeWebUrl } from '../../../browser/address';
import { visitRecorded } from '../../../browser/history-slice';
import { tabUpdated, type Tab } from '../../../browser/tabs-slice';
import { useOpenUrl } from '../../../browser/useOpenUrl';
import {
  EmptyState,
  Text,
  useAnnouncement,
  useToast,
} from '../../../components';
import { useServices } from '../../../services';
import type { PageStatus, WebPageHandle } from '../../../services/browser';
import { useAppDispatch } from '../../../store/hooks';

/** Android reports a failed load as finished first, and redirects finish before they leave. */
const VISIT_DELAY_MS = 300;

/** The system ends pages to free memory. A second exit within this time is a crash. */
const CRASH_INTERVAL_MS = 10_000;

export interface PageState extends Omit<PageStatus, 'url' | 'title'> {
  /** Why the error page is shown instead of the page. */
  errorDescription: string | null;
}

export const INITIAL_PAGE_STATE: PageState = {
  progress: 0,
  canGoBack: false,
  canGoForward: false,
  errorDescription: null,
};

interface BrowserPageProps {
  tab: Tab & { url: string };
  isActive: boolean;
  /** Called only while `isActive`. */
  onStateChange: (state: PageState) => void;
  ref?: Ref<WebPageHandle>;
}

/** One tab's page. It keeps the tab's URL and title current and records visits. */
export function BrowserPage({
  tab,
  isActive,
  onStateChange,
  ref,
}: BrowserPageProps): ReactElement {
  const { t } = useTranslation();
  const { WebPage } = useServices();
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const pageRef = useRef<WebPageHandle>(null);
  const lastExitTimeRef = useRef(0);
  const [state, setState] = useState(INITIAL_PAGE_STATE);
  const [mountCount, setMountCount] = useState(0);
  const [hasCrashed, setHasCrashed] = useState(false);
  const isLoaded = state.progress === 1 && state.errorDescription === null;

  useAnnouncement(
    isActive && state.errorDescription !== null
      ? t('browser.page.errorTitle')
      : undefined,
  );

  function updateState(changes: Partial<PageState>): void {
    setState(previous => ({ ...previous, ...changes }));
  }

  function loadUrl(url: string): void {
    dispatch(tabUpdated({ id: tab.id, url }));
    updateState({ progress: 0, errorDescription: null });
    setHasCrashed(false);
    pageRef.current?.loadUrl(url);
  }

  useImperativeHandle(ref, () => ({
    loadUrl,
    goBack() {
      updateState({ errorDescription: null });
      pageRef.current?.goBack();
    },
    goForward() {
      updateState({ errorDescription: null });
      pageRef.current?.goForward();
    },
    stopLoading: () => pageRef.current?.stopLoading(),
  }));

  useEffect(() => {
    if (isActive) {
      onStateChange(state);
    }
  }, [isActive, state, onStateChange]);

  const recordVisit = useEffectEvent(() =>
    dispatch(visitRecorded(tab.url, tab.title)),
  );
  useEffect(() => {
    if (isLoaded) {
      const timer = setTimeout(recordVisit, VISIT_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isLoaded, tab.url]);

  function handleStatusChange({
    url,
    title,
    ...changes
  }: Partial<PageStatus>): void {
    const webUrl = url === undefined ? null : normalizeWebUrl(url);
    dispatch(tabUpdated({ id: tab.id, url: webUrl ?? undefined, title }));
    updateState(changes);
  }

  function handleLoadError({
    url,
    description,
  }: {
    url: string;
    description: string;
  }): void {
    handleStatusChange({ url, title: '', progress: 1 });
    updateState({ errorDescription: description });
  }

  function handleProcessExit(): void {
    if (Date.now() - lastExitTimeRef.current < CRASH_INTERVAL_MS) {
      setHasCrashed(true);
      setState({
        ...INITIAL_PAGE_STATE,
        progress: 1,
        errorDescription: t('browser.page.crashed'),
      });
    } else {
      setMountCount(mountCount + 1);
      setState(INITIAL_PAGE_STATE);
    }
    lastExitTimeRef.current = Date.now();
  }

  return (
    <View
      // View flattening would detach and reattach the WebView at every tab switch.
      collapsable={false}
      aria-hidden={!isActive}
      pointerEvents={isActive ? 'auto' : 'none'}
      className={isActive ? 'absolute inset-0' : 'absolute inset-0 opacity-0'}
    >
      {!hasCrashed && (
        <WebPage
          key={mountCount}
          ref={pageRef}
          initialUrl={tab.url}
          isDesktopSite={tab.isDesktopSite}
          onStatusChange={handleStatusChange}
          onLoadError={handleLoadError}
          onProcessExit={handleProcessExit}
          onOpenWindow={url => isActive && openUrl(url)}
          onNavigationBlocked={() =>
            isActive && showToast(t('browser.unsupportedUrl'))
          }
        />
      )}
      {state.errorDescription !== null && (
        <ScrollView
          className="absolute inset-0 bg-background"
          contentContainerClassName="grow"
        >
          <EmptyState
            icon={Unplug}
            tone="warning"
            title={t('browser.page.errorTitle')}
            message={
              hasCrashed
                ? undefined
                : t('browser.page.errorMessage', { host: formatHost(tab.url) })
            }
            action={{
              label: t('common.retry'),
              onPress: () => loadUrl(tab.url),
            }}
          >
            <Text variant="detail" selectable className="pt-2 text-center">
              {state.errorDescription}
            </Text>
          </EmptyState>
        </ScrollView>
      )}
    </View>
  );
}
