/** The hub that a fresh install uses. Set it to your own before a release build. */
export const DEFAULT_HUB_URL = 'http://localhost:8000';
