import type { Locator, Page } from '@playwright/test';

import { findFreePort, LOOPBACK_ADDRESS } from '../../dev/harness/network';
import type { Account } from '../../dev/harness/account';
import { expect, test } from './support';
import {
  chooseFile,
  getButton,
  getPageFrame,
  openAppTab,
  startSite,
  typeAddress,
  visitAddress,
} from './support/browser';

function getTab(page: Page, title: string): Locator {
  return page.getByRole('tab', { name: title, exact: true });
}

async function listTitles(account: Account, route: string): Promise<string[]> {
  const page = await account.request<{ items: { title: string }[] }>(
    'GET',
    route,
  );
  return page.items.map(item => item.title);
}

async function importFile(phone: Page, content: string): Promise<void> {
  await getButton(phone, 'Browser menu').click();
  await chooseFile(phone, getButton(phone, 'Import bookmarks'), content);
}

test.beforeEach(({ phone }) => openAppTab(phone, 'Browser'));

test('acceptance check 9: importing 3 bookmarks, 1 of them duplicated, adds 2 and skips 1', async ({
  phone,
  cleanup,
}) => {
  const site = await startSite(cleanup);
  const links = ['one', 'two', 'one'].map(
    name => `<DT><A HREF="${site}/${name}">Link ${name}</A>`,
  );

  await importFile(
    phone,
    `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><p>${links.join('\r\n')}</DL><p>`,
  );

  await expect(phone.getByText('2 added, 1 skipped')).toBeVisible();
  await getButton(phone, 'Show bookmarks').click();
  await expect(phone.getByRole('link', { name: /^Link/ })).toHaveCount(2);
  await phone.getByRole('link', { name: /^Link two/ }).click();
  await expect(
    getPageFrame(phone, `${site}/two`).getByText('Page two'),
  ).toBeVisible();
});

test('a file over 5 MB is refused', async ({ phone }) => {
  await importFile(phone, 'a'.repeat(5 * 1024 * 1024 + 1));

  await expect(phone.getByText('This file is too large')).toBeVisible();
});

test('a long folder loads further pages as it scrolls', async ({
  phone,
  account,
}) => {
  const links = Array.from({ length: 450 }, (_, index) => ({
    url: `https://example.com/${index}`,
    title: `Link ${index}`,
  }));
  await account.request('POST', '/bookmarks/import', links);
  await getButton(phone, 'Bookmarks').click();
  await phone.getByRole('link', { name: /^Link 0,/ }).hover();

  await expect(async () => {
    await phone.mouse.wheel(0, 20_000);
    expect(await phone.getByText('Link 449').count()).toBe(1);
  }).toPass();
});

test('previous and next follow the visited addresses', async ({
  phone,
  cleanup,
}) => {
  const site = await startSite(cleanup);
  await visitAddress(phone, `${site.replace('http://', ' ')}/one`);
  await expect(getTab(phone, 'one')).toBeVisible();
  await visitAddress(phone, `${site}/two`);
  await expect(getTab(phone, 'two')).toBeVisible();

  await getButton(phone, 'Previous page').click();
  await expect(getTab(phone, 'one')).toBeVisible();
  await getButton(phone, 'Next page').click();
  await expect(getTab(phone, 'two')).toBeVisible();
});

test('a tab keeps what was typed into its page while another is shown', async ({
  phone,
  cleanup,
}) => {
  const site = await startSite(cleanup);
  const note = getPageFrame(phone, `${site}/one`).getByLabel('Note');
  await visitAddress(phone, `${site}/one`);
  await note.fill('draft');

  await getButton(phone, 'New tab').click();
  await visitAddress(phone, `${site}/two`);
  await getButton(phone, /^Show tabs/).click();
  await getTab(phone, 'one').click();

  await expect(note).toHaveValue('draft');
});

test('a page that failed loads on Retry, and only then enters the history', async ({
  phone,
  account,
  cleanup,
}) => {
  const port = await findFreePort();
  await visitAddress(phone, `${LOOPBACK_ADDRESS}:${port}/late`);
  await expect(phone.getByText('Can’t open this page')).toBeVisible();

  await startSite(cleanup, port);
  await getButton(phone, 'Retry').click();

  await expect.poll(() => listTitles(account, '/history')).toEqual(['late']);
});

test('tabs are restored after a restart', async ({ phone, cleanup }) => {
  const site = await startSite(cleanup);
  await visitAddress(phone, `${site}/one`);
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .toContain('/one');

  await phone.reload();
  await openAppTab(phone, 'Browser');

  await expect(
    getPageFrame(phone, `${site}/one`).getByText('Page one'),
  ).toBeVisible();
});

test('the switcher lists the tabs of another phone as they change', async ({
  phone,
  openPhone,
  cleanup,
}) => {
  const site = await startSite(cleanup);
  await getButton(phone, /^Show tabs/).click();
  const otherPhone = await openPhone();

  await openAppTab(otherPhone, 'Browser');
  await visitAddress(otherPhone, `${site}/shared`);

  await expect(phone.getByRole('link', { name: /^shared/ })).toBeVisible();
});

test('a visit made while the hub is down is uploaded when it returns', async ({
  phone,
  hub,
  account,
  cleanup,
}) => {
  const site = await startSite(cleanup);
  await hub.stop();
  await visitAddress(phone, `${site}/queued`);
  await expect(getTab(phone, 'queued')).toBeVisible();

  await hub.start();

  await expect.poll(() => listTitles(account, '/history')).toEqual(['queued']);
});

test('typing contacts only the hub, which suggests from the history', async ({
  phone,
  hub,
  account,
  baseURL,
}) => {
  const visits = [
    {
      url: 'https://example.com/',
      title: 'Crème brûlée',
      visitedAt: new Date().toISOString(),
    },
  ];
  await account.request('POST', '/history', { visits });
  const origins = new Set([baseURL]);
  phone.on('request', request => origins.add(new URL(request.url()).origin));
  const searchResponse = phone.waitForResponse(/history\?query=creme/);

  await typeAddress(phone, 'creme');

  await searchResponse;
  await expect(getButton(phone, 'Crème brûlée, example.com')).toBeVisible();
  expect([...origins]).toEqual([baseURL, hub.url]);
});
