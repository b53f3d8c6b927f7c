import type { Scene } from '../../src/screen-viewer/scene';
import { ScreenSession } from '../../src/screen-viewer/screen-session';
import type { ScreenAction } from '../../src/screen-viewer/screen-types';
import { createFakeHub } from '../fake-hub';
import { startTestRuntime } from '../test-runtime';

export const advance = (duration = 0) =>
  jest.advanceTimersByTimeAsync(duration);

/** Starts a session against the fake hub. It needs Jest's fake timers. */
export async function startSession({
  hub = createFakeHub(),
  isDrawing = true,
} = {}) {
  const device = hub.addDevice();
  const { socket } = await startTestRuntime({ hub });
  const session = new ScreenSession(socket, device.id, {
    mode: 'control',
    quality: 'auto',
    viewport: { pixelWidth: 1170, pixelHeight: 2000 },
  });
  const scenes: Scene[] = [];
  const inputErrorCodes: string[] = [];
  session.scenes.subscribe(scene => {
    scenes.push(scene);
    if (isDrawing) {
      session.acknowledge(scene);
    }
  });
  session.inputErrors.subscribe(({ code }) => inputErrorCodes.push(code));
  session.start();
  await advance();
  const host = hub.screenViewer;
  return {
    hub,
    host,
    device,
    socket,
    session,
    scenes,
    inputErrorCodes,
    getState: () => session.status.get().state,
    getStreamId: () => [...host.streams.keys()][0],
    /** Sends `action`, which the host never receives. */
    async sendLostInput(action: ScreenAction) {
      hub.on('screen:input', () => {});
      session.sendInput(action);
      await advance();
      hub.on('screen:input', input => host.applyInput(input));
    },
  };
}
