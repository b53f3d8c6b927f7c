import { i18n } from '../i18n';
import { splitQuote } from './instruction';
import type { AgentJob, AgentStep } from './types';

/** A longer answer would push the earlier instruction out of the next job's 4,000 characters. */
const MAX_ANSWER_LENGTH = 1500;

function truncateAnswer(text: string): string {
  const characters = Array.from(text);
  return characters.length > MAX_ANSWER_LENGTH
    ? `${characters.slice(0, MAX_ANSWER_LENGTH).join('')}…`
    : text;
}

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
    answer &&
      i18n.t('jobs.form.earlierAnswer', { text: truncateAnswer(answer.text) }),
  ]
    .filter(Boolean)
    .join('\n');
}
