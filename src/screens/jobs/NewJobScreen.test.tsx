import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeHub } from '../../../test/fake-hub';
import { renderApp } from '../../../test/render-app';

async function openNewJob(params = {}) {
  const hub = createFakeHub();
  const computer = hub.addDevice();
  hub.addDevice({ name: 'Old phone', kind: 'phone' });
  await renderApp({ hub, route: { name: 'NewJob', params } });
  return { hub, computer };
}

function typeInstruction(text: string) {
  fireEvent.changeText(screen.getByLabelText('Instruction'), text);
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test('offers computers only', async () => {
  await openNewJob();

  expect(screen.getByRole('radio')).toHaveTextContent(/Work laptop/);
});

test('starts the job in its folder, and opens it', async () => {
  const { hub, computer } = await openNewJob({ workDir: '/srv/site' });
  typeInstruction(' Update dependencies\n');

  await pressButton('Start job');

  expect(await screen.findByLabelText('Send follow-up')).toBeOnTheScreen();
  expect([...hub.jobs.byId.values()]).toMatchObject([
    {
      deviceId: computer.id,
      instruction: 'Update dependencies',
      workDir: '/srv/site',
    },
  ]);
});

test('keeps an instruction that is too long, and does not send it', async () => {
  await openNewJob();

  typeInstruction('x'.repeat(4001));

  expect(screen.getByText('Too long: 4,001 / 4,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start job' })).toBeDisabled();
});

test('keeps the draft after a failed send', async () => {
  const { hub } = await openNewJob();
  typeInstruction('Update dependencies');
  hub.isReachable = false;

  await pressButton('Start job');

  expect(await screen.findByText('Hub unreachable')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Update dependencies')).toBeOnTheScreen();
});

test('repeats the request id on a retry, so that the job starts once', async () => {
  const { hub } = await openNewJob();
  const requestIds: string[] = [];
  hub.addRoute<{ requestId: string }>('POST /jobs', ({ body }) => {
    requestIds.push(body.requestId);
    return new Response('', { status: 504 });
  });
  typeInstruction('Update dependencies');

  await pressButton('Start job');
  await screen.findByText('Hub unreachable');
  await pressButton('Start job');

  expect(requestIds).toEqual([expect.any(String), requestIds[0]]);
});

test('does not move the job to another computer when its own goes offline', async () => {
  const { hub, computer } = await openNewJob();
  typeInstruction('Update dependencies');

  await act(async () => {
    hub.addDevice({ name: 'Home server' });
    hub.updateDevice(computer.id, { online: false });
  });

  expect(screen.getByRole('button', { name: 'Start job' })).toBeDisabled();
});

test('asks before discarding a draft', async () => {
  await openNewJob();
  typeInstruction('Update dependencies');

  await pressButton('Back');

  expect(screen.getByText('Discard this job?')).toBeOnTheScreen();
});

test('quotes text that was selected in a terminal', async () => {
  await openNewJob({ quotedText: 'ENOSPC' });

  expect(screen.getByLabelText('Instruction')).toHaveDisplayValue(
    /```\s+ENOSPC\s+```/,
  );
});
