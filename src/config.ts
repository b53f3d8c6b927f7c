/** The hub that a fresh install uses. docs/releasing.md says how a release presets its own. */
export const DEFAULT_HUB_URL = 'http://localhost:8000';
