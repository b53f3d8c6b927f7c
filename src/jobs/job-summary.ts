import { i18n } from '../i18n';
import { splitQuote } from './instruction';
import type { AgentJob, AgentStep } from './types';

/** Returns the context for a job that follows `job`, oldest part first. */
export function summarizeJob(job: AgentJob, steps: AgentStep[]): string {
  const { quote, prose } = splitQuote(job.instruction);
  const messages = steps.filter(step => step.kind === 'message');
  const followUps = messages.filter(step => step.followUpId);
  const answer = messages.filter(step => !step.followUpId).pop();
  return [
    quote,
    ...[prose, ...followUps.map(step => step.text)].map(text =>
      i18n.t('jobs.form.earlierInstruction', { text }),
    ),
    answer && i18n.t('jobs.form.earlierAnswer', { text: answer.text }),
  ]
    .filter(Boolean)
    .join('\n');
}
