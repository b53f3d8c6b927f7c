import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Computer } from '../../../dev/harness/computer';
import { ViewerPage } from '../../screen-viewer/viewer-page';
import { getWindowCenter, openTerminal } from '../../screen-viewer/x-windows';
import { chooseFileAction, openFiles } from '../files-page';
import { expect } from '../support';
import { TerminalPage } from '../terminal-page';

const FILE_SIZE = 10_000_000;
const TURN_GREEN = String.raw`printf '\033]11;#00c000\007'`;

/** A terminal, a screen, a job and a download in progress, each on a phone of its own. */
export interface Workload {
  /** Uses the terminal and the screen. */
  expectStreamsToWork(): Promise<void>;
  /** Lets the job end, and waits for it and for the download. */
  expectJobAndDownloadToFinish(): Promise<void>;
}

type Check = () => Promise<void>;

async function startTerminal(phone: Page): Promise<Check> {
  const terminal = await TerminalPage.open(phone);
  await terminal.run('value=kept; echo set');
  await terminal.expectRow('set');
  return async () => {
    await expect(phone.getByText(/^(\d+ ms|Connected)$/)).toBeVisible();
    await terminal.run('echo $value');
    await terminal.expectRow('kept');
  };
}

async function startScreen(phone: Page, computer: Computer): Promise<Check> {
  const rect = await openTerminal(computer, 'target', '+100+100');
  const viewer = await ViewerPage.open(phone, computer.name);
  return async () => {
    await viewer.waitUntilLive();
    await viewer.press('Show keyboard');
    await viewer.typeLine(TURN_GREEN);
    const point = await viewer.toPagePoint(
      getWindowCenter(rect),
      computer.display,
    );
    await expect
      .poll(async () => (await viewer.getColor(point))[0])
      .toBeLessThan(50);
    expect((await viewer.getColor(point))[1]).toBeGreaterThan(150);
  };
}

async function startJob(phone: Page, computer: Computer): Promise<Check> {
  await phone.getByRole('tab', { name: /Agents/ }).click();
  await phone.getByRole('button', { name: 'New job' }).first().click();
  await phone
    .getByLabel('Instruction', { exact: true })
    .fill('run until [ -e stop ]; do echo $((6*7)); sleep 1; done');
  await phone.getByRole('button', { name: 'Start job' }).click();
  await phone.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(phone.getByText(/^42/)).toBeVisible();
  return async () => {
    await computer.writeHomeFile('stop', '');
    await expect(phone.getByText(/^Done in/)).toBeVisible();
  };
}

async function startDownload(phone: Page, computer: Computer): Promise<Check> {
  const content = randomBytes(FILE_SIZE);
  await computer.writeHomeFile('backup.zip', content);
  await openFiles(phone, computer.name, 'Home');
  // The preview's share sheet hands the file to the browser as a download.
  const sharing = phone.waitForEvent('download', { timeout: 0 });
  await chooseFileAction(phone, 'backup.zip', 'Share');
  await expect(
    phone.getByText(/^[1-9](\.\d)? MB of 10 MB/).last(),
  ).toBeVisible();
  return async () => {
    const received = await readFile(await (await sharing).path());
    expect(received.equals(content)).toBe(true);
  };
}

/** `computer` must be on a slow link, so that the download is still running on return. */
export async function startWorkload(
  openPhone: () => Promise<Page>,
  computer: Computer,
): Promise<Workload> {
  const checkTerminal = await startTerminal(await openPhone());
  const checkScreen = await startScreen(await openPhone(), computer);
  const checkJob = await startJob(await openPhone(), computer);
  const checkDownload = await startDownload(await openPhone(), computer);
  return {
    async expectStreamsToWork() {
      await checkTerminal();
      await checkScreen();
    },
    async expectJobAndDownloadToFinish() {
      await checkJob();
      await checkDownload();
    },
  };
}
