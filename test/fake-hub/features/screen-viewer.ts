import { HubError } from '../../../src/api/hub-error';
import type { EventPayload, Schemas } from '../../../src/api/types';
import type { Rect } from '../../../src/screen-viewer/geometry';
import { toArrayBuffer } from '../../../src/utils/bytes';
import type { FakeClient, FakeHub } from '../fake-hub';
import {
  CHART_WINDOW,
  drawChart,
  drawWallpaper,
  PICTURE_SIZE,
} from './screen-picture';

interface FakeStream {
  client: FakeClient;
  request: EventPayload<'screen:open'>;
  display: Schemas['ScreenDisplay'];
  sequence: number;
  wallpaperId: number;
}

/** A scripted computer: a wallpaper, and a chart that changes with each click or key. */
class FakeScreenHost {
  displays: Schemas['ScreenDisplay'][] = [
    {
      id: 'main',
      name: 'Built-in display',
      width: 1920,
      height: 1080,
      isPrimary: true,
    },
    {
      id: 'side',
      name: 'Studio monitor',
      width: 2560,
      height: 1440,
      isPrimary: false,
    },
  ];
  windows: Schemas['ScreenWindow'][] = [
    {
      id: 'report',
      title: 'Quarterly report',
      application: 'Numbers',
      displayId: 'main',
      bounds: { x: 144, y: 120, width: 1200, height: 816 },
      isMinimized: false,
    },
    {
      id: 'build',
      title: 'npm run build',
      application: 'Terminal',
      displayId: 'side',
      bounds: { x: 192, y: 160, width: 1600, height: 1088 },
      isMinimized: true,
    },
  ];
  clipboardText = '';
  /** Every action that was applied, oldest first. */
  readonly actions: EventPayload<'screen:input'>['actions'] = [];
  readonly streams = new Map<string, FakeStream>();

  private readonly inputSequences = new Map<string, number>();
  private chartStep = 0;

  open(
    request: EventPayload<'screen:open'>,
    client: FakeClient,
  ): Schemas['ScreenOpened'] {
    const stream = {
      client,
      request,
      display: this.findDisplay(request.displayId),
      sequence: 0,
      wallpaperId: 0,
    };
    this.streams.set(request.streamId, stream);
    this.sendFrame(stream);
    return {
      displays: this.displays,
      displayId: stream.display.id,
      inputSequence: this.inputSequences.get(request.sessionId),
    };
  }

  getStream(streamId: string): FakeStream {
    const stream = this.streams.get(streamId);
    if (stream === undefined) {
      throw new HubError('not_found', `No stream ${streamId}`);
    }
    return stream;
  }

  /** Ends every stream, as the computer or the hub would. */
  closeStreams(reason: string): void {
    this.streams.forEach(({ client }, streamId) =>
      client.emit('stream:close', { streamId, reason }),
    );
    this.streams.clear();
  }

  selectDisplay(stream: FakeStream, displayId: string): void {
    if (this.findDisplay(displayId) !== stream.display) {
      stream.display = this.findDisplay(displayId);
      this.sendFrame(stream);
    }
  }

  applyInput({
    streamId,
    sequence,
    actions,
  }: EventPayload<'screen:input'>): void {
    const stream = this.getStream(streamId);
    const { sessionId, mode } = stream.request;
    if (mode === 'view') {
      throw new HubError('view_only', 'The stream is view-only');
    }
    if (sequence > (this.inputSequences.get(sessionId) ?? 0)) {
      this.inputSequences.set(sessionId, sequence);
      this.actions.push(...actions);
    }
    stream.client.emit('screen:inputAck', { streamId, sequence });
    if (actions.some(action => action.type !== 'move')) {
      this.chartStep += 1;
      this.sendFrame(stream, { isChartOnly: true });
    }
  }

  sendFrame(stream: FakeStream, { isChartOnly = false } = {}): void {
    const { id: displayId, width, height } = stream.display;
    const scale = width / PICTURE_SIZE.width;
    stream.sequence += 1;
    const createImage = (id: number, rect: Rect, jpeg: ArrayBuffer) => ({
      jpeg: new Uint8Array(jpeg),
      image: {
        id,
        x: rect.x * scale,
        y: rect.y * scale,
        width: rect.width * scale,
        height: rect.height * scale,
        pixelWidth: rect.width,
        pixelHeight: rect.height,
        byteLength: jpeg.byteLength,
      },
    });
    const chartId = 2 * stream.sequence + 1;
    const parts = [
      createImage(chartId, CHART_WINDOW, drawChart(this.chartStep)),
    ];
    if (!isChartOnly) {
      stream.wallpaperId = 2 * stream.sequence;
      parts.push(
        createImage(
          stream.wallpaperId,
          { x: 0, y: 0, ...PICTURE_SIZE },
          drawWallpaper(),
        ),
      );
    }
    stream.client.emit('screen:frame', {
      streamId: stream.request.streamId,
      sequence: stream.sequence,
      displayId,
      width,
      height,
      images: parts.map(part => part.image),
      data: toArrayBuffer(Buffer.concat(parts.map(part => part.jpeg))),
      layers: [{ id: 0, imageIds: [stream.wallpaperId, chartId] }],
    });
  }

  private findDisplay(displayId?: string | null): Schemas['ScreenDisplay'] {
    return (
      this.displays.find(display => display.id === displayId) ??
      this.displays[0]
    );
  }
}

export function installScreenViewer(hub: FakeHub): FakeScreenHost {
  const host = new FakeScreenHost();
  hub.on('screen:open', (request, client) => {
    if (!hub.getDevice(request.deviceId).online) {
      throw new HubError('device_offline', 'Device went offline');
    }
    return host.open(request, client);
  });
  hub.observe('stream:close', ({ streamId }) => host.streams.delete(streamId));
  hub.on('screen:configure', ({ streamId, displayId }) =>
    host.selectDisplay(host.getStream(streamId), displayId),
  );
  hub.on('screen:refresh', ({ streamId }) =>
    host.sendFrame(host.getStream(streamId)),
  );
  hub.on('screen:input', input => host.applyInput(input));
  hub.on('screen:capture', () => ({ data: drawChart(0) }));
  hub.on('screen:windows', () => ({ windows: host.windows }));
  hub.on('screen:raiseWindow', ({ windowId }) => {
    const raisedWindow = host.windows.find(({ id }) => id === windowId);
    if (raisedWindow === undefined) {
      throw new HubError('not_found', `No window ${windowId}`);
    }
    return raisedWindow;
  });
  hub.on('screen:readClipboard', () => ({ text: host.clipboardText }));
  hub.on('screen:writeClipboard', ({ text }) => {
    host.clipboardText = text;
  });
  return host;
}
