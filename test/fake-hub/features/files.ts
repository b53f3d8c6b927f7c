import type { FakeHub } from '../fake-hub';

export function installFiles(_hub: FakeHub) {}
