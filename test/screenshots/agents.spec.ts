import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import { startFakeServer } from '../../dev/fake-server';
import { createSampleHub } from '../../dev/sample-hub';
import { SAMPLE_STEPS } from '../../dev/sample-jobs';
import { HubError } from '../../src/api/hub-error';
import type { AgentJob } from '../../src/jobs/types';
import { test as base, captureScreenshots, expect } from '../e2e/support';
import type { StepFields } from '../fake-hub/features/jobs';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const DIFF = [
  '@@ -3,5 +3,5 @@',
  ' server {',
  '-  listen 80;',
  '+  listen 443 ssl;',
  '+  ssl_certificate /etc/ssl/site.pem;',
  '   root /srv/site;',
  ' }',
  '',
].join('\n');
const SUMMARY = [
  '## Site moved to HTTPS',
  'The server now listens on **443**, and `nginx -t` passes.',
  '- Renewal runs every night\n- See the [certificate guide](https://example.com/guide)',
  '```\nsystemctl reload nginx\n```',
].join('\n\n');
const DESKTOP_HTML = `<body style="margin:0;height:100vh;background:linear-gradient(135deg,#2b4490,#d98a6a);font:22px sans-serif">
  <div style="position:absolute;inset:160px 340px;padding:40px;border-radius:16px;background:#fff">
    <h2>Updates are ready</h2>Restart to finish installing.
    <div style="position:absolute;right:40px;bottom:40px;padding:16px 32px;border-radius:10px;background:#0a6fe6;color:#fff">Later</div>
  </div>`;

type SampleHub = ReturnType<typeof createSampleHub>;

interface Fixtures {
  fakeHub: SampleHub;
  openAgents: () => Promise<void>;
  openJob: (fields: Partial<AgentJob>, steps: StepFields[]) => Promise<string>;
}

function getDeviceId(hub: SampleHub, name: string): string {
  return [...hub.devices.values()].find(device => device.name === name)!.id;
}

function getPastTime(ageMs: number): string {
  return new Date(Date.now() - ageMs).toISOString();
}

async function capture(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreenshots(page, `agents/${name}`);
}

async function captureApproval(
  page: Page,
  title: string,
  name: string,
): Promise<void> {
  await expect(page.getByText(title)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Deny' })).toBeEnabled();
  await captureScreenshots(page, `agents/${name}`);
}

function press(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

const test = base.extend<Fixtures>({
  fakeHub: ({}, use) => use(createSampleHub()),
  openAgents: ({ page, fakeHub, cleanup }, use) =>
    use(async () => {
      const server = await startFakeServer(fakeHub);
      cleanup.defer(server.close);
      await page.addInitScript(
        token => localStorage.setItem('reachdeck.token', token),
        fakeHub.createSession().token,
      );
      await page.goto(`/?hub=${server.url}`);
      await page.getByRole('tab', { name: /Agents/ }).click();
    }),
  openJob: ({ page, fakeHub, openAgents }, use) =>
    use(async (fields, steps) => {
      const job = fakeHub.jobs.addJob(getDeviceId(fakeHub, 'Work laptop'), {
        title: 'Free up disk space',
        instruction:
          'Find what is filling the disk and clear anything that is safe to remove.',
        createdAt: getPastTime(MINUTE_MS),
        ...fields,
      });
      steps.forEach(step => fakeHub.jobs.addStep(job.id, step));
      await openAgents();
      await page.getByRole('button', { name: job.title }).click();
      return job.id;
    }),
});

test('the list', async ({ page, fakeHub, openAgents }) => {
  await openAgents();
  await capture(page, 'No jobs yet', 'empty');

  const rows = [
    ['Free up disk space', 'Home server', 'awaiting_input', MINUTE_MS],
    ['Update dependencies', 'Work laptop', 'running', 6 * MINUTE_MS],
    [
      'Find out why the nightly backup is twice as large as last month',
      'Home server',
      'paused',
      40 * MINUTE_MS,
    ],
    ['Export the video', 'Studio PC', 'running', 90 * MINUTE_MS],
    ['Resize holiday photos', 'Work laptop', 'succeeded', DAY_MS],
    ['Renew certificates', 'Home server', 'failed', 8 * DAY_MS],
    ['Sort downloads', 'Studio PC', 'cancelled', 10 * DAY_MS],
  ] as const;
  for (const [instruction, deviceName, state, ageMs] of rows) {
    const fields = { instruction, state, createdAt: getPastTime(ageMs) };
    fakeHub.jobs.addJob(getDeviceId(fakeHub, deviceName), fields);
  }
  await expect(page.getByText('Sort downloads')).toBeVisible();
  await captureScreenshots(page, 'agents/list', {
    sizes: ['standard', 'small', 'landscape'],
  });

  await page.context().setOffline(true);
  await capture(page, 'You’re offline', 'list-offline');
  await page.getByRole('button', { name: 'Update dependencies' }).click();
  await capture(page, 'aren’t available offline', 'job-offline');
});

test('a list that fails to load', async ({ page, fakeHub, openAgents }) => {
  fakeHub.addRoute('GET /jobs', () => {
    throw new HubError('unavailable', 'The hub cannot reach its database.');
  });
  await openAgents();
  await capture(page, 'Couldn’t load your jobs', 'list-error');
});

test('a list that is loading', async ({ page, fakeHub, openAgents }) => {
  fakeHub.addRoute('GET /jobs', () => new Promise(() => {}));
  await openAgents();
  await captureScreenshots(page, 'agents/list-loading');
});

test('steps that load slowly and fail', async ({ page, fakeHub, openJob }) => {
  const requests = new EventEmitter();
  const hasFailed = once(requests, 'fail');
  fakeHub.addRoute('GET /jobs/:jobId/steps', async () => {
    await hasFailed;
    throw new HubError('unavailable', 'The hub cannot reach its database.');
  });
  await openJob({}, []);
  await capture(page, 'Find what is filling', 'job-loading');
  requests.emit('fail');
  await capture(page, 'Couldn’t load the steps', 'job-error');
});

test('long names on a computer that went offline', async ({
  page,
  fakeHub,
  openJob,
}) => {
  const instruction =
    'Find out why the nightly backup is twice as large as it was last month';
  const workDir = '/srv/backups/nightly-incremental-archives';
  const modelName = 'example-coder-32b-instruct-q4_K_M';
  await openJob({ title: instruction, instruction, modelName, workDir }, [
    ...SAMPLE_STEPS,
    { kind: 'action', tool: 'run_command', text: 'du -sh /srv/backup/*' },
  ]);
  fakeHub.updateDevice(getDeviceId(fakeHub, 'Work laptop'), {
    name: 'The workstation under the stairs at home',
    online: false,
  });
  await expect(page.getByText('You can still cancel')).toBeVisible();
  await captureScreenshots(page, 'agents/computer-offline', {
    sizes: ['standard', 'small'],
  });
});

test('a follow-up to a finished job', async ({ page, openJob }) => {
  await openJob({ state: 'succeeded' }, SAMPLE_STEPS);
  await press(page, 'Delete');
  await capture(page, 'Delete this job?', 'delete');
  await press(page, 'Cancel');

  await press(page, 'Follow up');
  await page.getByLabel('Instruction', { exact: true }).fill('Remove it');
  await capture(page, 'Follows on from', 'follow-up');
  await press(page, 'Start job');
  await capture(page, 'Earlier instruction', 'follow-up-started');
});

test('a new job', async ({ page, fakeHub, openAgents }) => {
  fakeHub.addDevice({
    name: 'Build box',
    platform: 'linux',
    capabilities: ['files'],
    unavailableCapabilities: [
      { capability: 'agent', reason: 'No model is set up on this computer' },
    ],
  });
  await openAgents();
  await press(page, 'New job');
  await page
    .getByLabel('Instruction', { exact: true })
    .fill(
      'Find what is filling the disk and clear anything that is safe to remove.',
    );
  await captureScreenshots(page, 'agents/new', {
    sizes: ['standard', 'small', 'landscape'],
  });

  await press(page, 'How to set up a model');
  await capture(page, 'reachdeck jobs setup', 'model-setup');

  await press(page, 'Close');
  fakeHub.addRoute('POST /jobs', () => {
    throw new HubError('unavailable', 'The hub cannot reach its database.');
  });
  await press(page, 'Start job');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshots(page, 'agents/new-error');
  await press(page, 'Back');
  await capture(page, 'Discard this job?', 'new-discard');
});

test('an approval', async ({ page, fakeHub, openJob }) => {
  const jobId = await openJob({}, SAMPLE_STEPS);
  fakeHub.jobs.addPrompt(jobId, { text: 'rm -r ~/.cache/builds' });
  await expect(page.getByRole('button', { name: 'Deny' })).toBeEnabled();
  await captureScreenshots(page, 'agents/approval', {
    sizes: ['standard', 'small', 'landscape'],
  });

  await press(page, 'Deny');
  await capture(page, 'Reason (optional)', 'deny');
});

test('approvals of a diff and of hidden characters', async ({
  page,
  fakeHub,
  openJob,
}) => {
  const jobId = await openJob({}, SAMPLE_STEPS);
  fakeHub.jobs.addPrompt(jobId, {
    tool: 'edit_file',
    text: '~/site/nginx.conf',
    diff: DIFF,
  });
  await captureApproval(page, 'Make this change?', 'approval-diff');

  fakeHub.jobs.addStep(jobId, {
    kind: 'output',
    text: 'Keep port 80',
    outcome: 'denied',
  });
  fakeHub.jobs.addPrompt(jobId, { text: 'cat \u202etxt.setoN\r; rm -r ~' });
  await captureApproval(page, 'normally invisible', 'approval-hidden');
});

test('a screenshot and a click', async ({
  page,
  browser,
  fakeHub,
  openJob,
}) => {
  const desktop = await browser.newPage({
    viewport: { width: 1280, height: 720 },
    isMobile: false,
  });
  await desktop.setContent(DESKTOP_HTML);
  fakeHub.jobs.image = await desktop.screenshot({ type: 'jpeg' });
  await desktop.close();
  const instruction = 'Put off the restart';
  const jobId = await openJob({ title: instruction, instruction }, [
    { kind: 'action', tool: 'take_screenshot' },
    { kind: 'screenshot', imageAspectRatio: 16 / 9 },
    { kind: 'output', outcome: 'succeeded' },
  ]);
  const clickTarget = { x: 0.66, y: 0.685 };
  fakeHub.jobs.addPrompt(jobId, {
    tool: 'click',
    text: 'left at 845, 493',
    clickTarget,
  });
  await captureApproval(page, 'Click here?', 'approval-click');

  await press(page, 'Open screenshot');
  await captureScreenshots(page, 'agents/screenshot');
});

test('a running job, a question and a pause', async ({
  page,
  fakeHub,
  openJob,
}) => {
  const output = Array.from(
    { length: 24 },
    (_, index) => `Removed builds/${index + 450}\n`,
  );
  const jobId = await openJob({}, [
    ...SAMPLE_STEPS,
    { kind: 'action', tool: 'run_command', text: 'rm -rv ~/.cache/builds' },
    { kind: 'output', text: output.join('') },
  ]);
  await page.getByLabel('Send follow-up').fill('Leave the pip cache alone');
  await press(page, 'Send');
  await press(page, 'Pause');
  await capture(page, 'No new step starts', 'paused');

  fakeHub.jobs.addStep(jobId, {
    kind: 'output',
    outcome: 'succeeded',
    durationMs: 12_000,
  });
  fakeHub.jobs.updateJob(jobId, { followUps: [] });
  fakeHub.jobs.addPrompt(jobId, {
    tool: 'ask_user',
    text: 'Shall I also empty the **Trash**? It holds 3 GB.',
  });
  await capture(page, 'The agent asks', 'question');
});

test('finished jobs', async ({ page, fakeHub, openJob }) => {
  const instruction = 'Move the site to HTTPS';
  const jobId = await openJob(
    { title: instruction, instruction, state: 'succeeded' },
    [
      {
        kind: 'action',
        tool: 'edit_file',
        text: '~/site/nginx.conf',
        diff: DIFF,
      },
      { kind: 'output', outcome: 'succeeded' },
      { kind: 'message', text: SUMMARY },
    ],
  );
  await capture(page, 'Done in', 'succeeded');

  fakeHub.jobs.updateJob(jobId, {
    state: 'failed',
    failure: {
      code: 'model_error',
      detail: 'The model endpoint answered HTTP 503: Loading model',
    },
  });
  await capture(page, 'The model couldn’t answer', 'failed');

  fakeHub.jobs.removeJob(jobId);
  await capture(page, 'no longer exists', 'gone');
});
