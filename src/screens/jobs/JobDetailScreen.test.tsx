import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createFakeHub } from '../../../test/fake-hub';
import type { StepFields } from '../../../test/fake-hub/features/jobs';
import { renderApp } from '../../../test/render-app';
import type { AgentJob } from '../../jobs/types';

async function openJob(
  steps: StepFields[] = [],
  fields: Partial<AgentJob> = {},
) {
  const hub = createFakeHub();
  const jobId = hub.jobs.addJob(hub.addDevice().id, fields).id;
  steps.forEach(step => hub.jobs.addStep(jobId, step));
  const route = { name: 'JobDetail', params: { jobId } } as const;
  const runtime = await renderApp({ hub, route });
  await screen.findByLabelText('Timeline');
  return { ...runtime, jobId };
}

async function openApproval(text: string) {
  const runtime = await openJob();
  await act(async () => runtime.hub.jobs.addPrompt(runtime.jobId, { text }));
  await screen.findByText('Run this command?');
  return runtime;
}

async function pressButton(name: string | RegExp) {
  await waitFor(() =>
    expect(screen.getByRole('button', { name })).toBeEnabled(),
  );
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test('names the model', async () => {
  await openJob();

  expect(screen.getByLabelText('Model: scripted-model')).toBeOnTheScreen();
});

test('opens the working directory in Files', async () => {
  const { hub } = await openJob([], { workDir: '/srv/site' });

  await pressButton('Open the working folder, /srv/site');

  expect(hub.getReceived('files:list')).toMatchObject([{ path: '/srv/site' }]);
});

test('shows the end of long output, and the rest on a tap', async () => {
  const text = `first\n${'line\n'.repeat(18)}last\n`;
  await openJob([
    { kind: 'action', tool: 'run_command', text: 'make' },
    { kind: 'output', text, outcome: 'succeeded' },
  ]);
  expect(screen.getByText(/last/)).not.toHaveTextContent(/first/);

  await pressButton('Show all 20 lines');

  expect(screen.getByText(/last/)).toHaveTextContent(/first/);
});

test('shows the steps that it missed while offline', async () => {
  const { hub, services, jobId } = await openJob();
  await act(async () => services.networkType.set('none'));
  hub.jobs.addStep(jobId, { kind: 'thought', text: 'Missed' });

  await act(async () => services.networkType.set('wifi'));

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('shows a Markdown image as a link, and loads nothing', async () => {
  await openJob([
    { kind: 'message', text: '![chart](https://example.com/a.png)' },
  ]);

  expect(screen.getByRole('link', { name: 'chart' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

test('opens a link in a browser tab only when it is tapped', async () => {
  const url = 'https://example.com/docs';
  const { store } = await openJob([
    { kind: 'message', text: `[docs](${url})` },
  ]);
  const getTabsJson = () => JSON.stringify(store.getState().browserTabs);
  expect(getTabsJson()).not.toContain(url);

  await act(async () => fireEvent.press(screen.getByRole('link')));

  expect(getTabsJson()).toContain(url);
});

test('shows the hidden characters of a command that needs approval', async () => {
  await openApproval('echo \u202etxt.sh\r');

  expect(screen.getByText('echo <U+202E>txt.sh<U+000D>')).toBeOnTheScreen();
});

test.each([
  ['blank lines', '\n'.repeat(40)],
  ['spaces', ' '.repeat(2000)],
])('warns when %s push the start of a command away', async (_name, padding) => {
  await openApproval(`rm -r ~;${padding}ls`);

  expect(screen.getByText(/Scroll up and read all/)).toBeOnTheScreen();
});

test.each([
  ['Allow', 'allow'],
  ['Allow everything in this job', 'allow_everything'],
])('%s answers the prompt that is shown', async (name, decision) => {
  const { hub } = await openApproval('ls');

  await pressButton(name);

  expect(hub.getReceived('job:control')).toMatchObject([
    { action: 'reply', reply: { promptSeq: 1, decision } },
  ]);
  expect(screen.queryByText('Run this command?')).toBeNull();
});

test('pauses and resumes', async () => {
  const { hub } = await openJob();

  await pressButton('Pause');
  await pressButton('Resume');

  const actions = hub.getReceived('job:control').map(control => control.action);
  expect(actions).toEqual(['pause', 'resume']);
});

test('shows a follow-up as waiting until the agent reads it', async () => {
  await openJob();
  fireEvent.changeText(screen.getByLabelText('Send follow-up'), 'Keep pip');

  await pressButton('Send');

  expect(screen.getByText('Keep pip')).toBeOnTheScreen();
  expect(
    screen.getByText(/reads this after its current step/),
  ).toBeOnTheScreen();
});

test('keeps what is typed while a follow-up is being sent', async () => {
  await openJob();
  const field = screen.getByLabelText('Send follow-up');
  fireEvent.changeText(field, 'Keep pip');

  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    fireEvent.changeText(field, 'Keep pip and npm');
  });

  expect(await screen.findByDisplayValue('and npm')).toBeOnTheScreen();
});

test('carries a follow-up that was being typed into Run again', async () => {
  const { hub, jobId } = await openJob();
  fireEvent.changeText(screen.getByLabelText('Send follow-up'), 'Keep pip');
  await act(async () => hub.jobs.updateJob(jobId, { state: 'succeeded' }));

  await pressButton('Run again');

  expect(
    screen.getByDisplayValue(/Free up disk space\s+Keep pip/),
  ).toBeOnTheScreen();
});

test('deletes a finished job after a confirmation', async () => {
  const { hub } = await openJob([], { state: 'succeeded' });

  await pressButton('Delete');
  await pressButton('Delete job');

  expect(hub.jobs.byId.size).toBe(0);
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull(),
  );
});

test('says so when another device deletes the job', async () => {
  const { hub, jobId } = await openJob([], { state: 'succeeded' });

  await act(async () => hub.jobs.removeJob(jobId));

  expect(
    await screen.findByText('This job no longer exists'),
  ).toBeOnTheScreen();
});

describe('while the computer is offline', () => {
  async function openOfflineJob() {
    const { hub, jobId } = await openJob([
      { kind: 'action', tool: 'run_command', text: 'make' },
    ]);
    const { deviceId } = hub.jobs.getJob(jobId);
    await act(async () => hub.updateDevice(deviceId!, { online: false }));
  }

  test('says so', async () => {
    await openOfflineJob();

    expect(screen.getByText('Work laptop is offline')).toBeOnTheScreen();
  });

  test('shows no command as in progress', async () => {
    await openOfflineJob();

    expect(screen.getByLabelText('make, No result yet')).toBeOnTheScreen();
  });

  test('cancels the job', async () => {
    await openOfflineJob();

    await pressButton('Cancel job');

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });
});

test('copies a code block of a message', async () => {
  const { services } = await openJob([
    { kind: 'message', text: 'Run:\n```sh\nmake test\n```' },
  ]);

  await pressButton('Copy code');

  expect(await services.clipboard.getText()).toBe('make test');
});

describe('a follow-up to a finished job', () => {
  async function startFollowUp(text: string) {
    const { hub } = await openJob([{ kind: 'message', text: 'Freed 41 GB' }], {
      state: 'succeeded',
      workDir: '/srv/site',
    });
    await pressButton('Follow up');
    fireEvent.changeText(screen.getByLabelText('Instruction'), text);
    await pressButton('Start job');
    return [...hub.jobs.byId.values()];
  }

  test('quotes the earlier instruction and answer', async () => {
    const [, followUp] = await startFollowUp('Empty the Trash too');

    expect(followUp.instruction).toMatch(
      /Free up disk space.*Freed 41 GB.*Empty the Trash too$/s,
    );
  });

  test('runs on the same computer, in the same directory', async () => {
    const [{ deviceId }, followUp] = await startFollowUp('Empty the Trash too');

    expect(followUp).toMatchObject({ deviceId, workDir: '/srv/site' });
  });
});
