import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { NativeWebPage } from './NativeWebPage';

const mockWebView = {
  props: null,
  reload: jest.fn(),
  goBack: jest.fn(),
  goForward: jest.fn(),
};

jest.mock('react-native-webview', () => ({
  WebView(props) {
    mockWebView.props = props;
    props.ref.current = mockWebView;
    return null;
  },
}));

const FIRST_URL = 'https://example.com/';
const SECOND_URL = 'https://other.example/';

function renderPage() {
  const props = {
    ref: createRef(),
    initialUrl: FIRST_URL,
    isDesktopSite: false,
    onStatusChange: jest.fn(),
    onLoadError: jest.fn(),
    onNavigationBlocked: jest.fn(),
  };
  render(<NativeWebPage {...props} />);
  emitEvent('onLoad', { url: FIRST_URL });
  return props;
}

function emitEvent(name, nativeEvent) {
  act(() => mockWebView.props[name]({ nativeEvent, preventDefault() {} }));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('the page gets no bridge, no script and no file access', () => {
  renderPage();
  expect(
    Object.keys(mockWebView.props).filter(name =>
      /^(onMessage|inject)/.test(name),
    ),
  ).toEqual([]);
  expect(mockWebView.props.allowFileAccess).toBe(false);
});

test.each([
  [{ url: SECOND_URL }, true],
  [{ url: 'file:///etc/hosts' }, false],
  [{ url: 'intent://scan#Intent;end' }, false],
  [{ url: 'data:text/html,x', isTopFrame: true }, false],
  [{ url: 'about:srcdoc', isTopFrame: false }, true],
  [{ url: 'file:///etc/hosts', isTopFrame: false }, false],
])('the request %j is allowed: %s', (request, isAllowed) => {
  renderPage();
  expect(mockWebView.props.onShouldStartLoadWithRequest(request)).toBe(
    isAllowed,
  );
});

test('loading the current URL reloads it', () => {
  const { ref } = renderPage();
  act(() => ref.current.loadUrl(FIRST_URL));
  expect(mockWebView.reload).toHaveBeenCalled();
});

test('the first URL loads again after a link has led away from it', () => {
  const { ref } = renderPage();
  const { source } = mockWebView.props;
  emitEvent('onLoad', { url: SECOND_URL });
  act(() => ref.current.loadUrl(FIRST_URL));
  expect(mockWebView.props.source.uri).toBe(FIRST_URL);
  expect(mockWebView.props.source).not.toEqual(source);
});

test('on iOS, a history change does not finish a pending load', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { onStatusChange } = renderPage();
  emitEvent('onLoadStart', { url: SECOND_URL });
  emitEvent('onLoad', { url: SECOND_URL, loading: true });
  expect(onStatusChange.mock.lastCall[0].progress).toBeLessThan(1);
});

describe('after a failed load on iOS', () => {
  function renderFailedPage() {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const props = renderPage();
    emitEvent('onLoadStart', { url: SECOND_URL });
    emitEvent('onError', { url: FIRST_URL, description: 'No host' });
    return props;
  }

  test('the error names the requested URL', () => {
    expect(renderFailedPage().onLoadError).toHaveBeenCalledWith({
      url: SECOND_URL,
      description: 'No host',
    });
  });

  test('going forward finishes loading the next page', () => {
    const { ref, onStatusChange } = renderFailedPage();
    ref.current.goForward();
    emitEvent('onLoad', { url: `${FIRST_URL}next` });
    expect(onStatusChange.mock.lastCall[0]).toMatchObject({
      url: `${FIRST_URL}next`,
      progress: 1,
    });
  });

  test('going back returns to the page that is still loaded', () => {
    renderFailedPage().ref.current.goBack();
    expect(mockWebView.reload).toHaveBeenCalled();
    expect(mockWebView.goBack).not.toHaveBeenCalled();
  });
});
