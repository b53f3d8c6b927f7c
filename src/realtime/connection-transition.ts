/** Everything that decides whether, and as what, the phone is connected. */
export interface ConnectionInputs {
  hubUrl: string;
  token: string | null;
  networkType: string;
  /** In the foreground, or behind one of the app's own system dialogs. */
  isActive: boolean;
  isForeground: boolean;
  isReachable: boolean;
}

export type ConnectionCommand = 'connect' | 'register' | 'disconnect' | 'none';

function shouldConnect(inputs: ConnectionInputs): boolean {
  return (
    inputs.token !== null && inputs.isActive && inputs.networkType !== 'none'
  );
}

export function getConnectionCommand(
  previous: ConnectionInputs | undefined,
  next: ConnectionInputs,
): ConnectionCommand {
  const wasConnecting = previous !== undefined && shouldConnect(previous);
  if (!shouldConnect(next)) {
    return wasConnecting ? 'disconnect' : 'none';
  }
  if (
    !wasConnecting ||
    previous.token !== next.token ||
    previous.hubUrl !== next.hubUrl ||
    // A socket on the previous network would stay silent until it timed out.
    previous.networkType !== next.networkType
  ) {
    return 'connect';
  }
  // Android stops the heartbeat timer behind a dialog, so presence may have expired.
  const hasReturned = next.isForeground && !previous.isForeground;
  return hasReturned || previous.isReachable !== next.isReachable
    ? 'register'
    : 'none';
}
