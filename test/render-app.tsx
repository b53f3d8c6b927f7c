import { act, render } from '@testing-library/react-native';
import { AppRoot } from '../src/navigation/AppRoot';
import type { AppParams } from '../src/navigation/types';
import { startTestRuntime } from './test-runtime';
import type { TestRuntimeOptions } from './test-runtime';

interface RenderAppOptions extends TestRuntimeOptions {
  /** A route to open above the tabs. */
  route?: { name: keyof AppParams; params?: object };
}

/** Renders the whole app on a fake hub, signed in and connected by default. */
export async function renderApp({ route, ...options }: RenderAppOptions = {}) {
  const runtime = await startTestRuntime(options);
  const initialState = route && { index: 1, routes: [{ name: 'Tabs' }, route] };
  render(<AppRoot runtime={runtime} initialState={initialState} />);
  await act(async () => {});
  return runtime;
}
