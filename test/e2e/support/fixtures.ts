import { test as base, type Page } from '@playwright/test';

import { createAccount, type Account } from '../../../dev/harness/account';
import { CleanupStack } from '../../../dev/harness/cleanup';
import {
  startComputer,
  type Computer,
  type ComputerOptions,
} from '../../../dev/harness/computer';
import { DEFAULT_DISPLAY_SIZE } from '../../../dev/harness/display';
import { startThrowawayHub, type Hub } from '../../../dev/harness/hub';
import { findFreePort, LOOPBACK_ADDRESS } from '../../../dev/harness/network';
import { servePreview } from '../../../dev/preview/server';
import {
  startScriptedModel,
  type ScriptedModel,
} from '../../../dev/scripted-model/server';
import { signIn } from './app';
import { PREVIEW_DIRECTORY } from './global-setup';

interface Servers {
  hub: Hub;
  previewUrl: string;
  scriptedModel: ScriptedModel;
}

interface TestFixtures {
  /** Stopped at the end of the test. */
  cleanup: CleanupStack;
  /** Shared by the worker's tests. A test may stop or restart it. */
  hub: Hub;
  /** A fresh account with no device. */
  account: Account;
  /** `page`, signed in to `account` and showing Devices. */
  phone: Page;
  /** Signs in one more phone, in a browser context of its own. */
  openPhone: () => Promise<Page>;
  /** "Studio", online, with a 1920×1080 display and the scripted model. */
  computer: Computer;
  /** Adds a computer to `account`. It is headless unless given a `displaySize`. */
  startComputer: (options?: ComputerOptions) => Promise<Computer>;
}

function failOnPageError(page: Page, cleanup: CleanupStack): void {
  page.on('pageerror', error =>
    cleanup.defer(() => {
      throw error;
    }),
  );
}

export const test = base.extend<TestFixtures, { servers: Servers }>({
  servers: [
    async ({}, use) => {
      const cleanup = new CleanupStack();
      try {
        const port = await findFreePort();
        const previewUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
        const hub = await startThrowawayHub(cleanup, {
          allowedOrigins: [previewUrl],
        });
        const preview = await servePreview({
          port,
          hubUrl: hub.url,
          outputDirectory: PREVIEW_DIRECTORY,
        });
        cleanup.defer(preview.close);
        const scriptedModel = await startScriptedModel();
        cleanup.defer(scriptedModel.close);
        await use({ hub, previewUrl, scriptedModel });
      } finally {
        await cleanup.stop();
      }
    },
    { scope: 'worker' },
  ],

  cleanup: async ({}, use) => {
    const cleanup = new CleanupStack();
    await use(cleanup);
    await cleanup.stop();
  },

  hub: async ({ servers }, use) => {
    // The previous test may have left it stopped.
    await servers.hub.start();
    await use(servers.hub);
  },

  baseURL: async ({ servers, hub: _hub }, use) => use(servers.previewUrl),

  page: async ({ page, cleanup }, use) => {
    failOnPageError(page, cleanup);
    await use(page);
  },

  account: async ({ hub }, use) => use(await createAccount(hub.url)),

  phone: async ({ page, account }, use) => {
    await signIn(page, account);
    await use(page);
  },

  openPhone: ({ browser, account, cleanup }, use) =>
    use(async () => {
      const page = await browser.newPage();
      cleanup.defer(() => page.close());
      failOnPageError(page, cleanup);
      await signIn(page, account);
      return page;
    }),

  startComputer: async ({ account, cleanup, servers }, use, testInfo) => {
    const { url, name } = servers.scriptedModel;
    const computers: Computer[] = [];
    await use(async options => {
      const computer = await startComputer(cleanup, account, {
        settings: { agent: { url, model: name } },
        ...options,
      });
      computers.push(computer);
      return computer;
    });
    if (testInfo.status !== testInfo.expectedStatus) {
      console.log(`Hub:\n${servers.hub.process.getOutput()}`);
      for (const computer of computers) {
        console.log(`${computer.name}:\n${computer.serveProcess?.getOutput()}`);
      }
    }
  },

  computer: async ({ startComputer: start }, use) =>
    use(await start({ displaySize: DEFAULT_DISPLAY_SIZE })),
});
