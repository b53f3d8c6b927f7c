import { chmod, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Account } from '../../dev/harness/account';
import type { CleanupStack } from '../../dev/harness/cleanup';
import type { Computer } from '../../dev/harness/computer';
import { getPythonExecutable } from '../../dev/harness/prerequisites';
import { ManagedProcess } from '../../dev/harness/process';
import type { AgentJobPage, HandoffPage } from '../../src/api/generated/schema';
import { getRow, openFiles } from './files-page';
import { expect, signIn, test } from './support';
import {
  getButton,
  getPageFrame,
  openAppTab,
  startSite,
  visitAddress,
} from './support/browser';
import { TerminalPage } from './terminal-page';

const PTY_SCRIPT = 'import pty, sys; pty.spawn(sys.argv[1:])';

/** Starts `reachdeck COMMAND` in a pseudo-terminal. */
function startInTerminal(
  cleanup: CleanupStack,
  computer: Computer,
  command: string,
): ManagedProcess {
  const args = ['-c', PTY_SCRIPT, getPythonExecutable('reachdeck'), command];
  const options = { cwd: computer.homeDirectory, env: computer.env };
  return cleanup.add(
    new ManagedProcess(getPythonExecutable('python'), args, options),
  );
}

async function waitForHandoff(account: Account, fields: object): Promise<void> {
  await expect
    .poll(
      async () =>
        (await account.request<HandoffPage>('GET', '/handoffs')).items,
    )
    .toContainEqual(expect.objectContaining(fields));
}

function pressBanner(phone: Page, item: string): Promise<void> {
  return getButton(phone, `Continue from Studio: ${item}`).click();
}

test.describe('from a computer to the phone', () => {
  test('acceptance check 11: the URL that the laptop has open is offered and opens in a tab', async ({
    page,
    account,
    startComputer,
    cleanup,
  }) => {
    const url = `${await startSite(cleanup)}/deploy`;
    const laptop = await startComputer({ name: 'Work laptop' });
    await laptop.runCli(['open', url]);

    await signIn(page, account);
    await getButton(
      page,
      `Continue from Work laptop: ${url.replace('http://', '')}`,
    ).click();

    await expect(
      getPageFrame(page, url).getByText('Page deploy'),
    ).toBeVisible();
    await expect(page.getByRole('tab', { name: 'deploy' })).toBeVisible();
  });

  test('a directory', async ({ phone, startComputer }) => {
    const computer = await startComputer();
    const filePath = await computer.writeHomeFile('reports/q3.txt', '');

    await computer.runCli(['ls', 'Studio', path.dirname(filePath)]);
    await pressBanner(phone, 'reports');

    await expect(getRow(phone, 'q3.txt')).toBeVisible();
  });

  test('a directory that is gone', async ({ phone, startComputer }) => {
    const computer = await startComputer();
    const directory = path.dirname(
      await computer.writeHomeFile('reports/q3.txt', ''),
    );
    await computer.runCli(['ls', 'Studio', directory]);

    await rm(directory, { recursive: true });
    await pressBanner(phone, 'reports');

    await expect(phone.getByText('No longer there')).toBeVisible();
  });

  test('the same shell', async ({ phone, startComputer, cleanup }) => {
    const shell = startInTerminal(cleanup, await startComputer(), 'shell');
    await shell.waitForOutput(/\$ /);
    shell.child.stdin.write('colour=teal; echo set$((1+1))\r');
    await shell.waitForOutput(/set2/);

    await pressBanner(phone, 'Terminal · ~');
    const terminal = new TerminalPage(phone);
    await terminal.expectRow('set2');
    await terminal.run('echo "it is $colour"');

    await terminal.expectRow('it is teal');
  });

  test('a shell that has ended', async ({ phone, startComputer, cleanup }) => {
    const shell = startInTerminal(cleanup, await startComputer(), 'shell');
    await shell.waitForOutput(/\$ /);
    shell.child.stdin.write('exit\r');
    await shell.result;

    await pressBanner(phone, 'Terminal · ~');

    await expect(
      phone.getByText(/This terminal has ended|The shell exited/),
    ).toBeVisible();
  });

  test('a job', async ({ phone, startComputer }) => {
    const computer = await startComputer();

    await computer.runCli(['jobs', 'start', 'Studio', 'list files in home']);
    await pressBanner(phone, 'list files in home');

    await expect(phone.getByLabel('Timeline')).toContainText('The listing has');
  });

  test('a job that was deleted', async ({ phone, account, startComputer }) => {
    const computer = await startComputer();
    await computer.runCli(['jobs', 'start', 'Studio', 'list files in home']);
    const { items } = await account.request<AgentJobPage>('GET', '/jobs');

    await account.request('DELETE', `/jobs/${items[0].id}`);
    await pressBanner(phone, 'list files in home');

    await expect(phone.getByText('This job no longer exists')).toBeVisible();
  });
});

test.describe('from the phone to a computer', () => {
  test('a page', async ({ phone, account, startComputer, cleanup }) => {
    const url = `${await startSite(cleanup)}/notes`;
    const computer = await startComputer({ isServing: false });
    const browserPath = await computer.writeHomeFile(
      'browser',
      '#!/bin/sh\nprintf %s "$1" > "$0.log"\n',
    );
    await chmod(browserPath, 0o700);
    await openAppTab(phone, 'Browser');
    await visitAddress(phone, url);
    await waitForHandoff(account, { ref: url });

    await computer.runCli(['continue'], { env: { BROWSER: browserPath } });

    expect(await readFile(`${browserPath}.log`, 'utf8')).toBe(url);
  });

  test('a file on another computer', async ({
    phone,
    account,
    startComputer,
  }) => {
    const studio = await startComputer();
    const laptop = await startComputer({ name: 'Laptop', isServing: false });
    const filePath = await studio.writeHomeFile(
      'notes.txt',
      'Call the landlord',
    );
    await openFiles(phone, 'Studio', 'Home', 'notes.txt');
    await waitForHandoff(account, { ref: filePath });

    const { stdout } = await laptop.runCli(['continue']);

    expect(stdout).toContain(laptop.homeDirectory);
    expect(await readFile(stdout.trim(), 'utf8')).toBe('Call the landlord');
  });

  test('the same shell', async ({ phone, account, startComputer, cleanup }) => {
    const computer = await startComputer();
    const terminal = await TerminalPage.open(phone);
    await terminal.run('colour=teal; echo set$((1+1))');
    await terminal.expectRow('set2');
    await waitForHandoff(account, { kind: 'terminal' });

    const shell = startInTerminal(cleanup, computer, 'continue');
    await shell.waitForOutput(/set2/);
    shell.child.stdin.write('echo "it is $colour"\r');

    await expect.poll(() => shell.getOutput()).toContain('it is teal');
  });

  test('a job', async ({ phone, account, startComputer }) => {
    const computer = await startComputer();
    await account.request('POST', '/jobs', {
      deviceId: computer.id,
      instruction: 'list files in home',
    });
    await openAppTab(phone, 'Agents');
    await getButton(phone, /^list files in home/).click();
    await waitForHandoff(account, { kind: 'job' });

    const { stdout } = await computer.runCli(['continue']);

    expect(stdout).toContain('The listing has');
  });
});
