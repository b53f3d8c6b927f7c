import type { Services } from '../../src/services';
import type { FakeHub } from '../fake-hub';
import { createBrowserServices } from './browser';
import { createCoreServices } from './core';
import { createFilesServices } from './files';
import { createPhoneShareServices } from './phone-share';

export function createFakeServices(hub: FakeHub) {
  return {
    ...createCoreServices(hub),
    ...createFilesServices(hub),
    ...createPhoneShareServices(),
    ...createBrowserServices(),
  } satisfies Services;
}
