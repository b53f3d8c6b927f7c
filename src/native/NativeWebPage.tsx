import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type {
  ShouldStartLoadRequest,
  WebViewErrorEvent,
  WebViewProgressEvent,
} from 'react-native-webview/lib/WebViewTypes';
import { normalizeWebUrl } from '../browser/address';
import type { WebPageProps } from '../services/browser';

/** The library passes any URL outside this list to `Linking`, without asking the handler. */
const ALL_ORIGINS = ['*'];

/** What a page may put into its own frames, besides web URLs. */
const INLINE_FRAME_URL = /^(about|blob|data):/;

/** Android has no desktop content mode. */
const ANDROID_DESKTOP_USER_AGENT =
  'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';

const INITIAL_PROGRESS = 0.1;

/** Without `onMessage` and injected scripts, the library gives the page no bridge to the app. */
export function NativeWebPage({
  initialUrl,
  isDesktopSite,
  onStatusChange,
  onLoadError,
  onProcessExit,
  onOpenWindow,
  onNavigationBlocked,
  ref,
}: WebPageProps): ReactElement {
  const isAndroid = Platform.OS === 'android';
  const webViewRef = useRef<WebView>(null);
  const committedUrlRef = useRef<string | null>(null);
  /** iOS reports an error with the previous page's URL. */
  const requestedUrlRef = useRef(initialUrl);
  /** iOS adds no history entry for a failed load, and keeps the previous page. */
  const hasUncommittedErrorRef = useRef(false);
  const [source, setSource] = useState<{ uri: string; method?: 'GET' }>({
    uri: initialUrl,
  });

  useImperativeHandle(ref, () => ({
    loadUrl(url) {
      hasUncommittedErrorRef.current = false;
      if (url === committedUrlRef.current) {
        webViewRef.current?.reload();
      } else {
        // Only a changed `source` loads, and links may have led away from an equal `uri`.
        setSource(({ method }) => ({
          uri: url,
          method: method ? undefined : 'GET',
        }));
      }
    },
    goBack() {
      if (hasUncommittedErrorRef.current) {
        hasUncommittedErrorRef.current = false;
        webViewRef.current?.reload();
      } else {
        webViewRef.current?.goBack();
      }
    },
    goForward() {
      hasUncommittedErrorRef.current = false;
      webViewRef.current?.goForward();
    },
    stopLoading: () => webViewRef.current?.stopLoading(),
  }));

  function handleShouldStartLoad({
    url,
    isTopFrame,
  }: ShouldStartLoadRequest): boolean {
    if (normalizeWebUrl(url) !== null) {
      return true;
    }
    // Android does not set `isTopFrame`.
    if (isTopFrame === false) {
      return INLINE_FRAME_URL.test(url);
    }
    onNavigationBlocked();
    return false;
  }

  /** Android reports a start when the URL is committed, and iOS before it sends the request. */
  function handleLoadStart({
    url,
    canGoBack,
    canGoForward,
  }: WebViewNavigation): void {
    if (isAndroid) {
      committedUrlRef.current = url;
      onStatusChange({ url, canGoBack, canGoForward });
    } else {
      requestedUrlRef.current = url;
      onStatusChange({ url, progress: INITIAL_PROGRESS });
    }
  }

  function handleLoadEnd(
    event: Omit<WebViewNavigation, 'navigationType'>,
  ): void {
    const { url, title, canGoBack, canGoForward } = event;
    if (!hasUncommittedErrorRef.current) {
      committedUrlRef.current = url;
      onStatusChange({ url, title, canGoBack, canGoForward, progress: 1 });
    }
  }

  /**
   * iOS also reports `pushState` as a finished load, with the URL of any pending request.
   * Trusting that would put a lock beside an address that the page does not belong to.
   */
  function handleLoad(event: WebViewNavigation): void {
    if (isAndroid || !event.loading) {
      handleLoadEnd(event);
    }
  }

  function handleProgress({ nativeEvent }: WebViewProgressEvent): void {
    if (nativeEvent.progress < 1) {
      onStatusChange({ progress: nativeEvent.progress });
    } else {
      handleLoadEnd(nativeEvent);
    }
  }

  function handleError(event: WebViewErrorEvent): void {
    // Suppresses the library's own error view.
    event.preventDefault();
    if (!isAndroid) {
      hasUncommittedErrorRef.current = true;
      onStatusChange({ canGoBack: Boolean(committedUrlRef.current) });
    }
    onLoadError({
      url: isAndroid ? event.nativeEvent.url : requestedUrlRef.current,
      description: event.nativeEvent.description,
    });
  }

  return (
    <WebView
      ref={webViewRef}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleShouldStartLoad}
      onLoadStart={event => handleLoadStart(event.nativeEvent)}
      onLoad={event => handleLoad(event.nativeEvent)}
      onLoadProgress={handleProgress}
      onError={handleError}
      onOpenWindow={event => onOpenWindow(event.nativeEvent.targetUrl)}
      onRenderProcessGone={onProcessExit}
      onContentProcessDidTerminate={onProcessExit}
      renderLoading={() => <></>}
      contentMode={isDesktopSite ? 'desktop' : 'mobile'}
      userAgent={
        isAndroid && isDesktopSite ? ANDROID_DESKTOP_USER_AGENT : undefined
      }
      allowFileAccess={false}
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      decelerationRate="normal"
      allowsBackForwardNavigationGestures
      allowsFullscreenVideo
      allowsInlineMediaPlayback
    />
  );
}
