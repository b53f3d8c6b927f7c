import { hubApi } from '../api/generated/endpoints';
import { startUploader } from '../browser/uploader';
import type { Runtime } from '../store/types';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import {
  handoffReceived,
  handoffsLoaded,
  reportSent,
  type Handoff,
} from './handoff-slice';

/** The list is newest first and only the newest item is offered, so one page is enough. */
async function loadHandoffs({
  store: { dispatch },
  socket,
}: Runtime): Promise<void> {
  // An item that is pushed during the request may be newer than the reply.
  const pushedItems: Handoff[] = [];
  const unsubscribe = socket.on('handoff:update', item =>
    pushedItems.push(item),
  );
  const { data, isSuccess } = await dispatch(
    hubApi.endpoints.listHandoffs.initiate(
      {},
      { subscribe: false, forceRefetch: true },
    ),
  );
  unsubscribe();
  if (isSuccess) {
    dispatch(handoffsLoaded(data.items));
    pushedItems.forEach(item => dispatch(handoffReceived(item)));
  }
}

/** Keeps other devices' items current, and sends this phone's. */
export function startHandoffSync(runtime: Runtime): Unsubscribe {
  const { store, socket } = runtime;
  return combineSubscriptions(
    socket.on('handoff:update', item => store.dispatch(handoffReceived(item))),
    socket.isConnected.subscribe(isConnected => {
      if (isConnected) {
        void loadHandoffs(runtime);
      }
    }),
    startUploader(runtime, {
      selectPending: ({ handoff }) =>
        handoff.isReportPending ? handoff.report : null,
      upload: handoffReport =>
        store
          .dispatch(
            hubApi.endpoints.reportHandoff.initiate(
              { handoffReport },
              { track: false },
            ),
          )
          .unwrap(),
      onSettled(report) {
        if (store.getState().handoff.report === report) {
          store.dispatch(reportSent());
        }
      },
    }),
  );
}
