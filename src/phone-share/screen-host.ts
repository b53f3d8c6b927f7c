import { HubError } from '../api/hub-error';
import type { EventPayload, EventResult } from '../api/types';
import { i18n } from '../i18n';
import type { Runtime } from '../store/types';
import { combineSubscriptions } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';
import { FrameBroadcaster } from './frame-broadcaster';
import { endShare } from './share-actions';
import { shareFailed, viewerJoined, viewerLeft } from './share-slice';
import { DISPLAY_ID, ViewerStream } from './viewer-stream';

export const MAX_VIEWER_COUNT = 8;
const CONTROL_EVENTS = [
  'screen:raiseWindow',
  'screen:readClipboard',
  'screen:writeClipboard',
] as const;

function refuseControl(): never {
  throw new HubError('view_only', i18n.t('devices.reason.phoneControl'));
}

/** Serves the screen events for as long as the store's share is live. */
export class ScreenHost {
  private broadcaster?: FrameBroadcaster;

  constructor(private readonly runtime: Runtime) {}

  start(): Unsubscribe {
    const { store, socket, services, activity } = this.runtime;
    this.announceCapability();
    return combineSubscriptions(
      store.subscribe(() => this.followState()),
      activity.isActive.subscribe(() => this.followState()),
      services.isForeground.subscribe(isForeground =>
        this.followForeground(isForeground),
      ),
      services.screenCapture.onCaptureStop(() =>
        store.dispatch(endShare('system')),
      ),
      socket.handle('screen:open', request => this.openStream(request)),
      socket.handle('screen:capture', () => this.getScreenshot()),
      socket.handle('screen:windows', () => ({ windows: [] })),
      ...CONTROL_EVENTS.map(event => socket.handle(event, refuseControl)),
      () => this.stopBroadcast(),
    );
  }

  private followState(): void {
    const { store, services, activity } = this.runtime;
    const { screenShare, thisPhone } = store.getState();
    const isLive = screenShare.state === 'live';
    if (isLive && !this.broadcaster) {
      this.broadcaster = new FrameBroadcaster(services.screenCapture, () =>
        store.dispatch(shareFailed('failed')),
      );
      this.announceCapability();
    } else if (!isLive && this.broadcaster) {
      this.stopBroadcast();
      this.announceCapability();
    }
    if (!activity.isActive.get()) {
      store.dispatch(endShare('background'));
    } else if (!thisPhone.isReachable) {
      store.dispatch(endShare('unreachable'));
    }
  }

  /**
   * Android reports no further change when the user leaves from inside a picker, so a live share
   * makes no exception for the app's own dialogs. The consent dialog opens before it is live.
   */
  private followForeground(isForeground: boolean): void {
    if (!isForeground && this.broadcaster) {
      const { store, activity } = this.runtime;
      store.dispatch(
        endShare(activity.isActive.get() ? 'systemDialog' : 'background'),
      );
    }
  }

  private stopBroadcast(): void {
    if (this.broadcaster) {
      this.broadcaster.closeViewers();
      this.broadcaster = undefined;
      this.runtime.services.screenCapture.stopCapture();
    }
  }

  private announceCapability(): void {
    this.runtime.connection.setCapability(
      'screenView',
      this.broadcaster ? undefined : i18n.t('share.notSharing'),
    );
  }

  private openStream({
    streamId,
    mode,
    origin,
  }: EventPayload<'screen:open'>): EventResult<'screen:open'> {
    const { store, socket } = this.runtime;
    const { broadcaster } = this;
    if (mode !== 'view') {
      refuseControl();
    }
    if (!broadcaster || !origin) {
      throw new HubError('capability_unavailable', i18n.t('share.notSharing'));
    }
    if (broadcaster.viewers.size >= MAX_VIEWER_COUNT) {
      throw new HubError(
        'limit_exceeded',
        i18n.t('share.viewerLimit', { count: MAX_VIEWER_COUNT }),
      );
    }
    const stream = socket.createStream(streamId);
    stream.onClose(() => {
      broadcaster.viewers.delete(streamId);
      store.dispatch(viewerLeft(streamId));
    });
    broadcaster.addViewer(new ViewerStream(stream));
    const { deviceId, name } = origin;
    store.dispatch(
      viewerJoined({ streamId, deviceId, name, joinedAt: Date.now() }),
    );
    // Each frame carries its own size, which changes when the phone rotates.
    return { displays: [], displayId: DISPLAY_ID };
  }

  private getScreenshot(): EventResult<'screen:capture'> {
    const picture = this.broadcaster?.picture;
    if (!picture) {
      throw new HubError('capture_failed', i18n.t('share.notSharing'));
    }
    return { data: picture.data };
  }
}
