import type { Locator, Page } from '@playwright/test';

import { startFakeServer } from '../../dev/fake-server';
import { createFakeHub } from '../fake-hub';
import { test as base, expect } from './support';

const STEP_COUNT = 5000;

/** A job of 5,000 steps, open in the app. The fake hub stores them in no time. */
const test = base.extend<{ addStep: () => void }>({
  addStep: async ({ page, cleanup }, use) => {
    const hub = createFakeHub();
    const job = hub.jobs.addJob(hub.addDevice().id);
    let seq = 0;
    const addStep = () =>
      hub.jobs.addStep(job.id, { kind: 'thought', text: `Step ${++seq}` });
    Array.from({ length: STEP_COUNT }, addStep);
    const server = await startFakeServer(hub);
    cleanup.defer(server.close);
    await page.addInitScript(
      token => localStorage.setItem('reachdeck.token', token),
      hub.createSession().token,
    );
    await page.goto(`/?hub=${server.url}`);
    await page.getByRole('tab', { name: 'Agents' }).click();
    await page.getByRole('button', { name: job.title }).click();
    await expect(getStep(page, STEP_COUNT)).toBeInViewport();
    await use(addStep);
  },
});

function getStep(page: Page, seq: number): Locator {
  return page.getByText(`Step ${seq}`, { exact: true });
}

/** Scrolls by less than a screen at a time, so a jump past `seq` fails. */
async function scrollUpTo(page: Page, seq: number): Promise<void> {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    await expect(getStep(page, seq)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 90_000 });
}

test('the timeline follows new steps', async ({ page, addStep }) => {
  Array.from({ length: 40 }, addStep);

  await expect(getStep(page, STEP_COUNT + 40)).toBeInViewport();
});

test('scrolling up loads older pages without a jump', async ({
  page,
  addStep: _addStep,
}) => {
  for (const seq of [4920, 4880, 4820, 4780]) {
    await scrollUpTo(page, seq);
  }

  expect(await page.getByText(/^Step \d+$/).count()).toBeLessThan(100);
});

test('a new step leaves the reader in place, with a way back to the end', async ({
  page,
  addStep,
}) => {
  await scrollUpTo(page, 4960);

  addStep();
  await page.getByLabel('Send follow-up').fill('Still reading');
  await expect(getStep(page, STEP_COUNT + 1)).not.toBeInViewport();
  await page.getByRole('button', { name: 'Jump to the latest step' }).click();

  await expect(getStep(page, STEP_COUNT + 1)).toBeInViewport();
});
