import { useIsFocused } from '@react-navigation/native';

import type { Schemas } from '../api/types';
import { useUnavailableReason } from '../devices/useDevice';
import { useListTerminalsQuery } from './terminal-api';

const POLL_INTERVAL_MS = 5000;

/** Returns a computer's terminals while it is reachable and the calling screen is focused. */
export function useTerminalSessions(
  deviceId: string,
): Schemas['TerminalSession'][] | undefined {
  const isAvailable = useUnavailableReason(deviceId, 'terminal') === undefined;
  const isFocused = useIsFocused();
  const { data } = useListTerminalsQuery(deviceId, {
    skip: !isAvailable || !isFocused,
    pollingInterval: POLL_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });
  return isAvailable ? data : undefined;
}
