import type { FakeHub } from '../fake-hub';

export function installHandoff(_hub: FakeHub) {}
