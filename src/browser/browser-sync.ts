import { hubApi } from '../api/generated/endpoints';
import type { AppThunk, Runtime } from '../store/types';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { getSyncedUrl } from './address';
import { visitsRemoved } from './history-slice';
import { selectTabs, type Tab } from './tabs-slice';
import { startUploader } from './uploader';

/** The hub's limit for one request. */
const MAX_VISITS_PER_UPLOAD = 100;

function startTabUpload(runtime: Runtime): Unsubscribe {
  let uploadedTabs: Tab[] | undefined;
  return startUploader(runtime, {
    selectPending: state =>
      selectTabs(state) === uploadedTabs ? null : selectTabs(state),
    upload(localTabs) {
      const tabs = localTabs.flatMap(tab => {
        const url = getSyncedUrl(tab.url ?? '');
        return url === null ? [] : [{ url, title: tab.title }];
      });
      return runtime.store
        .dispatch(
          hubApi.endpoints.replaceTabs.initiate(
            { tabList: { tabs } },
            { track: false },
          ),
        )
        .unwrap();
    },
    onSettled(tabs) {
      uploadedTabs = tabs;
    },
  });
}

function startHistoryUpload(runtime: Runtime): Unsubscribe {
  const { dispatch } = runtime.store;
  return startUploader(runtime, {
    selectPending: ({ historyQueue }) =>
      historyQueue.length === 0
        ? null
        : historyQueue.slice(0, MAX_VISITS_PER_UPLOAD),
    upload: visits =>
      dispatch(
        hubApi.endpoints.uploadHistory.initiate(
          { historyUpload: { visits } },
          { track: false },
        ),
      ).unwrap(),
    onSettled: visits => dispatch(visitsRemoved(visits)),
  });
}

export function startBrowserSync(runtime: Runtime): Unsubscribe {
  const { store, socket } = runtime;
  return combineSubscriptions(
    startTabUpload(runtime),
    startHistoryUpload(runtime),
    socket.on('tabs:update', () =>
      store.dispatch(hubApi.util.invalidateTags(['tabs'])),
    ),
  );
}

/** Deletes the account's history on the hub, and the visits that this phone has queued. */
export function clearHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(visitsRemoved(getState().historyQueue));
    await dispatch(
      hubApi.endpoints.clearHistory.initiate(undefined, { track: false }),
    ).unwrap();
  };
}
