import { randomBytes } from 'node:crypto';
import {
  chmod,
  mkdir,
  rm,
  symlink,
  truncate,
  utimes,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { startLinkProxy } from '../../bench/support/link-proxy';
import type { CleanupStack } from '../../dev/harness/cleanup';
import type { Computer } from '../../dev/harness/computer';
import { getPythonExecutable } from '../../dev/harness/prerequisites';
import { createTemporaryDirectory } from '../../dev/harness/temporary-directory';
import { SAMPLE_SCRIPT } from '../../dev/sample-files';
import {
  chooseDirectoryAction,
  chooseFileAction,
  getRow,
  goBack,
  openFiles,
  renderDocument,
  sendFile,
  writeVideo,
} from '../e2e/files-page';
import { captureScreenshots, expect, openDevice, test } from '../e2e/support';

const REPORTS = 'Documents/Reports';
const BARS = [90, 140, 120, 200, 170, 260]
  .map(
    height =>
      `<div style="flex:1;height:${height}px;border-radius:8px;background:#0A6FE6"></div>`,
  )
  .join('');
const REPORT_HTML = `<body style="font:24px sans-serif;margin:48px"><h1>Quarterly report</h1>
  <p>Revenue grew in all three regions, led by renewals.</p>
  <div style="display:flex;gap:24px;align-items:flex-end;print-color-adjust:exact">${BARS}</div>`;

async function writeReports(phone: Page, computer: Computer): Promise<void> {
  const directory = path.join(computer.homeDirectory, REPORTS);
  const { png, pdf } = await renderDocument(phone, REPORT_HTML);
  await computer.writeHomeFile(`${REPORTS}/Quarterly report.pdf`, pdf);
  await computer.writeHomeFile(`${REPORTS}/revenue-chart.png`, png);
  await computer.writeHomeFile(`${REPORTS}/export.py`, SAMPLE_SCRIPT);
  await computer.writeHomeFile(
    `${REPORTS}/receipts.zip`,
    randomBytes(38_000_000),
  );
  await writeVideo(path.join(directory, 'walkthrough.webm'), 20);
  for (const name of [
    'Downloads',
    'Pictures',
    `${REPORTS}/Archive`,
    `${REPORTS}/Drafts`,
  ]) {
    await mkdir(path.join(computer.homeDirectory, name));
  }
  for (const [name, ageInDays] of Object.entries({
    Archive: 24,
    Drafts: 1,
    'export.py': 7,
    'receipts.zip': 9,
  })) {
    const time = new Date(Date.now() - ageInDays * 86_400_000);
    await utimes(path.join(directory, name), time, time);
  }
}

async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

/** Chromium's PDF viewer reports no load. A blank picture compresses to less than this. */
const MIN_DRAWN_PDF_SIZE = 25_000;

async function waitForPdfPage(page: Page): Promise<void> {
  await expect
    .poll(async () => (await page.getByTitle('PDF').screenshot()).length)
    .toBeGreaterThan(MIN_DRAWN_PDF_SIZE);
}

/** Returns a `reachdeck` that file modes bind, which they don't for root's capabilities. */
async function getUnprivilegedExecutable(
  cleanup: CleanupStack,
): Promise<string> {
  const executable = getPythonExecutable('reachdeck');
  if (process.getuid!() !== 0) {
    return executable;
  }
  const scriptPath = path.join(
    await createTemporaryDirectory(cleanup),
    'reachdeck',
  );
  await writeFile(
    scriptPath,
    `#!/bin/sh\nexec setpriv --bounding-set=-all --inh-caps=-all '${executable}' "$@"\n`,
    { mode: 0o755 },
  );
  return scriptPath;
}

test('browsing', async ({ phone, startComputer }) => {
  const computer = await startComputer({ name: 'Work laptop' });
  await writeReports(phone, computer);
  await openFiles(phone, computer.name);
  await expect(getRow(phone, 'Home')).toBeVisible();
  await captureScreenshots(phone, 'files/roots');

  await getRow(phone, 'Documents').click();
  await getRow(phone, 'Reports').click();
  await expect(getRow(phone, 'export.py')).toBeVisible();
  await captureScreenshots(phone, 'files/directory', {
    sizes: ['standard', 'small', 'landscape', 'tablet'],
  });

  for (const [label, name] of [
    ['Sort', 'sort-sheet'],
    ['More options', 'directory-sheet'],
    ['Options for receipts.zip', 'file-sheet'],
  ]) {
    await phone.getByRole('button', { name: label, exact: true }).click();
    await captureScreenshots(phone, `files/${name}`);
    await closeSheet(phone);
  }

  await getRow(phone, 'Drafts').click();
  await expect(phone.getByText('This folder is empty')).toBeVisible();
  await captureScreenshots(phone, 'files/empty');
  await goBack(phone);

  await phone
    .getByRole('textbox', { name: 'Search this folder' })
    .fill('invoice');
  await expect(phone.getByText('No matches')).toBeVisible();
  await captureScreenshots(phone, 'files/no-matches');
});

test('previews', async ({ phone, startComputer }) => {
  const computer = await startComputer({ name: 'Work laptop' });
  await writeReports(phone, computer);
  await computer.writeHomeFile(`${REPORTS}/ledger.db`, new Uint8Array(48_000));
  await openFiles(phone, computer.name, 'Documents', 'Reports');

  for (const [fileName, name, content] of [
    ['export.py', 'text', phone.getByText('import csv')],
    ['revenue-chart.png', 'image', phone.locator('img[src^="blob:"]')],
    ['Quarterly report.pdf', 'pdf', phone.getByTitle('PDF')],
    ['walkthrough.webm', 'video', phone.locator('video')],
    ['ledger.db', 'none', phone.getByText('No preview for this file')],
  ] as const) {
    await getRow(phone, fileName).click();
    await expect(content).toBeAttached();
    if (name === 'pdf') {
      await waitForPdfPage(phone);
    }
    await captureScreenshots(phone, `files/preview-${name}`, {
      sizes: name === 'text' ? ['standard', 'small', 'landscape'] : undefined,
    });
    await goBack(phone);
  }
});

test('transfers', async ({ phone, hub, cleanup, startComputer }) => {
  const slowLink = cleanup.add(await startLinkProxy(hub.port, '10mbit'));
  const computer = await startComputer({
    name: 'Work laptop',
    hubUrl: slowLink.url,
  });
  await writeReports(phone, computer);
  await truncate(
    await computer.writeHomeFile(`${REPORTS}/backup.tar`, ''),
    3_200_000_000,
  );
  await truncate(
    await computer.writeHomeFile(`${REPORTS}/panorama.jpg`, ''),
    14_000_000,
  );
  await openFiles(phone, computer.name, 'Documents', 'Reports');
  await chooseDirectoryAction(phone, 'Transfers');
  await captureScreenshots(phone, 'files/transfers-empty');
  await goBack(phone);

  await getRow(phone, 'panorama.jpg').click();
  await expect(phone.getByText(/^[1-9](\.\d)? MB of 14 MB/)).toBeVisible();
  await captureScreenshots(phone, 'files/preview-loading');
  await goBack(phone);

  await chooseFileAction(phone, 'backup.tar', 'Save');
  await captureScreenshots(phone, 'files/large-file-dialog');
  await phone.getByRole('button', { name: 'Cancel', exact: true }).click();

  await chooseFileAction(phone, 'Quarterly report.pdf', 'Save');
  await sendFile(phone, 'whiteboard.jpg', randomBytes(240_000));
  await expect(getRow(phone, 'whiteboard.jpg')).toBeAttached();
  await chooseFileAction(phone, 'receipts.zip', 'Save');
  await expect(
    phone.getByText(/^[6-9](\.\d)? MB of 38 MB/).last(),
  ).toBeVisible();
  await captureScreenshots(phone, 'files/downloading', {
    sizes: ['standard', 'small'],
  });

  await rm(path.join(computer.homeDirectory, REPORTS, 'export.py'));
  await chooseFileAction(phone, 'export.py', 'Save');
  await chooseDirectoryAction(phone, 'Transfers');
  await expect(phone.getByRole('alert')).toBeHidden();
  await captureScreenshots(phone, 'files/transfers', {
    sizes: ['standard', 'small'],
  });

  await phone.getByRole('tab', { name: 'Devices' }).click();
  await openDevice(phone, computer.name);
  await phone
    .getByRole('heading', { name: 'Transfers' })
    .scrollIntoViewIfNeeded();
  await captureScreenshots(phone, 'files/device-detail');
});

test('directory picker', async ({ phone, startComputer }) => {
  const computer = await startComputer({ name: 'Work laptop' });
  await writeReports(phone, computer);
  await phone
    .getByRole('button', { name: `Agent on ${computer.name}` })
    .click();
  await getRow(phone, 'Working folder').click();
  await expect(getRow(phone, 'Documents')).toBeVisible();
  await captureScreenshots(phone, 'files/picker-start');

  await getRow(phone, 'Documents').click();
  await getRow(phone, 'Reports').click();
  await expect(getRow(phone, 'Drafts')).toBeVisible();
  await captureScreenshots(phone, 'files/picker', {
    sizes: ['standard', 'landscape'],
  });
});

test('long names', async ({ phone, startComputer }) => {
  const computer = await startComputer({
    name: 'Workstation in the second-floor studio',
  });
  const directoryName = 'Scanned receipts and invoices for the 2026 tax return';
  const fileName = `${'Quarterly_report_final_reviewed_'.repeat(5)}.txt`;
  await computer.writeHomeFile(`${directoryName}/${fileName}`, '');
  await openFiles(phone, computer.name, 'Home', directoryName);
  await expect(getRow(phone, fileName)).toBeVisible();
  await captureScreenshots(phone, 'files/long-names', {
    sizes: ['standard', 'small'],
  });

  await getRow(phone, fileName).click();
  await expect(phone.getByText('This file is empty')).toBeVisible();
  await captureScreenshots(phone, 'files/preview-empty');
});

test('no permission', async ({ phone, cleanup, startComputer }) => {
  const computer = await startComputer({
    name: 'Work laptop',
    executable: await getUnprivilegedExecutable(cleanup),
  });
  await mkdir(path.join(computer.homeDirectory, 'Private'), { mode: 0 });
  await mkdir(path.join(computer.homeDirectory, 'Archive'), { mode: 0o555 });
  await chmod(await computer.writeHomeFile('salaries.zip', 'secret'), 0);
  await openFiles(phone, computer.name, 'Home', 'Private');
  await expect(
    phone.getByRole('heading', { name: 'No permission' }),
  ).toBeVisible();
  await captureScreenshots(phone, 'files/no-permission');
  await goBack(phone);

  await chooseFileAction(phone, 'salaries.zip', 'Save');
  await expect(phone.getByText('salaries.zip: No permission')).toBeVisible();
  await getRow(phone, 'Archive').click();
  await sendFile(phone, 'notes.txt', Buffer.from('text'));
  await expect(phone.getByText('notes.txt: No permission')).toBeVisible();
  await captureScreenshots(phone, 'files/transfer-refused');
});

test('full disks', async ({ phone, startComputer }) => {
  const computer = await startComputer({ name: 'Work laptop' });
  await computer.writeHomeFile('receipts.zip', randomBytes(380_000));
  // Every write to /dev/full fails with ENOSPC.
  await phone.route(/\/files\/upload/, async route => {
    const uploadId = new URL(route.request().url()).searchParams.get(
      'uploadId',
    )!;
    const partialPath = path.join(
      computer.homeDirectory,
      `.reachdeck-${uploadId}.part`,
    );
    await rm(partialPath);
    await symlink('/dev/full', partialPath);
    await route.continue();
  });
  await openFiles(phone, computer.name, 'Home');
  await sendFile(phone, 'whiteboard.jpg', randomBytes(240_000));
  await expect(
    phone.getByText('whiteboard.jpg: The computer’s disk is full'),
  ).toBeVisible();
  await captureScreenshots(phone, 'files/computer-full');

  await phone.evaluate(() => (window.preview.fileSystem.freeSize = 0));
  await chooseFileAction(phone, 'receipts.zip', 'Save');
  await expect(
    phone.getByText(/^Not enough space on this phone/),
  ).toBeVisible();
  await captureScreenshots(phone, 'files/phone-full');
});

test('errors', async ({ phone, context, startComputer }) => {
  const computer = await startComputer({ name: 'Work laptop' });
  await computer.writeHomeFile('Projects/plan.txt', 'text');
  await computer.writeHomeFile(
    'A long name that does not fit on one line of a small phone.txt',
    '',
  );
  await symlink('Projects', path.join(computer.homeDirectory, 'current'));
  await symlink('loop', path.join(computer.homeDirectory, 'loop'));
  await openFiles(phone, computer.name, 'Home');
  await expect(getRow(phone, 'loop')).toBeVisible();

  await rm(path.join(computer.homeDirectory, 'current'));
  await getRow(phone, 'current').click();
  await expect(phone.getByText('No longer there')).toBeVisible();
  await captureScreenshots(phone, 'files/vanished');
  await goBack(phone);

  computer.serveProcess!.sendSignal('SIGSTOP');
  await getRow(phone, 'Projects').click();
  await captureScreenshots(phone, 'files/loading');
  await expect(
    phone.getByRole('heading', { name: 'Device went offline' }),
  ).toBeVisible();
  await captureScreenshots(phone, 'files/device-offline');
  computer.serveProcess!.sendSignal('SIGCONT');
  await goBack(phone);

  await computer.stopServing();
  await expect(
    phone.getByRole('status').getByText('Device went offline').last(),
  ).toBeVisible();
  await captureScreenshots(phone, 'files/device-offline-listing');

  await context.setOffline(true);
  await phone.getByRole('button', { name: /^Options for A long/ }).click();
  await captureScreenshots(phone, 'files/offline');
});
