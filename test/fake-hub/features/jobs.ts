import type { FakeHub } from '../fake-hub';

export function installJobs(_hub: FakeHub) {}
