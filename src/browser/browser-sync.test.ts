import { waitFor } from '@testing-library/react-native';
import { startTestRuntime } from '../../test/test-runtime';
import { HubError } from '../api/hub-error';
import { signOut } from '../auth/session-actions';
import { clearHistory } from './browser-sync';
import { MAX_QUEUED_VISIT_COUNT, visitRecorded } from './history-slice';
import { selectTabs, tabOpened, tabUpdated } from './tabs-slice';

const URL_A = 'https://example.com/a';
const URL_B = 'https://example.com/b';

function listUrls(items) {
  return items.map(item => item.url);
}

async function startOfflineRuntime() {
  const runtime = await startTestRuntime();
  runtime.services.networkType.set('none');
  return runtime;
}

afterEach(() => jest.useRealTimers());

describe('tabs', () => {
  test('reach the hub without credentials and without start pages', async () => {
    const { store, hub } = await startTestRuntime();
    store.dispatch(tabOpened('https://me:secret@example.com/a'));
    store.dispatch(tabOpened(null));
    await waitFor(() => expect(listUrls(hub.browser.tabs)).toEqual([URL_A]));
  });

  test('reach the hub with a title that it accepts', async () => {
    const { store, hub } = await startTestRuntime();
    const { id } = store.dispatch(tabOpened(URL_A)).payload;
    store.dispatch(tabUpdated({ id, title: `\0${'🙂'.repeat(300)}` }));
    await waitFor(() =>
      expect(hub.browser.tabs[0].title).toBe('🙂'.repeat(249)),
    );
  });

  test('are restored after a restart', async () => {
    const { store, hub, services, stop } = await startTestRuntime();
    store.dispatch(tabOpened(URL_A));
    stop();
    const restarted = await startTestRuntime({ hub, services });
    expect(listUrls(selectTabs(restarted.store.getState()))).toEqual([URL_A]);
  });
});

describe('history', () => {
  test('that was queued offline survives a restart and is then uploaded', async () => {
    const { store, hub, services, stop } = await startOfflineRuntime();
    store.dispatch(visitRecorded(URL_A, 'A'));
    stop();
    expect(hub.browser.history).toEqual([]);

    services.networkType.set('wifi');
    await startTestRuntime({ hub, services });
    await waitFor(() => expect(listUrls(hub.browser.history)).toEqual([URL_A]));
  });

  test('keeps the newest visits of a full queue, and uploads them all', async () => {
    const { store, hub, services } = await startOfflineRuntime();
    for (let index = 0; index <= MAX_QUEUED_VISIT_COUNT; index++) {
      store.dispatch(visitRecorded(`${URL_A}/${index}`, ''));
    }
    services.networkType.set('wifi');
    await waitFor(() => expect(store.getState().historyQueue).toEqual([]));
    expect(hub.browser.history).toHaveLength(MAX_QUEUED_VISIT_COUNT);
    expect(hub.browser.history.at(-1).url).toBe(`${URL_A}/1`);
  });

  test('is sent again after a temporary failure', async () => {
    const { store, hub } = await startTestRuntime();
    jest.useFakeTimers();
    const handleUpload = jest
      .fn()
      .mockRejectedValueOnce(new HubError('unavailable', 'Down'));
    hub.addRoute('POST /history', handleUpload);
    store.dispatch(visitRecorded(URL_A, 'A'));
    await waitFor(() => expect(store.getState().historyQueue).toEqual([]));
    expect(handleUpload).toHaveBeenCalledTimes(2);
  });

  test('that the hub refuses does not block later visits', async () => {
    const { store, hub } = await startTestRuntime();
    const handleUpload = jest
      .fn()
      .mockRejectedValueOnce(new HubError('invalid_request', 'Bad'));
    hub.addRoute('POST /history', handleUpload);
    store.dispatch(visitRecorded(URL_A, 'A'));
    store.dispatch(visitRecorded(URL_B, 'B'));
    await waitFor(() => expect(handleUpload).toHaveBeenCalledTimes(2));
    expect(listUrls(handleUpload.mock.lastCall[0].body.visits)).toEqual([
      URL_B,
    ]);
  });

  test('that is still queued is dropped by a clear', async () => {
    const { store, hub } = await startTestRuntime();
    hub.addRoute('POST /history', () =>
      Promise.reject(new HubError('unavailable', 'Down')),
    );
    store.dispatch(visitRecorded(URL_A, 'A'));
    await store.dispatch(clearHistory());
    expect(store.getState().historyQueue).toEqual([]);
  });

  test('that is still queued does not outlive the session', async () => {
    const { store } = await startOfflineRuntime();
    store.dispatch(visitRecorded(URL_A, 'A'));
    store.dispatch(signOut());
    expect(store.getState().historyQueue).toEqual([]);
  });
});
