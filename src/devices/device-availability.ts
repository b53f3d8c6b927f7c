import type { Capability, Device } from '../api/types';
import { i18n } from '../i18n';
import type { ConnectionStatus } from '../realtime/hub-connection';

const PHONE_LIMITS: Partial<
  Record<Capability, `devices.reason.phone${'Control' | 'Terminal' | 'Agent'}`>
> = {
  screenControl: 'devices.reason.phoneControl',
  terminal: 'devices.reason.phoneTerminal',
  agent: 'devices.reason.phoneAgent',
};

/** Returns why `capability` cannot be used now, or undefined if it can. */
export function getUnavailableReason(
  device: Device | undefined,
  capability: Capability,
  status: ConnectionStatus,
): string | undefined {
  if (device === undefined) {
    return i18n.t('devices.reason.removed');
  }
  const phoneLimit = device.kind === 'phone' && PHONE_LIMITS[capability];
  if (phoneLimit) {
    return i18n.t(phoneLimit);
  }
  if (status !== 'online') {
    return i18n.t(`devices.reason.${status}`);
  }
  if (!device.online) {
    return i18n.t('devices.reason.deviceOffline');
  }
  if (device.capabilities.includes(capability)) {
    return undefined;
  }
  const entry = device.unavailableCapabilities.find(
    item => item.capability === capability,
  );
  // The desktop client also prints its reasons in a terminal, so it puts commands in backticks.
  return (
    entry?.reason.replace(/`([^`]+)`/g, '“$1”') ??
    i18n.t('devices.reason.unsupported')
  );
}
