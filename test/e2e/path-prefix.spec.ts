import { readFile } from 'node:fs/promises';
import { startTlsProxy } from '../../bench/support/tls-proxy';
import { chooseFileAction, openFiles } from './files-page';
import { expect, test } from './support';

// The proxy's certificate is self-signed.
test.use({ ignoreHTTPSErrors: true });

test('REST, the socket and downloads work through TLS and a path prefix', async ({
  page,
  hub,
  account,
  cleanup,
  startComputer,
}) => {
  const proxy = cleanup.add(await startTlsProxy(hub.port, '/hub'));
  const computer = await startComputer();
  await computer.writeHomeFile('report.bin', 'Through the proxy');
  const token = await account.createToken();
  await page.addInitScript(
    value => localStorage.setItem('reachdeck.token', value),
    token,
  );
  await page.goto(`/?hub=${proxy.url}`);

  await openFiles(page, computer.name, 'Home');
  const sharing = page.waitForEvent('download');
  await chooseFileAction(page, 'report.bin', 'Share');

  const content = await readFile(await (await sharing).path(), 'utf8');
  expect(content).toBe('Through the proxy');
});
