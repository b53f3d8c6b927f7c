import type { Capability, Device, EventPayload } from '../api/types';
import { Emitter, ObservableValue } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';
import { getConnectionCommand } from './connection-transition';
import type { ConnectionInputs } from './connection-transition';
import type { HubSocket } from './hub-socket';

export const HEARTBEAT_INTERVAL_MS = 10_000;
const UNANSWERED_CODES = ['hub_unreachable', 'device_offline'];

/** `connecting` lasts until the first attempt succeeds or fails. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export type DeviceIdentity = Pick<
  EventPayload<'device:register'>,
  'deviceId' | 'name' | 'platform'
>;

/** Keeps this phone connected, registered and present, as its inputs dictate. */
export class HubConnection {
  readonly status = new ObservableValue<ConnectionStatus>('connecting');
  /** The hub's message while it refuses this phone. */
  readonly refusal = new ObservableValue<string | undefined>(undefined);
  /** Reports this phone's record after each registration. */
  readonly registrations = new Emitter<Device>();

  private inputs?: ConnectionInputs;
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private readonly capabilities = new Map<Capability, string | undefined>();

  constructor(
    private readonly socket: HubSocket,
    private readonly getIdentity: () => Promise<DeviceIdentity>,
  ) {
    socket.isConnected.subscribe(isConnected => {
      clearInterval(this.heartbeatTimer);
      if (isConnected) {
        this.heartbeatTimer = setInterval(
          () => this.sendHeartbeat(),
          HEARTBEAT_INTERVAL_MS,
        );
      }
      this.refusal.set(undefined);
      this.status.set(isConnected ? 'online' : 'connecting');
    });
    socket.failures.subscribe(({ code, message }) => {
      this.refusal.set(UNANSWERED_CODES.includes(code) ? undefined : message);
      this.status.set('offline');
    });
    socket.handle('device:ping', () => ({}));
  }

  update(inputs: ConnectionInputs): void {
    const command = getConnectionCommand(this.inputs, inputs);
    this.inputs = inputs;
    if (command === 'connect') {
      this.connect();
    } else if (command === 'register') {
      this.refreshRegistration();
    } else if (command === 'disconnect') {
      // Android stops timers in the background, so this must not be deferred.
      this.socket.emit('device:leave', {});
      this.socket.disconnect();
    }
    if (inputs.networkType === 'none') {
      this.status.set('offline');
    }
  }

  /** Offers `capability` to other devices, or withholds it with `unavailableReason`. */
  setCapability(
    capability: Capability,
    unavailableReason?: string,
  ): Unsubscribe {
    this.capabilities.set(capability, unavailableReason);
    this.refreshRegistration();
    return () => {
      this.capabilities.delete(capability);
      this.refreshRegistration();
    };
  }

  private connect(): void {
    if (this.inputs?.token) {
      this.status.set('connecting');
      this.socket.connect(this.inputs.hubUrl, this.inputs.token, () =>
        this.register(),
      );
    }
  }

  private async register(): Promise<void> {
    const identity = await this.getIdentity();
    const entries = [...this.capabilities];
    const device = await this.socket.request('device:register', {
      ...identity,
      kind: 'phone',
      reachable: this.inputs?.isReachable ?? false,
      capabilities: entries.flatMap(([capability, reason]) =>
        reason === undefined ? [capability] : [],
      ),
      unavailableCapabilities: entries.flatMap(([capability, reason]) =>
        reason === undefined ? [] : [{ capability, reason }],
      ),
    });
    this.registrations.emit(device);
  }

  private refreshRegistration(): void {
    this.register().catch(() => this.reconnectIfOpen());
  }

  private sendHeartbeat(): void {
    this.socket
      .request('device:heartbeat', {})
      .catch(() => this.reconnectIfOpen());
  }

  /** Replaces a socket that looks open but does not answer. */
  private reconnectIfOpen(): void {
    if (this.socket.isConnected.get()) {
      this.connect();
    }
  }
}
