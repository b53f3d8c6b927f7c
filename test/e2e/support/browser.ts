import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type {
  FileChooser,
  FrameLocator,
  Locator,
  Page,
} from '@playwright/test';

import type { CleanupStack } from '../../../dev/harness/cleanup';
import { LOOPBACK_ADDRESS } from '../../../dev/harness/network';

/** Serves `/NAME` as a page with the title NAME and the heading "Page NAME". Returns the origin. */
export async function startSite(
  cleanup: CleanupStack,
  port = 0,
): Promise<string> {
  const server = createServer((request, response) => {
    const name = request.url?.replace(/\W/g, '');
    response.writeHead(200, {
      'Content-Type': 'text/html',
      'Access-Control-Allow-Origin': '*',
    });
    response.end(
      `<title>${name}</title><h1>Page ${name}</h1><input aria-label="Note">`,
    );
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  cleanup.defer(() => void server.close().closeAllConnections());
  return `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
}

/** Finds the preview's stand-in for the WebView that shows `url`. */
export function getPageFrame(page: Page, url: string): FrameLocator {
  return page.getByTitle(url, { exact: true }).contentFrame();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function openAppTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).last().click();
}

export async function typeAddress(page: Page, text: string): Promise<void> {
  await getButton(page, /^Address, /).click();
  await page.getByRole('searchbox').fill(text);
}

export async function visitAddress(page: Page, text: string): Promise<void> {
  await typeAddress(page, text);
  await page.keyboard.press('Enter');
}

export async function openFileChooser(
  page: Page,
  button: Locator,
): Promise<FileChooser> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button.click(),
  ]);
  return chooser;
}

/** Presses `button`, and answers the file picker with a file that holds `content`. */
export async function chooseFile(
  page: Page,
  button: Locator,
  content: string,
): Promise<void> {
  const chooser = await openFileChooser(page, button);
  await chooser.setFiles({
    name: 'bookmarks.html',
    mimeType: 'text/html',
    buffer: Buffer.from(content),
  });
}
