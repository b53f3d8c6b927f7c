import { startTlsProxy } from '../../../bench/support/tls-proxy';
import type { CleanupStack } from '../../../dev/harness/cleanup';
import {
  findFreePort,
  LOOPBACK_ADDRESS,
  waitForPort,
} from '../../../dev/harness/network';
import { requireExecutable } from '../../../dev/harness/prerequisites';
import { ManagedProcess } from '../../../dev/harness/process';
import { expect } from '../support';
import { test } from './fixtures';

async function startRedis(cleanup: CleanupStack): Promise<string> {
  const port = await findFreePort();
  const server = new ManagedProcess(requireExecutable('redis-server'), [
    ...['--bind', LOOPBACK_ADDRESS, '--port', String(port)],
    ...['--save', ''],
  ]);
  await waitForPort(port, cleanup.add(server));
  return `redis://${LOOPBACK_ADDRESS}:${port}`;
}

test('every feature, and revocation, works across two hub processes', async ({
  cleanup,
  startHubProcess,
  startWorkloadOn,
}) => {
  const env = { REDIS_URL: await startRedis(cleanup) };
  const hub = await startHubProcess({ env });
  const computerHub = await startHubProcess({ env });
  const { account, computer, ...workload } = await startWorkloadOn({
    hub,
    computerUrl: computerHub.url,
  });

  await workload.expectStreamsToWork();
  await workload.expectJobAndDownloadToFinish();
  await account.request('DELETE', `/devices/${computer.id}`);

  expect((await computer.serveProcess.result).stderr).toContain(
    'reachdeck login',
  );
});

for (const pathPrefix of ['', '/hub']) {
  test(`every feature works through a TLS proxy at ${pathPrefix}/`, async ({
    cleanup,
    startHubProcess,
    startWorkloadOn,
  }) => {
    const hub = await startHubProcess();
    const proxy = cleanup.add(await startTlsProxy(hub.port, pathPrefix));

    const workload = await startWorkloadOn({
      hub,
      phoneUrl: proxy.url,
      computerUrl: proxy.url,
      certificatePath: proxy.certificatePath,
    });

    await workload.expectStreamsToWork();
    await workload.expectJobAndDownloadToFinish();
  });
}
