import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import type { Account } from '../../dev/harness/account';
import type {
  AgentJobPage,
  AgentStep,
  AgentStepPage,
} from '../../src/api/generated/schema';
import { expect, openDevice, setForeground, test } from './support';

function getButton(phone: Page, name: string | RegExp): Locator {
  return phone.getByRole('button', { name, exact: true });
}

async function openAgents(phone: Page): Promise<void> {
  await phone.getByRole('tab', { name: /Agents/ }).click();
}

async function startJob(phone: Page, instruction: string): Promise<void> {
  await openAgents(phone);
  await getButton(phone, 'New job').first().click();
  await phone.getByLabel('Instruction', { exact: true }).fill(instruction);
  await getButton(phone, 'Start job').click();
}

async function fetchSteps(account: Account): Promise<AgentStep[]> {
  const jobs = await account.request<AgentJobPage>('GET', '/jobs');
  const stepsPath = `/jobs/${jobs.items[0].id}/steps?afterSeq=0&limit=1000`;
  return (await account.request<AgentStepPage>('GET', stepsPath)).items;
}

/** Returns the job states that the hub pushes to `page`, as they arrive. */
function recordPushedStates(page: Page): string[] {
  const states: string[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      const match = String(payload).match(/"job:update".*?"state":"(\w+)"/);
      if (match) {
        states.push(match[1]);
      }
    }),
  );
  return states;
}

test('acceptance check 7: a job goes from queued to succeeded, with its steps in order', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  await computer.writeHomeFile('budget-2027.csv', '');
  await computer.writeHomeFile('letters/landlord.txt', '');
  const states = recordPushedStates(phone);
  await phone.reload();

  await startJob(phone, 'list files in home');
  await expect(phone.getByText(/^Done in/)).toBeVisible();
  await getButton(phone, 'List ~, Succeeded').click();

  expect(states).toEqual(['queued', 'running', 'succeeded']);
  // The list recycles its rows, so only their positions give their order.
  const rowTexts = [
    /list the folder/,
    /^List ~/,
    /^budget-2027\.csv\nletters\//,
    /^The listing has/,
  ];
  const getRowTops = () =>
    Promise.all(
      rowTexts.map(
        async text => (await phone.getByText(text).boundingBox())!.y,
      ),
    );
  await expect(async () => {
    const tops = await getRowTops();
    expect(tops).toEqual([...tops].sort((a, b) => a - b));
  }).toPass();
  await expect(phone.getByText('scripted-model')).toBeVisible();
});

test('acceptance check 8: a cancelled job adds no further step', async ({
  phone,
  startComputer,
  account,
}) => {
  await startComputer();
  await startJob(phone, 'run echo pid $$; while sleep 0.1; do echo tick; done');
  await getButton(phone, 'Allow').click();
  await expect(phone.getByText(/tick\ntick/)).toBeVisible();

  await getButton(phone, 'Cancel job').click();

  await expect(getButton(phone, 'Run again')).toBeVisible();
  await expect(phone.getByLabel('Timeline')).toContainText('Cancelled');
  const steps = await fetchSteps(account);
  const output = steps.map(step => step.text).join('');
  const pid = output.match(/pid (\d+)/)![1];
  await expect.poll(() => existsSync(`/proc/${pid}`)).toBe(false);
  expect(await fetchSteps(account)).toEqual(steps);
});

test('a follow-up to a finished job runs, and its directory opens in Files', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  await computer.writeHomeFile('report.txt', '');
  await startJob(phone, 'say hello');

  await getButton(phone, 'Follow up').click();
  await phone.getByLabel('Instruction', { exact: true }).fill('say **bye**');
  await getButton(phone, 'Start job').click();
  await expect(phone.getByText('bye', { exact: true })).toBeVisible();
  await getButton(phone, 'Open the working folder, Home').last().click();

  await expect(phone.getByText('report.txt')).toBeVisible();
});

test('a file is written only after its diff is allowed', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  const notesPath = path.join(computer.homeDirectory, 'notes.txt');
  await startJob(phone, 'write buy milk to notes.txt');
  await expect(phone.getByText('+buy milk')).toBeVisible();
  expect(existsSync(notesPath)).toBe(false);

  await getButton(phone, 'Allow').click();

  await expect(phone.getByText(/^Done in/)).toBeVisible();
  expect(readFileSync(notesPath, 'utf8')).toBe('buy milk\n');
});

test('the reason for a denial reaches the model', async ({
  phone,
  startComputer,
}) => {
  await startComputer();
  await startJob(phone, 'run touch unwanted');

  await getButton(phone, 'Deny').click();
  await phone.getByLabel('Reason (optional)').fill('Not today');
  await getButton(phone, 'Deny this step').click();

  await expect(
    phone.getByText('The user denied this. Not today'),
  ).toBeVisible();
});

test('an approval survives a reconnect, and clears on every phone', async ({
  phone,
  openPhone,
  startComputer,
}) => {
  const computer = await startComputer();
  await startJob(phone, 'run echo ran >> log');
  const otherPhone = await openPhone();
  await otherPhone.getByRole('tab', { name: 'Agents, 1 waiting' }).click();
  await otherPhone.getByRole('button', { name: /Needs you/ }).click();
  await expect(getButton(otherPhone, 'Allow')).toBeVisible();
  await setForeground(phone, false);
  await setForeground(phone, true);

  await getButton(phone, 'Allow').dblclick();

  await expect(otherPhone.getByText(/^Done in/)).toBeVisible();
  await expect(getButton(otherPhone, 'Allow')).toBeHidden();
  const log = readFileSync(path.join(computer.homeDirectory, 'log'), 'utf8');
  expect(log).toBe('ran\n');
});

test('a job survives a hub restart with every step stored once and in order', async ({
  phone,
  startComputer,
  hub,
  account,
}) => {
  const computer = await startComputer();
  await startJob(
    phone,
    'run n=0; until [ -e stop ]; do n=$((n+1)); echo $n; sleep 0.2; done; echo last $n',
  );
  await getButton(phone, 'Allow').click();
  await expect(phone.getByText(/\d\n\d/)).toBeVisible();

  await hub.restart();
  await computer.writeHomeFile('stop', '');

  await expect(phone.getByText(/^Done in/)).toBeVisible();
  await expect(phone.getByText(/\nlast \d+$/)).toBeVisible();
  const lines = (await fetchSteps(account))
    .filter(step => step.kind === 'output')
    .map(step => step.text)
    .join('')
    .trim()
    .split('\n');
  const numbers = lines.slice(1).map((_line, index) => String(index + 1));
  expect(lines).toEqual([...numbers, `last ${numbers.length}`]);
});

test('a job fails with the reason when its desktop client is killed', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  await startJob(phone, 'ask me which branch');
  await expect(phone.getByLabel('Type your answer')).toBeVisible();

  await computer.stopServing('SIGKILL');
  await computer.startServing();

  await expect(
    phone.getByText('The desktop client stopped or restarted'),
  ).toBeVisible();
});

test('the answer to a question reaches the model', async ({
  phone,
  startComputer,
}) => {
  await startComputer();
  await startJob(phone, 'ask me which branch');

  await phone.getByLabel('Type your answer').fill('main');
  await getButton(phone, 'Send').click();

  await expect(phone.getByText('You answered: main')).toBeVisible();
});

test('the agent sees the screen, and clicks and types into a real window', async ({
  phone,
  computer,
}) => {
  const typedPath = path.join(computer.homeDirectory, 'typed');
  computer.display!.startProgram('xterm', [
    ...['-geometry', '100x40+0+0', '-e', 'sh', '-c', 'head -n 1 > "$0"'],
    typedPath,
  ]);
  await computer.display!.runProgram('xdotool', [
    ...['search', '--sync', '--onlyvisible', '--class', 'xterm'],
  ]);
  await startJob(phone, 'click 150 150 and type héllo\nworld');

  await getButton(phone, 'Allow everything in this job').click();

  await expect.poll(() => readFileSync(typedPath, 'utf8')).toBe('héllo\n');
  await getButton(phone, 'Open screenshot').click();
  await expect(phone.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1280,
  );
});

test('a computer without a model says how to set one up', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer({ settings: {} });
  await openDevice(phone, computer.name);

  await getButton(phone, 'How to set up a model').click();

  await expect(phone.getByText(/reachdeck jobs setup/)).toBeVisible();
});

test('a job runs in the chosen folder, and one tap opens a terminal there', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  await computer.writeHomeFile('site/index.html', '');
  await openAgents(phone);
  await getButton(phone, 'New job').first().click();
  await getButton(phone, 'Working folder, Home').click();
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: /^Home/ })
    .first()
    .click();
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: /^site/ })
    .click();
  await getButton(phone, 'Use “site”').click();
  await phone.getByLabel('Instruction', { exact: true }).fill('list files');
  await getButton(phone, 'Start job').click();
  await expect(getButton(phone, 'List ~/site, Succeeded')).toBeVisible();

  await getButton(phone, 'Open a terminal in the job’s folder').click();

  await expect(phone.getByText('~/site $')).toBeVisible();
});
