import type { Schemas } from '../api/types';
import { PROTOCOL_VERSION } from '../realtime/hub-socket';
import type { NetworkService } from '../services/core';

const HEALTH_TIMEOUT_MS = 8000;

/** The part of the check that failed. `auth.hub.PROBLEM.title` and `.detail` describe it. */
export type HubProblem =
  'address' | 'certificate' | 'server' | 'incompatible' | 'websocket';

export type HubCheckResult =
  { health: Schemas['Health'] } | { problem: HubProblem };

async function fetchHealth(
  network: NetworkService,
  hubUrl: string,
): Promise<HubCheckResult> {
  const healthUrl = `${hubUrl}/health`;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), HEALTH_TIMEOUT_MS);
  try {
    const response = await network.fetch(
      new Request(healthUrl, { signal: controller.signal }),
    );
    if (response.status >= 500) {
      return { problem: 'server' };
    }
    const health = await response.json().catch(() => null);
    return typeof health?.version === 'string' &&
      typeof health.protocolVersion === 'number'
      ? { health }
      : { problem: 'incompatible' };
  } catch {
    const isCertificate =
      !controller.signal.aborted &&
      (await network.hasCertificateError(healthUrl));
    return { problem: isCertificate ? 'certificate' : 'address' };
  } finally {
    clearTimeout(timer);
  }
}

/** The hub refuses the empty token, and that refusal can only arrive over a WebSocket. */
async function canOpenWebSocket(
  network: NetworkService,
  hubUrl: string,
): Promise<boolean> {
  const transport = network.createSocket(hubUrl, {
    token: '',
    protocolVersion: PROTOCOL_VERSION,
  });
  const isOpen = await new Promise<boolean>(resolve => {
    transport.on('connect', () => resolve(true));
    transport.on('connect_error', error => resolve('data' in error));
    transport.on('disconnect', () => resolve(false));
    transport.connect();
  });
  transport.disconnect();
  return isOpen;
}

/** Checks the address, the health reply and the WebSocket upgrade, in that order. */
export async function checkHub(
  network: NetworkService,
  hubUrl: string,
): Promise<HubCheckResult> {
  const result = await fetchHealth(network, hubUrl);
  return 'health' in result && !(await canOpenWebSocket(network, hubUrl))
    ? { problem: 'websocket' }
    : result;
}
