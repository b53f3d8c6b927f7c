import type { FakeHub } from '../fake-hub';

export function installTerminal(_hub: FakeHub) {}
