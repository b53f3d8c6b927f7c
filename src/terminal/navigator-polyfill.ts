/** @xterm/headless reads these two properties on import, and React Native defines neither. */
const runtime = globalThis as {
  navigator?: { userAgent?: string; platform?: string };
};

runtime.navigator ??= {};
runtime.navigator.userAgent ??= 'ReactNative';
runtime.navigator.platform ??= 'ReactNative';

export {};
