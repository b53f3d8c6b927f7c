import type { FakeHub } from '../fake-hub';

export function installBrowser(_hub: FakeHub) {}
