import { FakeHub } from './fake-hub';
import { installAuth } from './features/auth';
import { installBrowser } from './features/browser';
import { installDevices } from './features/devices';
import { installFiles } from './features/files';
import { installHandoff } from './features/handoff';
import { installJobs } from './features/jobs';
import { installScreenViewer } from './features/screen-viewer';
import { installTerminal } from './features/terminal';

export type { FakeClient, FakeHub } from './fake-hub';

/** Each feature's installer may return its state, which tests reach by that key. */
export function createFakeHub() {
  const hub = new FakeHub();
  installAuth(hub);
  installDevices(hub);
  return Object.assign(hub, {
    browser: installBrowser(hub),
    files: installFiles(hub),
    handoff: installHandoff(hub),
    jobs: installJobs(hub),
    screenViewer: installScreenViewer(hub),
    terminal: installTerminal(hub),
  });
}
