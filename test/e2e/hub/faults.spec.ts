import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  connectSocket,
  createFrame,
  openScreenStream,
} from '../../../bench/hub/sockets';
import { startLinkProxy } from '../../../bench/support/link-proxy';
import { readResidentBytes } from '../../../bench/support/process-usage';
import { createAccount } from '../../../dev/harness/account';
import { expect } from '../support';
import { test } from './fixtures';

const OUTAGE_DURATION_MS = 20_000;
const MEGABYTE = 1_000_000;

test('a terminal, a screen, a download and a job carry on after the hub is killed', async ({
  startHubProcess,
  startWorkloadOn,
}) => {
  const hub = await startHubProcess();
  const workload = await startWorkloadOn({ hub });

  await hub.stop('SIGKILL');
  await hub.start();

  await workload.expectJobAndDownloadToFinish();
  await workload.expectStreamsToWork();
});

test('streams continue while PostgreSQL is unreachable for 20 s, and everything recovers', async ({
  cleanup,
  databaseUrl,
  startHubProcess,
  startWorkloadOn,
}) => {
  const proxiedUrl = new URL(databaseUrl);
  const proxy = await startLinkProxy(Number(proxiedUrl.port || 5432), 'lan');
  proxiedUrl.host = `127.0.0.1:${cleanup.add(proxy).port}`;
  const hub = await startHubProcess({ databaseUrl: proxiedUrl.href });
  const { account, ...workload } = await startWorkloadOn({ hub });

  await proxy.setBlocked(true);
  const outage = sleep(OUTAGE_DURATION_MS);
  await expect(account.listDevices()).rejects.toMatchObject({ status: 503 });
  await sleep(OUTAGE_DURATION_MS / 2);
  await workload.expectStreamsToWork();
  await outage;
  await proxy.setBlocked(false);

  await workload.expectJobAndDownloadToFinish();
  const devices = await account.listDevices();
  expect(devices.map(device => device.online)).toEqual(Array(5).fill(true));
});

test('memory stays flat when a viewer stops reading and its host ignores the window', async ({
  cleanup,
  startHubProcess,
}) => {
  const hub = await startHubProcess();
  const account = await createAccount(hub.url);
  const host = await connectSocket(cleanup, hub.url, account.token);
  const token = await account.createToken();
  const viewer = await connectSocket(cleanup, hub.url, token);
  const streamId = randomUUID();
  await openScreenStream(viewer, host, streamId);
  const closing = new Promise(resolve => host.on('stream:close', resolve));
  const frame = createFrame(streamId, MEGABYTE);
  const initialBytes = readResidentBytes(hub.process.pid);

  Reflect.get(viewer.io.engine.transport, 'ws').pause();
  for (let frameCount = 0; frameCount < 300; frameCount++) {
    await host.emitWithAck('screen:frame', frame);
  }

  expect(await closing).toMatchObject({ reason: 'overflow' });
  expect(readResidentBytes(hub.process.pid) - initialBytes).toBeLessThan(
    50 * MEGABYTE,
  );
});
