import { useEffect, useImperativeHandle, useState } from 'react';
import type {
  BrowserServices,
  PickedTextFile,
  WebPageProps,
} from '../../src/services/browser';

/** A mounted WebView. A test plays the page through `props`. */
export interface FakePage {
  props: WebPageProps;
  /** The URL that it was mounted with. */
  initialUrl: string;
  /** What the app asked of the page: a URL to load, 'goBack', 'goForward' or 'stopLoading'. */
  commands: string[];
}

export interface FakeBrowserServices extends BrowserServices {
  pages: FakePage[];
  /** What the picker returns. Null means that the user cancels. */
  pickedFile: { current: PickedTextFile | null };
}

export function createBrowserServices(): FakeBrowserServices {
  const pages: FakePage[] = [];
  const pickedFile: FakeBrowserServices['pickedFile'] = { current: null };

  function WebPage(props: WebPageProps): null {
    const [page] = useState<FakePage>({
      props,
      initialUrl: props.initialUrl,
      commands: [],
    });
    page.props = props;
    useImperativeHandle(props.ref, () => ({
      loadUrl: url => page.commands.push(url),
      goBack: () => page.commands.push('goBack'),
      goForward: () => page.commands.push('goForward'),
      stopLoading: () => page.commands.push('stopLoading'),
    }));
    useEffect(() => {
      pages.push(page);
      return () => void pages.splice(pages.indexOf(page), 1);
    }, [page]);
    return null;
  }

  return {
    WebPage,
    clearSiteData: async () => {},
    pickTextFile: async () => pickedFile.current,
    pages,
    pickedFile,
  };
}
