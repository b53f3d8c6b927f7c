import type { Services } from '../../../src/services';
import { createBrowserServices } from './browser';
import { createCoreServices } from './core';
import { createFilesServices } from './files';
import { createPhoneShareServices } from './phone-share';

export function createPreviewServices(): Services {
  return {
    ...createCoreServices(),
    ...createFilesServices(),
    ...createPhoneShareServices(),
    ...createBrowserServices(),
  };
}
