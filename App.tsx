import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AppRoot } from './src/navigation/AppRoot';
import type { Services } from './src/services';
import { startRuntime } from './src/store/runtime';
import type { Runtime } from './src/store/types';

interface AppProps {
  services: Services;
}

/** The entry point supplies `services` and the safe area's insets. */
export function App({ services }: AppProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => {
    const startup = startRuntime(services);
    void startup.then(setRuntime);
    return () => void startup.then(({ stop }) => stop());
  }, [services]);
  return runtime ? <AppRoot runtime={runtime} /> : null;
}
