import type { FakeJobs, StepFields } from '../test/fake-hub/features/jobs';

const STEP_INTERVAL_MS = 600;
const COMMAND = 'rm -r ~/.cache/builds';

export const SAMPLE_STEPS: StepFields[] = [
  { kind: 'thought', text: 'I’ll check the largest folders first.' },
  { kind: 'action', tool: 'list_directory', text: '~/.cache' },
  { kind: 'output', text: 'builds/\npip/\nthumbnails/', outcome: 'succeeded' },
  { kind: 'action', tool: 'run_command', text: 'du -sh ~/.cache/*' },
  { kind: 'output', text: '41G   builds\n6.2G  pip\n890M  thumbnails\n' },
  { kind: 'output', outcome: 'succeeded', durationMs: 800 },
  {
    kind: 'message',
    text: 'Old build output takes **41 GB**. None of it has changed since October.',
  },
];

/** Plays the same scripted steps for every job that the app creates on a fake hub. */
export function playSampleJobs(jobs: FakeJobs): void {
  jobs.onCreate = ({ id }) => {
    const remainingSteps = [...SAMPLE_STEPS];
    const timer = setInterval(() => {
      const state = jobs.byId.get(id)?.state ?? 'cancelled';
      if (state === 'cancelled') {
        clearInterval(timer);
      } else if (state === 'queued') {
        jobs.updateJob(id, { state: 'running' });
      } else if (state === 'running' && remainingSteps.length > 0) {
        jobs.addStep(id, remainingSteps.shift()!);
      } else if (state === 'running') {
        clearInterval(timer);
        jobs.addPrompt(id, { text: COMMAND });
      }
    }, STEP_INTERVAL_MS).unref();
  };
  jobs.onControl = ({ jobId, reply }) => {
    if (reply) {
      const outcome = reply.decision === 'deny' ? 'denied' : 'succeeded';
      jobs.addStep(jobId, { kind: 'output', text: reply.reason, outcome });
      jobs.addStep(jobId, { kind: 'message', text: 'The script ends here.' });
      jobs.updateJob(jobId, { state: 'succeeded' });
    }
  };
}
