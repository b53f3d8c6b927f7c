import { randomBytes } from 'node:crypto';

import { startLinkProxy } from '../../../bench/support/link-proxy';
import { createAccount, type Account } from '../../../dev/harness/account';
import { startComputer, type Computer } from '../../../dev/harness/computer';
import { createThrowawayDatabase } from '../../../dev/harness/database';
import { startHub, type Hub, type HubOptions } from '../../../dev/harness/hub';
import { test as base } from '../support';
import { startWorkload, type Workload } from './workload';

interface Route {
  /** Where the test itself signs up. */
  hub: Hub;
  phoneUrl?: string;
  computerUrl?: string;
  certificatePath?: string;
}

interface Fixtures {
  /** The test's own database, which all of its hub processes share. */
  databaseUrl: string;
  startHubProcess: (options?: Partial<HubOptions>) => Promise<Hub>;
  startWorkloadOn: (
    route: Route,
  ) => Promise<Workload & { account: Account; computer: Computer }>;
}

export const test = base.extend<Fixtures>({
  databaseUrl: async ({ cleanup }, use) =>
    use(cleanup.add(await createThrowawayDatabase()).url),

  startHubProcess: ({ cleanup, servers, databaseUrl }, use) => {
    const sharedOptions = {
      databaseUrl,
      mailbox: servers.hub.mailbox,
      secretKey: randomBytes(32).toString('hex'),
      allowedOrigins: [servers.previewUrl],
    };
    return use(async options =>
      cleanup.add(await startHub({ ...sharedOptions, ...options })),
    );
  },

  startWorkloadOn: ({ browser, cleanup, servers }, use) =>
    use(async ({ hub, phoneUrl = hub.url, ...route }) => {
      const account = await createAccount(hub.url);
      const computerUrl = new URL(route.computerUrl ?? hub.url);
      const link = await startLinkProxy(Number(computerUrl.port), '10mbit');
      computerUrl.port = String(cleanup.add(link).port);
      const { url, name } = servers.scriptedModel;
      const computer = await startComputer(cleanup, account, {
        hubUrl: computerUrl.href,
        displaySize: { width: 1280, height: 720 },
        settings: { agent: { url, model: name } },
        env: { SSL_CERT_FILE: route.certificatePath },
      });
      const workload = await startWorkload(async () => {
        const page = await browser.newPage({
          ignoreHTTPSErrors: route.certificatePath !== undefined,
        });
        cleanup.defer(() => page.close());
        await page.addInitScript(
          token => localStorage.setItem('reachdeck.token', token),
          await account.createToken(),
        );
        await page.goto(`/?hub=${encodeURIComponent(phoneUrl)}`);
        return page;
      }, computer);
      return { ...workload, account, computer };
    }),
});
