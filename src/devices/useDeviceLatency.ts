import { useEffect, useState } from 'react';
import { useRuntime } from '../store/hooks';

const PING_INTERVAL_MS = 5000;

/** Measures the round trip to a device in milliseconds while `isEnabled` is true. */
export function useDeviceLatency(
  deviceId: string,
  isEnabled: boolean,
): number | undefined {
  const { socket } = useRuntime();
  const [latencyMs, setLatencyMs] = useState<number>();
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    function measureLatency(): void {
      const startedAt = Date.now();
      socket.request('device:ping', { deviceId }).then(
        () => setLatencyMs(Date.now() - startedAt),
        () => setLatencyMs(undefined),
      );
    }
    measureLatency();
    const timer = setInterval(measureLatency, PING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deviceId, isEnabled, socket]);
  return isEnabled ? latencyMs : undefined;
}
