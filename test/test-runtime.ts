import { startRuntime } from '../src/store/runtime';
import type { StartedRuntime } from '../src/store/runtime';
import { createFakeHub } from './fake-hub';
import { createFakeServices } from './services';

export interface TestRuntimeOptions {
  hub?: ReturnType<typeof createFakeHub>;
  /** Pass an earlier runtime's services to simulate a restart. */
  services?: ReturnType<typeof createFakeServices>;
  isSignedIn?: boolean;
}

const startedRuntimes: StartedRuntime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach(runtime => runtime.stop()));

// The store batches notifications until the next frame, which must run before Jest's teardown.
afterAll(() => {
  jest.useRealTimers();
  return new Promise(resolve => requestAnimationFrame(resolve));
});

/** Resolves once the device list has loaded or the connection has failed. */
function waitForFirstSync({
  store,
  connection,
}: StartedRuntime): Promise<void> {
  return new Promise(resolve => {
    function resolveIfSettled(): void {
      const { devices, session } = store.getState();
      const status = connection.status.get();
      if (
        session.token === null ||
        status === 'offline' ||
        (status === 'online' &&
          (devices.syncedAt !== null || devices.hasLoadFailed))
      ) {
        resolve();
      }
    }
    store.subscribe(resolveIfSettled);
    connection.status.subscribe(resolveIfSettled);
    resolveIfSettled();
  });
}

/** Starts the app's store and connection on a fake hub, without any UI. */
export async function startTestRuntime({
  hub = createFakeHub(),
  services = createFakeServices(hub),
  isSignedIn = true,
}: TestRuntimeOptions = {}) {
  if (isSignedIn && (await services.keychain.getToken()) === null) {
    await services.keychain.setToken(hub.createSession().token);
  }
  const runtime = await startRuntime(services);
  startedRuntimes.push(runtime);
  await waitForFirstSync(runtime);
  return { ...runtime, hub, services };
}
