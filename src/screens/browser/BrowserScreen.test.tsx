import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '../../../test/press';
import { renderApp } from '../../../test/render-app';
import { changeHub, signOut } from '../../auth/session-actions';
import { MAX_TAB_COUNT, tabOpened } from '../../browser/tabs-slice';
import { MAX_MOUNTED_TAB_COUNT } from './hooks/useMountedTabs';

const PAGE_URL = 'https://example.com/docs';

async function renderBrowser() {
  const runtime = await renderApp();
  await press('Browser', 'tab');
  return runtime;
}

async function renderPage() {
  const runtime = await renderBrowser();
  await submitAddress('Example.com/docs');
  return { ...runtime, page: runtime.services.pages[0] };
}

async function typeAddress(text) {
  await press(/^Address/);
  fireEvent.changeText(screen.getByLabelText('Search or enter address'), text);
}

async function submitAddress(text) {
  await typeAddress(text);
  await act(async () =>
    fireEvent(
      screen.getByLabelText('Search or enter address'),
      'submitEditing',
    ),
  );
}

function finishLoad(page, status) {
  return act(async () =>
    page.props.onStatusChange({ progress: 1, title: 'Docs', ...status }),
  );
}

async function openTabs(store, tabCount) {
  for (let index = 0; index < tabCount; index++) {
    await act(async () =>
      store.dispatch(tabOpened(`https://site${index}.example/`)),
    );
  }
}

function listMountedUrls(services) {
  return services.pages.map(page => page.initialUrl);
}

describe('the URL bar', () => {
  test('loads a second address in the same page', async () => {
    const { services, page } = await renderPage();
    await submitAddress('localhost:3000');
    expect(listMountedUrls(services)).toEqual([PAGE_URL]);
    expect(page.commands).toEqual(['http://localhost:3000/']);
  });

  test('refuses another scheme and keeps the text', async () => {
    const { services } = await renderBrowser();
    await submitAddress('file:///etc/hosts');
    expect(
      screen.getByText('Only http and https addresses open here'),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('file:///etc/hosts')).toBeOnTheScreen();
    expect(services.pages).toEqual([]);
  });

  test('asks for a search engine before the first search only', async () => {
    const { services } = await renderBrowser();
    await submitAddress('train times');
    expect(services.pages).toEqual([]);
    await press('Ecosia', 'radio');
    await submitAddress('weather');
    expect(listMountedUrls(services)).toEqual([
      'https://www.ecosia.org/search?q=train+times',
    ]);
    expect(services.pages[0].commands).toEqual([
      'https://www.ecosia.org/search?q=weather',
    ]);
  });

  test('suggests a page once although it is bookmarked and visited', async () => {
    const { hub } = await renderBrowser();
    const visitedAt = new Date().toISOString();
    hub.browser.addBookmark({ url: PAGE_URL, title: 'Deploy guide' });
    hub.browser.addVisit({ url: PAGE_URL, title: 'Deploy guide', visitedAt });
    hub.browser.addVisit({
      url: 'https://example.com/log',
      title: 'Deploy log',
      visitedAt,
    });
    await typeAddress('depl');
    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Deploy/ })).toHaveLength(
        2,
      ),
    );
  });

  test('shows the lock only after an https page has loaded', async () => {
    const { page } = await renderPage();
    expect(
      screen.getByRole('button', { name: 'Address, example.com' }),
    ).toBeOnTheScreen();
    await finishLoad(page);
    expect(
      screen.getByRole('button', { name: /Secure connection/ }),
    ).toBeOnTheScreen();
  });

  test('marks a redirect to http as not secure', async () => {
    const { page } = await renderPage();
    await finishLoad(page, { url: 'http://other.example/' });
    expect(
      screen.getByRole('button', {
        name: 'Address, other.example, Not secure',
      }),
    ).toBeOnTheScreen();
  });
});

describe('a page', () => {
  test('that has loaded is recorded in the history and offered to other devices', async () => {
    const { hub, page } = await renderPage();
    await finishLoad(page);
    await waitFor(() =>
      expect(hub.browser.history).toMatchObject([
        { url: PAGE_URL, title: 'Docs' },
      ]),
    );
    expect(hub.handoff.reports.at(-1)).toMatchObject({
      kind: 'url',
      ref: PAGE_URL,
      title: 'Docs',
    });
  });

  test('that failed offers Retry', async () => {
    const { page } = await renderPage();
    await act(async () =>
      page.props.onLoadError({ url: PAGE_URL, description: 'Timed out' }),
    );
    expect(screen.getByText('Timed out')).toBeOnTheScreen();
    await press('Retry');
    expect(page.commands).toEqual([PAGE_URL]);
    expect(screen.queryByText('Can’t open this page')).toBeNull();
  });

  test('whose process ends is mounted again at its current URL', async () => {
    const { services, page } = await renderPage();
    await finishLoad(page, { url: 'https://example.com/next' });
    await act(async () => page.props.onProcessExit());
    expect(services.pages).not.toContain(page);
    expect(listMountedUrls(services)).toEqual(['https://example.com/next']);
  });

  test('whose process ends twice is not reloaded in a loop', async () => {
    const { services, page } = await renderPage();
    await act(async () => page.props.onProcessExit());
    await act(async () => services.pages[0].props.onProcessExit());
    expect(services.pages).toEqual([]);
    expect(screen.getByText('The page stopped working.')).toBeOnTheScreen();
  });

  test('opens a new window as a tab', async () => {
    const { services, page } = await renderPage();
    await act(async () => page.props.onOpenWindow('https://other.example/'));
    expect(listMountedUrls(services)).toEqual([
      PAGE_URL,
      'https://other.example/',
    ]);
  });

  test('cannot open a window with another scheme', async () => {
    const { services, page } = await renderPage();
    await act(async () => page.props.onOpenWindow('file:///etc/hosts'));
    expect(listMountedUrls(services)).toEqual([PAGE_URL]);
  });

  test('is mounted again as a desktop site', async () => {
    const { services, page } = await renderPage();
    await press('Browser menu');
    await press('Desktop site', 'switch');
    expect(services.pages).not.toContain(page);
    expect(services.pages[0].props.isDesktopSite).toBe(true);
  });

  test('is shared through the system sheet', async () => {
    const { services } = await renderPage();
    await press('Browser menu');
    await press('Share');
    expect(services.shareSheet.shareUrl).toHaveBeenCalledWith(PAGE_URL);
  });
});

describe('tabs', () => {
  test('keep only the most recent pages mounted', async () => {
    const { store, services } = await renderBrowser();
    await openTabs(store, MAX_MOUNTED_TAB_COUNT + 1);
    expect(services.pages).toHaveLength(MAX_MOUNTED_TAB_COUNT);
    expect(listMountedUrls(services)).not.toContain('https://site0.example/');
  });

  test('send toolbar commands to the selected page', async () => {
    const { store, services } = await renderBrowser();
    await openTabs(store, 2);
    await finishLoad(services.pages[0], { canGoBack: true });
    await press('Docs', 'tab');
    await press('Previous page');
    expect(services.pages.map(page => page.commands)).toEqual([['goBack'], []]);
  });

  test('past the limit open once the user closes one', async () => {
    const { store, services } = await renderBrowser();
    await openTabs(store, MAX_TAB_COUNT + 1);
    expect(
      screen.getByText('Close one to open site20.example.'),
    ).toBeOnTheScreen();
    await press('Close site3.example');
    expect(listMountedUrls(services)).toContain('https://site20.example/');
  });

  test('of another device open from the switcher', async () => {
    const { hub, services } = await renderBrowser();
    await press(/^Show tabs/);
    await act(async () =>
      hub.browser.replaceTabs(hub.addDevice().id, [
        { url: PAGE_URL, title: 'Docs' },
      ]),
    );
    await press(/^Docs/, 'link');
    expect(listMountedUrls(services)).toEqual([PAGE_URL]);
  });
});

test.each([
  ['signing out', signOut()],
  ['changing the hub', changeHub('https://other.example')],
])("%s deletes the sites' data after their pages close", async (_, action) => {
  const { store, services } = await renderPage();
  const mountedPageCounts = [];
  services.clearSiteData = async () =>
    mountedPageCounts.push(services.pages.length);
  await act(async () => store.dispatch(action));
  await waitFor(() => expect(mountedPageCounts).toEqual([0]));
});
