export { expect } from '@playwright/test';

export { openDevice, setForeground, signIn } from './app';
export { test } from './fixtures';
export { readHomeFile } from './home-file';
export { captureScreenshots, PHONE_SIZES } from './screenshot';
