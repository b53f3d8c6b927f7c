export { expect } from '@playwright/test';

export { openDevice, setForeground, signIn } from './app';
export { test } from './fixtures';
export { captureScreenshots, PHONE_SIZES } from './screenshot';
