import type { Page, Route } from '@playwright/test';

import { captureScreenshots, expect, test } from '../e2e/support';
import {
  chooseFile,
  getButton,
  openAppTab,
  typeAddress,
  visitAddress,
} from '../e2e/support/browser';

const TITLES: Record<string, string> = {
  'docs.example.com': 'Deploy guide',
  'ci.example.com': 'Build 482',
  'stats.example.org': 'Dashboard',
  'rail.example.net': 'Train times',
};

const BOOKMARKS = `<DL>
  <DT><H3>Work</H3><DL>
    <DT><A HREF="https://code.example.com/pulls">Open pull requests</A>
    <DT><A HREF="https://docs.example.com/release">Release checklist</A>
  </DL>
  <DT><H3>Recipes</H3><DL><DT><A HREF="https://food.example.org/bread">Sourdough</A></DL>
  <DT><A HREF="https://news.example.com/">Morning news</A>
  <DT><A HREF="https://docs.example.com/deploy/rollback">Rolling back a deploy without losing the requests in flight</A>
  <DT><A HREF="https://weather.example.net/week">Weather this week</A>
  <DT><A HREF="https://news.example.com/">Morning news</A>
</DL>`;

/** Answers every https request inside the test, so that none leaves this machine. */
async function serveSamplePages(page: Page): Promise<void> {
  await page.context().route(/^https:/, async route => {
    const title = TITLES[new URL(route.request().url()).host];
    if (title === undefined) {
      return route.abort();
    }
    await route.fulfill({
      contentType: 'text/html',
      headers: { 'Access-Control-Allow-Origin': '*' },
      body: `<title>${title}</title><body style="font:16px/1.5 sans-serif;margin:20px">
        <h1>${title}</h1><p>Every change on the main branch is built, tested and released.</p>
        <h2>Before you start</h2><p>Check that the last build passed on all three regions.</p>`,
    });
  });
}

async function openSampleTabs(page: Page): Promise<void> {
  for (const [host, title] of Object.entries(TITLES)) {
    await getButton(page, 'New tab').click();
    await visitAddress(page, host);
    await expect(page.getByRole('tab', { name: title })).toBeVisible();
  }
  await page.getByRole('tab', { name: 'Deploy guide' }).click();
}

test.beforeEach(async ({ phone }) => {
  await serveSamplePages(phone);
  await openAppTab(phone, 'Browser');
});

test('browsing', async ({ phone, startComputer }) => {
  await expect(phone.getByText('Where to?')).toBeVisible();
  await captureScreenshots(phone, 'browser/start-empty');
  await openSampleTabs(phone);
  await captureScreenshots(phone, 'browser/page', {
    sizes: ['standard', 'small', 'landscape'],
  });
  await getButton(phone, 'Browser menu').click();
  await captureScreenshots(phone, 'browser/menu');
  await getButton(phone, 'Add bookmark').click();
  await captureScreenshots(phone, 'browser/add-bookmark');
  await getButton(phone, 'Save').click();
  await expect(phone.getByText('Bookmark added')).toBeVisible();
  await expect(phone.getByText('Bookmark added')).toBeHidden();

  await typeAddress(phone, 'exam');
  await expect(phone.getByText('Bookmarks and history')).toBeVisible();
  await captureScreenshots(phone, 'browser/suggestions');
  await phone.keyboard.press('Enter');
  await captureScreenshots(phone, 'browser/search-engine');
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Cancel').click();

  const laptop = await startComputer({ name: 'Work laptop', isServing: false });
  await getButton(phone, 'Dismiss').click();
  await laptop.runCli(['open', 'code.example.com/pulls']);
  await laptop.runCli(['open', 'docs.example.com/release']);
  await expect(
    phone.getByText('Continue from Work laptop:').last(),
  ).toBeVisible();
  await captureScreenshots(phone, 'browser/continue');
  await getButton(phone, /^Show tabs/).click();
  await expect(
    phone.getByRole('heading', { name: 'On Work laptop' }),
  ).toBeVisible();
  await captureScreenshots(phone, 'browser/switcher', {
    sizes: ['standard', 'small', 'landscape'],
  });

  await getButton(phone, 'Close all tabs').click();
  await captureScreenshots(phone, 'browser/close-all');
  await getButton(phone, 'Cancel').click();

  await getButton(phone, 'New tab').click();
  await captureScreenshots(phone, 'browser/start');
  await visitAddress(phone, 'missing.example.com');
  await expect(phone.getByText('Can’t open this page')).toBeVisible();
  await captureScreenshots(phone, 'browser/error');
});

test('tab limit', async ({ phone }) => {
  for (let index = 0; index < 20; index++) {
    await visitAddress(phone, `${Object.keys(TITLES)[index % 4]}/${index}`);
    await getButton(phone, 'New tab').click();
  }
  await expect(phone.getByText('You have 20 tabs open')).toBeVisible();
  await captureScreenshots(phone, 'browser/tab-limit');
});

test('bookmarks', async ({ phone, context }) => {
  await getButton(phone, 'Bookmarks').click();
  await expect(phone.getByText('No bookmarks here yet')).toBeVisible();
  await captureScreenshots(phone, 'browser/bookmarks-empty');
  await chooseFile(phone, getButton(phone, 'Choose a file'), 'plain text');
  await expect(phone.getByText('Couldn’t import')).toBeVisible();
  await captureScreenshots(phone, 'browser/import-failed');

  const heldRoutes: Route[] = [];
  await phone.route('**/bookmarks/import', route => heldRoutes.push(route));
  await chooseFile(phone, getButton(phone, 'Choose a file'), BOOKMARKS);
  await expect(phone.getByText('Saving 7 links')).toBeVisible();
  await captureScreenshots(phone, 'browser/import-saving');
  await heldRoutes[0].continue();
  await expect(phone.getByText('6 added, 1 skipped')).toBeVisible();
  await captureScreenshots(phone, 'browser/import-done');
  await getButton(phone, 'Done').click();
  await captureScreenshots(phone, 'browser/bookmarks', {
    sizes: ['standard', 'small', 'landscape'],
  });
  await getButton(phone, /^Delete Rolling back/).click();
  await captureScreenshots(phone, 'browser/bookmarks-delete');
  await getButton(phone, 'Cancel').click();

  await phone.getByLabel('Search all bookmarks').fill('docs');
  await expect(phone.getByText('Results', { exact: true })).toBeVisible();
  await captureScreenshots(phone, 'browser/bookmarks-search');
  await phone.getByLabel('Search all bookmarks').fill('zebra');
  await expect(phone.getByText('No results')).toBeVisible();
  await captureScreenshots(phone, 'browser/bookmarks-no-results');

  await getButton(phone, 'Clear search').click();
  await context.setOffline(true);
  await expect(phone.getByText('You’re offline').last()).toBeVisible();
  await captureScreenshots(phone, 'browser/bookmarks-offline');
  await getButton(phone, 'Work').click();
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await captureScreenshots(phone, 'browser/bookmarks-error');
});

test('history', async ({ phone, account }) => {
  const heldRoutes: Route[] = [];
  await phone.route('**/history?query=*', route => heldRoutes.push(route), {
    times: 1,
  });
  await getButton(phone, 'History').click();
  await captureScreenshots(phone, 'browser/history-loading');
  await heldRoutes[0].continue();
  await expect(phone.getByText('No history')).toBeVisible();
  await captureScreenshots(phone, 'browser/history-empty');
  const visits = Object.entries(TITLES).map(([host, title], index) => ({
    url: `https://${host}/`,
    title,
    visitedAt: new Date(Date.now() - index ** 3 * 3_600_000).toISOString(),
  }));
  await account.request('POST', '/history', { visits });
  await phone.reload();
  await openAppTab(phone, 'Browser');
  await getButton(phone, 'History').click();
  await expect(phone.getByText('Today')).toBeVisible();
  await captureScreenshots(phone, 'browser/history');
  await getButton(phone, 'Clear all').click();
  await captureScreenshots(phone, 'browser/history-clear');
});
