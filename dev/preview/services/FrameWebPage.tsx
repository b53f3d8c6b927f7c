import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import type { WebPageProps } from '../../../src/services/browser';

const FRAME_STYLE = { flex: 1, border: 0, background: 'white' };

/** Resolves to the page's title, or to '' without CORS. Rejects if the host does not answer. */
async function fetchTitle(url: string, signal: AbortSignal): Promise<string> {
  try {
    const response = await fetch(url, { signal });
    return new DOMParser().parseFromString(await response.text(), 'text/html')
      .title;
  } catch {
    await fetch(url, { signal, mode: 'no-cors' });
    return '';
  }
}

/**
 * The preview's stand-in for the phone's WebView. A cross-origin frame reveals nothing, so it
 * tracks only the URLs that the app loads, and sites that forbid framing stay blank.
 */
export function FrameWebPage({
  initialUrl,
  onStatusChange,
  onLoadError,
  ref,
}: WebPageProps): ReactElement {
  const [history, setHistory] = useState({ urls: [initialUrl], index: 0 });
  const [frame, setFrame] = useState<{ url: string; key: number }>();
  const { urls, index } = history;
  const url = urls[index];

  useImperativeHandle(ref, () => ({
    loadUrl: nextUrl =>
      setHistory(
        nextUrl === url
          ? { urls, index }
          : { urls: [...urls.slice(0, index + 1), nextUrl], index: index + 1 },
      ),
    goBack: () => setHistory({ urls, index: index - 1 }),
    goForward: () => setHistory({ urls, index: index + 1 }),
    stopLoading: () => onStatusChange({ progress: 1 }),
  }));

  const loadPage = useEffectEvent(async (signal: AbortSignal) => {
    const canGoForward = index < urls.length - 1;
    onStatusChange({ url, progress: 0.3, canGoBack: index > 0, canGoForward });
    try {
      const title = await fetchTitle(url, signal);
      setFrame(previous => ({ url, key: (previous?.key ?? 0) + 1 }));
      onStatusChange({ title, progress: 1 });
    } catch {
      if (!signal.aborted) {
        onLoadError({ url, description: 'net::ERR_CONNECTION_FAILED' });
      }
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadPage(controller.signal);
    return () => controller.abort();
  }, [history]);

  return (
    <iframe
      key={frame?.key}
      title={url}
      src={frame?.url}
      sandbox="allow-scripts allow-forms"
      referrerPolicy="no-referrer"
      style={FRAME_STYLE}
    />
  );
}
