import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeHub } from '../../../test/fake-hub';
import { press } from '../../../test/press';
import { renderApp } from '../../../test/render-app';
import { HubError } from '../../api/hub-error';

function renderBookmarks(hub = createFakeHub()) {
  hub.browser.addBookmark({ url: 'https://example.com/news', title: 'News' });
  hub.browser.addBookmark({
    url: 'https://example.com/api',
    title: 'Reference',
    folder: 'Work / Docs',
  });
  return renderApp({ hub, route: { name: 'Bookmarks', params: {} } });
}

async function importFile(services, file) {
  services.pickedFile.current = file;
  await press('Import bookmarks');
}

test('a nested bookmark is reached through its folders and opens in a tab', async () => {
  const { services } = await renderBookmarks();
  await press('Work');
  await press('Docs');
  await press(/^Reference/, 'link');
  expect(services.pages[0].initialUrl).toBe('https://example.com/api');
});

test('a search covers every folder', async () => {
  await renderBookmarks();
  fireEvent.changeText(screen.getByLabelText('Search all bookmarks'), 'refer');
  expect(
    await screen.findByText('example.com · Work / Docs'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('News')).toBeNull();
});

test('a typed address is added to the list', async () => {
  await renderBookmarks();
  await press('Add bookmark');
  fireEvent.changeText(
    screen.getByLabelText('Address'),
    ' Rail.example.net/times ',
  );
  await press('Save');
  expect(await screen.findByText('rail.example.net/times')).toBeOnTheScreen();
});

test('adding a duplicate keeps the form open with the reason', async () => {
  await renderBookmarks();
  await press('Add bookmark');
  fireEvent.changeText(screen.getByLabelText('Address'), 'example.com/news');
  await press('Save');
  expect(
    await screen.findByText('This page is already in your bookmarks'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('example.com/news')).toBeOnTheScreen();
});

test('a deleted bookmark leaves the list', async () => {
  await renderBookmarks();
  await press('Delete News');
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('News')).toBeNull());
});

test('a deleted bookmark does not wait for the list to be fetched again', async () => {
  const { hub } = await renderBookmarks();
  await press('Delete News');
  hub.addRoute('GET /bookmarks', () =>
    Promise.reject(new HubError('unavailable', 'Down')),
  );
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('News')).toBeNull());
});

test('offline, the list stays and cannot be changed', async () => {
  const { services } = await renderBookmarks();
  await screen.findByText('News');
  await act(async () => services.networkType.set('none'));
  expect(screen.getByRole('button', { name: 'Delete News' })).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Import bookmarks' }),
  ).toBeDisabled();
});

test('a failed load is repeated by Retry', async () => {
  const hub = createFakeHub();
  const listFolders = jest.fn(() => ({ items: [], nextCursor: null }));
  hub.addRoute(
    'GET /bookmarks/folders',
    listFolders.mockRejectedValueOnce(new HubError('unavailable', 'Down')),
  );
  await renderBookmarks(hub);
  await press('Retry');
  expect(await screen.findByText('News')).toBeOnTheScreen();
});

describe('an import', () => {
  const text =
    '<DT><A HREF="https://example.com/new">New</A><DT><A HREF="place:sort=8">Recent</A>';

  test('reports its counts', async () => {
    const { services } = await renderBookmarks();
    await importFile(services, { isTooLarge: false, text });
    expect(await screen.findByText('1 added, 1 skipped')).toBeOnTheScreen();
  });

  test('announces its counts to a screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const { services } = await renderBookmarks();
    await importFile(services, { isTooLarge: false, text });
    await waitFor(() =>
      expect(announce).toHaveBeenCalledWith('1 added, 1 skipped'),
    );
  });

  test.each([
    [{ isTooLarge: true }, 'This file is too large. The limit is 5 MB.'],
    [{ isTooLarge: false, text: '' }, /This file holds no bookmarks/],
  ])('of %j says what is wrong', async (file, message) => {
    const { services } = await renderBookmarks();
    await importFile(services, file);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('still reports its counts after its sheet was closed', async () => {
    const { hub, services } = await renderBookmarks();
    let finishImport;
    hub.addRoute(
      'POST /bookmarks/import',
      () => new Promise(resolve => (finishImport = resolve)),
    );
    await importFile(services, { isTooLarge: false, text });
    await press('Keep browsing');
    await act(async () => finishImport({ addedCount: 2, skippedCount: 0 }));
    expect(await screen.findByText('2 added, 0 skipped')).toBeOnTheScreen();
  });

  test('shows the refusal of the hub', async () => {
    const { hub, services } = await renderBookmarks();
    hub.addRoute('POST /bookmarks/import', () =>
      Promise.reject(new HubError('limit_exceeded', 'Too many')),
    );
    await importFile(services, { isTooLarge: false, text });
    expect(await screen.findByText('Too many')).toBeOnTheScreen();
  });
});

test('a file that cannot be decoded names the expected encoding', async () => {
  const { services } = await renderBookmarks();
  jest
    .spyOn(services, 'pickTextFile')
    .mockRejectedValue(new Error('The picked file is not valid UTF-8'));
  await press('Import bookmarks');
  expect(await screen.findByText(/read as UTF-8 text/)).toBeOnTheScreen();
});
