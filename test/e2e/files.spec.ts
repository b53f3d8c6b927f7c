import { createHash, randomBytes } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Download, Page } from '@playwright/test';

import { startLinkProxy } from '../../bench/support/link-proxy';
import { startTlsProxy } from '../../bench/support/tls-proxy';
import {
  chooseDirectoryAction,
  chooseFileAction,
  getRow,
  goBack,
  openFiles,
  renderDocument,
  sendFile,
  writeVideo,
} from './files-page';
import { expect, setForeground, test } from './support';

const DOWNLOAD_URL_PATTERN = /\/files\/download/;

function getHash(content: Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** The preview's share sheet hands the file to the browser as a download. */
function waitForSharedFile(page: Page): Promise<Download> {
  return page.waitForEvent('download', { timeout: 120_000 });
}

async function getSharedHash(download: Download): Promise<string> {
  return getHash(await readFile(await download.path()));
}

/** Reloads the preview with its files, which a phone keeps and a reload would lose. */
async function restartApp(page: Page): Promise<void> {
  await setForeground(page, false);
  const files = await page.evaluate(() => {
    const { fileSystem } = window.preview;
    return Promise.all(
      fileSystem.listPaths().map(async filePath => ({
        filePath,
        bytes: new Uint8Array(
          await fileSystem.readBlob(filePath).arrayBuffer(),
        ),
      })),
    );
  });
  await page.reload();
  await expect(page.getByText('This phone').first()).toBeVisible();
  await page.evaluate(
    items =>
      items.forEach(({ filePath, bytes }) =>
        window.preview.fileSystem.writeBytes(filePath, bytes),
      ),
    files,
  );
}

test('browses, searches and follows a breadcrumb', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  await computer.writeHomeFile('Documents/Reports/budget.txt', 'a');
  await computer.writeHomeFile('Documents/Reports/Résumé.txt', 'b');
  await openFiles(phone, computer.name, 'Home', 'Documents', 'Reports');

  await phone
    .getByRole('textbox', { name: 'Search this folder' })
    .fill('resume');
  await expect(getRow(phone, 'Résumé.txt')).toBeVisible();
  await expect(getRow(phone, 'budget.txt')).toBeHidden();

  await phone.getByRole('link', { name: 'home' }).click();
  await expect(getRow(phone, 'Documents')).toBeVisible();
});

test('loads further pages, and going back keeps the scroll position', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  for (let number = 1; number <= 450; number++) {
    await mkdir(path.join(computer.homeDirectory, `folder ${number}`));
  }
  await openFiles(phone, computer.name, 'Home');
  await getRow(phone, 'folder 1').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 6000);
    await expect(phone.getByText('450 items')).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();

  await getRow(phone, 'folder 449').click();
  await expect(phone.getByText('This folder is empty')).toBeVisible();
  await goBack(phone);

  await expect(getRow(phone, 'folder 449')).toBeInViewport();
});

test('previews a file whose name is not UTF-8', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  const filePath = Buffer.concat([
    Buffer.from(`${computer.homeDirectory}/a`),
    Buffer.of(0xff),
  ]);
  await writeFile(filePath, 'first line\nsecond line\n');

  await openFiles(phone, computer.name, 'Home', 'a\ufffd');

  await expect(phone.getByText('second line')).toBeVisible();
});

test('previews an image, which a pinch zooms', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  await computer.writeHomeFile(
    'chart.png',
    (await renderDocument(phone, '<h1>Chart</h1>')).png,
  );
  await openFiles(phone, computer.name, 'Home', 'chart.png');
  const image = phone.getByRole('img', { name: 'chart.png' }).first();
  await expect(phone.locator('img[src^="blob:"]')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  const { width } = (await image.boundingBox())!;

  const session = await phone.context().newCDPSession(phone);
  for (const distance of [30, 40, 60, 80, 100, 120]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: 195 + side * distance,
        y: 450,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect
    .poll(async () => (await image.boundingBox())!.width)
    .toBeGreaterThan(width * 1.5);
});

test('hands a PDF to the viewer', async ({ phone, startComputer }) => {
  const computer = await startComputer();
  const { pdf } = await renderDocument(phone, '<h1>Report</h1>');
  await computer.writeHomeFile('report.pdf', pdf);

  await openFiles(phone, computer.name, 'Home', 'report.pdf');

  const size = await phone
    .getByTitle('PDF')
    .evaluate(
      async (frame: HTMLIFrameElement) =>
        (await (await fetch(frame.src)).blob()).size,
    );
  expect(size).toBe(pdf.length);
});

test('plays a video from the hub, and seeks in it', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  await writeVideo(path.join(computer.homeDirectory, 'clip.webm'), 60);
  await openFiles(phone, computer.name, 'Home', 'clip.webm');
  const video = phone.locator('video');
  const getSeconds = () =>
    video.evaluate((element: HTMLVideoElement) => element.currentTime);
  await expect(video).toHaveAttribute('src', DOWNLOAD_URL_PATTERN);
  await expect.poll(getSeconds).toBeGreaterThan(0);

  await video.evaluate(
    (element: HTMLVideoElement) => (element.currentTime = 55),
  );

  await expect.poll(getSeconds).toBeGreaterThan(55.5);
});

test('saves a file with the same name and bytes', async ({
  phone,
  startComputer,
}) => {
  const name = "a&b #1's.txt";
  const content = randomBytes(3_000_000);
  const computer = await startComputer();
  await computer.writeHomeFile(name, content);
  await openFiles(phone, computer.name, 'Home');

  await chooseFileAction(phone, name, 'Save');
  await chooseDirectoryAction(phone, 'Transfers');
  const sharing = waitForSharedFile(phone);
  await phone.getByRole('button', { name: `Share ${name}` }).click();

  expect((await sharing).suggestedFilename()).toBe(name);
  expect(await getSharedHash(await sharing)).toBe(getHash(content));
});

test('a download resumes after the hub restarts', async ({
  phone,
  hub,
  cleanup,
  startComputer,
}) => {
  const content = randomBytes(10_000_000);
  const slowLink = cleanup.add(await startLinkProxy(hub.port, '10mbit'));
  const computer = await startComputer({ hubUrl: slowLink.url });
  await computer.writeHomeFile('backup.zip', content);
  const ranges: string[] = [];
  phone.on('request', request => ranges.push(request.headers().range));
  await openFiles(phone, computer.name, 'Home');
  const sharing = waitForSharedFile(phone);

  await chooseFileAction(phone, 'backup.zip', 'Share');
  await expect(
    phone.getByText(/^[2-6](\.\d)? MB of 10 MB/).last(),
  ).toBeVisible();
  await hub.stop('SIGKILL');
  await hub.start();

  expect(await getSharedHash(await sharing)).toBe(getHash(content));
  expect(ranges.filter(Boolean).at(-1)).toMatch(/^bytes=[1-9]\d{6}-/);
});

test('a download resumes after the app restarts', async ({
  phone,
  startComputer,
}) => {
  const content = randomBytes(300_000);
  const computer = await startComputer();
  await computer.writeHomeFile('backup.zip', content);
  // The first response ends early, and the request for the rest gets no answer.
  await phone.route(DOWNLOAD_URL_PATTERN, async route => {
    if (route.request().headers().range.startsWith('bytes=0-')) {
      const response = await route.fetch();
      const body = (await response.body()).subarray(0, 100_000);
      const headers = {
        ...response.headers(),
        'content-length': String(body.length),
      };
      await route.fulfill({ response, headers, body });
    }
  });
  const waitForSecondRange = () =>
    phone.waitForRequest(request =>
      /^bytes=100000-/.test(request.headers().range),
    );
  await openFiles(phone, computer.name, 'Home');
  await Promise.all([
    waitForSecondRange(),
    chooseFileAction(phone, 'backup.zip', 'Share'),
  ]);

  await computer.stopServing();
  await phone.unrouteAll();
  await restartApp(phone);
  const [download] = await Promise.all([
    waitForSharedFile(phone),
    waitForSecondRange(),
    computer.startServing(),
  ]);

  expect(await getSharedHash(download)).toBe(getHash(content));
});

test('sends a file, and keeps the one that has its name', async ({
  phone,
  startComputer,
}) => {
  const content = randomBytes(9_000_000);
  const computer = await startComputer();
  const originalPath = await computer.writeHomeFile(
    'In & out/photo.jpg',
    'original',
  );
  const directory = path.dirname(originalPath);
  await openFiles(phone, computer.name, 'Home', 'In & out');
  await expect(getRow(phone, 'photo.jpg')).toBeVisible();

  await sendFile(phone, 'photo.jpg', content);

  await expect(getRow(phone, 'photo (2).jpg')).toBeVisible();
  expect(await readdir(directory)).toEqual(['photo (2).jpg', 'photo.jpg']);
  expect(getHash(await readFile(path.join(directory, 'photo (2).jpg')))).toBe(
    getHash(content),
  );
  expect(await readFile(originalPath, 'utf8')).toBe('original');
});

test('opens a terminal in a directory whose name is a command', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  await mkdir(path.join(computer.homeDirectory, 'a; echo b'));
  await openFiles(phone, computer.name, 'Home', 'a; echo b');
  await expect(phone.getByText('This folder is empty')).toBeVisible();

  await chooseDirectoryAction(phone, 'Open terminal here');

  await expect(phone.getByText('~/a; echo b $')).toBeVisible();
});

test('says when a file has vanished', async ({ phone, startComputer }) => {
  const computer = await startComputer();
  const filePath = await computer.writeHomeFile('notes.txt', 'text');
  await openFiles(phone, computer.name, 'Home');
  await expect(getRow(phone, 'notes.txt')).toBeVisible();
  await rm(filePath);

  await getRow(phone, 'notes.txt').click();

  await expect(phone.getByText('No longer there')).toBeVisible();
});

test('says that the device went offline, and carries on when it is back', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  await computer.writeHomeFile('Projects/plan.txt', 'text');
  await openFiles(phone, computer.name, 'Home');
  await expect(getRow(phone, 'Projects')).toBeVisible();

  await computer.stopServing();
  await getRow(phone, 'Projects').click();
  await expect(
    phone.getByRole('heading', { name: 'Device went offline' }),
  ).toBeVisible();
  await computer.startServing();

  await expect(getRow(phone, 'plan.txt')).toBeVisible();
});

test('one computer fetches from another through TLS and a path prefix', async ({
  hub,
  cleanup,
  startComputer,
}) => {
  const content = randomBytes(5_000_000);
  const proxy = cleanup.add(await startTlsProxy(hub.port, '/hub'));
  const options = {
    hubUrl: proxy.url,
    env: { SSL_CERT_FILE: proxy.certificatePath },
  };
  const server = await startComputer({ ...options, name: 'Server' });
  const laptop = await startComputer({
    ...options,
    name: 'Laptop',
    isServing: false,
  });
  await server.writeHomeFile('data.bin', content);

  await laptop.runCli(['get', 'Server', '~/data.bin', '.']);

  expect(
    getHash(await readFile(path.join(laptop.homeDirectory, 'data.bin'))),
  ).toBe(getHash(content));
});
