import { createFakeHub } from '../../test/fake-hub';
import { StepLoader } from './step-loader';

function createLoader(stepCount: number) {
  const hub = createFakeHub();
  const job = hub.jobs.addJob(hub.addDevice().id);
  const addSteps = (count: number) =>
    Array.from({ length: count }, () =>
      hub.jobs.addStep(job.id, { kind: 'thought' }),
    );
  const steps = addSteps(stepCount);
  const headers = { Authorization: `Bearer ${hub.createSession().token}` };
  const fetchSteps = jest.fn(async query => {
    const search = new URLSearchParams(JSON.parse(JSON.stringify(query)));
    const url = `${hub.url}/jobs/${job.id}/steps?${search}`;
    return (await hub.handleRequest(new Request(url, { headers }))).json();
  });
  const loader = new StepLoader(fetchSteps);
  const getSeqs = () => loader.state.get().steps.map(step => step.seq);
  const waitForChange = () => new Promise(loader.state.subscribe);
  return { loader, steps, addSteps, fetchSteps, getSeqs, waitForChange };
}

function createRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

test('opens a long job with only its newest page', async () => {
  const { loader, getSeqs } = createLoader(5000);

  await loader.synchronize();

  expect(getSeqs()).toEqual(createRange(4901, 5000));
});

test('puts an older page in front, once', async () => {
  const { loader, getSeqs } = createLoader(250);
  await loader.synchronize();

  await Promise.all([loader.loadOlder(), loader.loadOlder()]);

  expect(getSeqs()).toEqual(createRange(51, 250));
});

test('ignores a step that it already has', async () => {
  const { loader, steps, addSteps, getSeqs, waitForChange } = createLoader(2);
  await loader.synchronize();
  const [newStep] = addSteps(1);

  [steps[1], newStep, newStep].forEach(step => loader.receiveStep(step));
  await waitForChange();

  expect(getSeqs()).toEqual([1, 2, 3]);
});

test('fetches the steps that a gap reveals', async () => {
  const { loader, addSteps, getSeqs, waitForChange } = createLoader(1);
  await loader.synchronize();

  loader.receiveStep(addSteps(3)[2]);
  await waitForChange();

  expect(getSeqs()).toEqual([1, 2, 3, 4]);
});

test('catches up over several pages after a reconnect', async () => {
  const { loader, addSteps, getSeqs } = createLoader(1);
  await loader.synchronize();
  addSteps(250);

  await loader.synchronize();

  expect(getSeqs()).toEqual(createRange(1, 251));
});

test('keeps its steps when a request fails', async () => {
  const { loader, fetchSteps, getSeqs } = createLoader(2);
  await loader.synchronize();
  fetchSteps.mockRejectedValueOnce({ code: 'hub_unreachable' });

  await loader.synchronize();

  expect(getSeqs()).toEqual([1, 2]);
  expect(loader.state.get().error).toEqual({ code: 'hub_unreachable' });
});
