import { prependQuote } from './instruction';
import { summarizeJob } from './job-summary';
import type { AgentJob, AgentStep } from './types';

test('a long answer leaves room for the earlier instruction', () => {
  const job = { instruction: 'Free up disk space' } as AgentJob;
  const answer = { kind: 'message', text: 'x'.repeat(5000) } as AgentStep;

  const instruction = prependQuote('Remove it', summarizeJob(job, [answer]));

  expect(instruction).toContain('Earlier instruction: Free up disk space');
});
