import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeHub } from '../../../test/fake-hub';
import { renderApp } from '../../../test/render-app';

async function openAgents(hub = createFakeHub()) {
  const runtime = await renderApp({ hub });
  fireEvent.press(screen.getByRole('tab', { name: /Agents/ }));
  return runtime;
}

function createHubWithJob() {
  const hub = createFakeHub();
  return { hub, job: hub.jobs.addJob(hub.addDevice().id) };
}

test('says when there are no jobs', async () => {
  await openAgents();

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

test('lists a job with its status, device and start', async () => {
  await openAgents(createHubWithJob().hub);

  const name = 'Free up disk space, Running, Work laptop · just now';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('counts the jobs that need the user on the tab', async () => {
  const { hub, job } = createHubWithJob();
  await renderApp({ hub });

  await act(async () => hub.jobs.addPrompt(job.id, { text: 'ls' }));

  expect(
    screen.getByRole('tab', { name: 'Agents, 1 waiting' }),
  ).toBeOnTheScreen();
});

test('ignores a snapshot that is older than the one it has', async () => {
  const { hub, job } = createHubWithJob();
  hub.jobs.updateJob(job.id, { state: 'succeeded' });
  await openAgents(hub);
  await screen.findByText('Done');

  await act(async () => hub.emit('job:update', job));

  expect(screen.getByText('Done')).toBeOnTheScreen();
});

test('keeps the list, read-only, while offline', async () => {
  const { services } = await openAgents(createHubWithJob().hub);
  await screen.findByText('Free up disk space');

  await act(async () => services.networkType.set('none'));

  expect(screen.getByText('Free up disk space')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New job' })).toBeDisabled();
});

test('drops a job that was deleted while the phone was away', async () => {
  const { hub, job } = createHubWithJob();
  const { services } = await openAgents(hub);
  await screen.findByText('Free up disk space');
  await act(async () => services.networkType.set('none'));
  hub.jobs.removeJob(job.id);

  await act(async () => services.networkType.set('wifi'));

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

test('shows a running job as offline while its computer is', async () => {
  const { hub, job } = createHubWithJob();
  await openAgents(hub);
  await screen.findByText('Running');

  await act(async () => hub.updateDevice(job.deviceId!, { online: false }));

  const name = /Free up disk space, Offline/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
