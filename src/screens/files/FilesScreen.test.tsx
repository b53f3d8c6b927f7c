import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeHub } from '../../../test/fake-hub';
import { HOME_DIRECTORY } from '../../../test/fake-hub/features/files';
import { renderApp } from '../../../test/render-app';
import { signOut } from '../../auth/session-actions';

let hub;
let device;

beforeEach(() => {
  hub = createFakeHub();
  device = hub.addDevice();
});

function renderFiles(params = { path: HOME_DIRECTORY }) {
  return renderApp({
    hub,
    route: { name: 'Files', params: { deviceId: device.id, ...params } },
  });
}

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(async () => {});
}

function getFileNames() {
  return screen
    .getAllByRole('button', { name: /^Options for / })
    .map(button =>
      (button.props.accessibilityLabel ?? button.props['aria-label']).replace(
        'Options for ',
        '',
      ),
    );
}

describe('browsing', () => {
  test('starts from Home, the usual folders and the drives', async () => {
    hub.files.addDirectory('Documents');
    await renderFiles({});
    expect(await screen.findByText('Home')).toBeOnTheScreen();
    expect(screen.getByText('Documents')).toBeOnTheScreen();
    expect(screen.getByText('222 GB free of 494 GB')).toBeOnTheScreen();
  });

  test('an entry shows its size and date', async () => {
    hub.files.addFile('a.txt', new Uint8Array(2400), {
      modifiedAt: '2020-03-15T12:00:00Z',
    });
    await renderFiles();
    expect(await screen.findByText('2.4 KB · Mar 15, 2020')).toBeOnTheScreen();
  });

  test('a breadcrumb returns to its folder without listing it again', async () => {
    hub.files.addFile('Projects/plan.txt');
    await renderFiles();
    await press(/^Projects/);
    await press('me', 'link');
    expect(screen.getByRole('heading', { name: 'me' })).toBeOnTheScreen();
    expect(hub.getReceived('files:list')).toHaveLength(2);
  });

  test('sorting by size puts the largest first', async () => {
    hub.files.addFile('a.txt', '1');
    hub.files.addFile('b.txt', '12345');
    await renderFiles();
    await press('Sort');
    await press('Size', 'radio');
    await press('Close');
    await waitFor(() => expect(getFileNames()).toEqual(['b.txt', 'a.txt']));
  });

  test('the switch shows hidden files', async () => {
    hub.files.addFile('.profile');
    await renderFiles();
    await press('More options');
    await press('Show hidden files', 'switch');
    await press('Close');
    expect(await screen.findByText('.profile')).toBeOnTheScreen();
  });

  test('a search without a match says so', async () => {
    hub.files.addFile('a.txt');
    await renderFiles();
    fireEvent.changeText(
      screen.getByLabelText('Search this folder'),
      'invoice',
    );
    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('pulling down shows a new file', async () => {
    await renderFiles();
    await screen.findByText('This folder is empty');
    hub.files.addFile('new.txt');
    await act(async () =>
      screen
        .UNSAFE_getAllByProps({ refreshing: false })
        .at(-1)
        .props.onRefresh(),
    );
    expect(await screen.findByText('new.txt')).toBeOnTheScreen();
  });

  test('the open folder is offered to other devices', async () => {
    const reports = [];
    hub.addRoute('POST /handoffs', ({ body }) => void reports.push(body));
    await renderFiles();
    await waitFor(() =>
      expect(reports).toMatchObject([
        { kind: 'file', deviceId: device.id, ref: HOME_DIRECTORY },
      ]),
    );
  });

  test('a phone offers neither sending nor a terminal', async () => {
    device = hub.addDevice({ kind: 'phone', capabilities: ['files'] });
    await renderFiles();
    await press('More options');
    expect(screen.queryByText('Send a file here')).toBeNull();
    expect(screen.queryByText('Open terminal here')).toBeNull();
  });

  test('"Run agent here" starts a new job in the open folder', async () => {
    hub.files.addDirectory('site');
    await renderFiles({ path: `${HOME_DIRECTORY}/site` });
    await press('More options');
    await press('Run agent here');
    expect(screen.getByRole('heading', { name: 'New job' })).toBeOnTheScreen();
    expect(screen.getByText(`${HOME_DIRECTORY}/site`)).toBeOnTheScreen();
  });
});

describe('errors', () => {
  test.each([
    ['permission_denied', 'No permission'],
    ['file_not_found', 'No longer there'],
    ['device_offline', 'Device went offline'],
    ['permission_lost', 'Permission lost — re-add folder'],
  ])('%s reads "%s"', async (code, expected) => {
    hub.files.refusals.set(HOME_DIRECTORY, code);
    await renderFiles();
    expect(
      await screen.findByRole('heading', { name: expected }),
    ).toBeOnTheScreen();
  });

  test('a folder loads by itself once the device answers again', async () => {
    hub.files.refusals.set(HOME_DIRECTORY, 'device_offline');
    await renderFiles();
    await screen.findByText('Device went offline');
    hub.files.refusals.clear();
    expect(await screen.findByText('This folder is empty')).toBeOnTheScreen();
  });

  test('a listing stays when its device goes offline, with Save disabled', async () => {
    hub.files.addFile('a.txt');
    await renderFiles();
    await screen.findByText('a.txt');
    hub.updateDevice(device.id, { online: false });
    expect(await screen.findByText('Device went offline')).toBeOnTheScreen();
    await press('Options for a.txt');
    expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();
  });

  test.each([
    [{ isBroken: true }, 'This link is broken'],
    [{ isSpecial: true }, 'Special files can’t be opened'],
  ])('opening %j is refused at once', async (fields, expected) => {
    hub.files.addFile('entry', '', fields);
    await renderFiles();
    await press(/^entry/);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('previews', () => {
  test('a path relative to a shell opens its file', async () => {
    hub.files.addFile('site/src/main.py', 'print(1)');
    await renderFiles({
      path: 'src/main.py',
      basePath: `${HOME_DIRECTORY}/site`,
    });
    expect(await screen.findByText('print(1)')).toBeOnTheScreen();
  });

  test('a large text loads only its first part', async () => {
    hub.files.addFile('server.log', 'a line of the log\n'.repeat(500_000));
    await renderFiles({ path: 'server.log' });
    await screen.findAllByText('a line of the log');
    expect(hub.getReceived('files:read')).toHaveLength(1);
  });

  test('a binary file offers Save and Share', async () => {
    hub.files.addFile('ledger.db', new Uint8Array(10));
    await renderFiles({ path: 'ledger.db' });
    expect(
      await screen.findByRole('button', { name: 'Save to this phone' }),
    ).toBeEnabled();
    expect(
      screen.getByRole('button', { name: 'Share with another app' }),
    ).toBeEnabled();
  });

  test('sharing a previewed image downloads it only once', async () => {
    hub.files.addFile('chart.png', 'pixels');
    const { services } = await renderFiles({ path: 'chart.png' });
    await screen.findByRole('img', { name: 'chart.png' });
    await press('Share');
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'chart.png' }),
    );
    expect(hub.files.downloadOffsets).toEqual([0]);
  });

  test('a PDF shows its page number', async () => {
    hub.files.addFile('report.pdf', '%PDF');
    await renderFiles({ path: 'report.pdf' });
    fireEvent(await screen.findByTestId('pdf-view'), 'pageChange', 2, 9);
    expect(screen.getByText('2 of 9')).toBeOnTheScreen();
  });

  test('sign-out clears the previews', async () => {
    hub.files.addFile('report.pdf', '%PDF');
    const { services, store } = await renderFiles({ path: 'report.pdf' });
    await screen.findByTestId('pdf-view');
    await act(() => store.dispatch(signOut()));
    await waitFor(() => expect(services.fileSystem.listPaths()).toEqual([]));
  });

  test('a video is requested with the token, which outlasts its ticket', async () => {
    hub.files.addFile('clip.mp4', 'frames');
    const { store } = await renderFiles({ path: 'clip.mp4' });
    expect(await screen.findByTestId('video-player')).toHaveProp('headers', {
      Authorization: `Bearer ${store.getState().session.token}`,
    });
  });

  test('a video whose address expired carries on where it was', async () => {
    hub.files.addFile('clip.mp4', 'frames');
    await renderFiles({ path: 'clip.mp4' });
    fireEvent(await screen.findByTestId('video-player'), 'progress', 400);
    fireEvent(screen.getByTestId('video-player'), 'error');
    await waitFor(() =>
      expect(screen.getByTestId('video-player')).toHaveProp(
        'startSeconds',
        400,
      ),
    );
    expect(hub.getReceived('files:get')).toHaveLength(2);
  });

  test('a video that fails again at once cannot be shown', async () => {
    hub.files.addFile('clip.mp4', 'frames');
    await renderFiles({ path: 'clip.mp4' });
    fireEvent(await screen.findByTestId('video-player'), 'error');
    await act(async () => {});
    fireEvent(screen.getByTestId('video-player'), 'error');
    expect(
      await screen.findByText('This phone can’t show this file'),
    ).toBeOnTheScreen();
  });
});

describe('transfers', () => {
  async function openArchiveOptions(fields = {}) {
    hub.files.addFile('backup.zip', new Uint8Array(10_000), fields);
    const runtime = await renderFiles();
    await press(/^backup.zip/);
    return runtime;
  }

  test('a file over 2 GB warns first', async () => {
    const { store } = await openArchiveOptions({ size: 2_100_000_000 });
    await press(/^Save/);
    expect(screen.getByText('Download 2.1 GB?')).toBeOnTheScreen();
    expect(store.getState().transfers).toEqual([]);
  });

  test('a lack of space is reported before starting', async () => {
    const { services } = await openArchiveOptions();
    services.fileSystem.freeSize = 0;
    await press(/^Save/);
    expect(
      await screen.findByText(/^Not enough space on this phone/),
    ).toBeOnTheScreen();
    expect(hub.getReceived('files:get')).toEqual([]);
  });

  test('a download shows its progress, and can be cancelled', async () => {
    hub.files.stallOffset = 4000;
    await openArchiveOptions();
    await press(/^Save/);
    await screen.findByText(/^4 KB of 10 KB/);
    await press('Cancel backup.zip');
    expect(screen.queryByText(/of 10 KB/)).toBeNull();
  });

  test('Share opens the share sheet when the file has arrived', async () => {
    const { services } = await openArchiveOptions();
    await press(/^Share/);
    await waitFor(() =>
      expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1),
    );
    expect(services.fileSystem.listPaths('/app')).toEqual([]);
  });

  test('a sent file appears in the open folder', async () => {
    const { services } = await renderFiles();
    await services.fileSystem.writeText('/cache/picked', 'pixels');
    services.filePicker.pickFiles.mockResolvedValue([
      { name: 'photo.jpg', path: '/cache/picked' },
    ]);
    await press('Send a file here');
    expect(
      await screen.findByRole('button', { name: 'Options for photo.jpg' }),
    ).toBeOnTheScreen();
  });

  test('a failed transfer is listed apart from those in progress', async () => {
    const { services } = await openArchiveOptions();
    jest.spyOn(services.fileSystem, 'move').mockRejectedValue(new Error('EIO'));
    await press(/^Save/);
    await press('More options');
    await press('Transfers');
    expect(await screen.findByText('Failed')).toBeOnTheScreen();
    expect(screen.queryByText('In progress')).toBeNull();
  });

  test('clearing the finished transfers keeps the saved file', async () => {
    const { services } = await openArchiveOptions();
    await press(/^Save/);
    await press('More options');
    await press('Transfers');
    await press('Clear finished');
    expect(screen.getByText('No transfers')).toBeOnTheScreen();
    expect(services.fileSystem.listPaths('/app')).toEqual(['/app/backup.zip']);
  });
});
