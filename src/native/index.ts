import type { Services } from '../services';
import { createBrowserServices } from './browser';
import { createCoreServices } from './core';
import { createFilesServices } from './files';
import { createPhoneShareServices } from './phone-share';

export function createNativeServices(): Services {
  return {
    ...createCoreServices(),
    ...createFilesServices(),
    ...createPhoneShareServices(),
    ...createBrowserServices(),
  };
}
