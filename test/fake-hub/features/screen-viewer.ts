import type { FakeHub } from '../fake-hub';

export function installScreenViewer(_hub: FakeHub) {}
