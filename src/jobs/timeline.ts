import type { AgentStep } from './types';

/** One tool call: its action step, and the steps that report on it. */
export interface ToolCall {
  /** Missing while the action is on a page that has not been loaded. */
  action?: AgentStep;
  output: string;
  screenshot?: AgentStep;
  /** The output step that ended the call. */
  result?: AgentStep;
}

export type TimelineItem =
  | { type: 'thought'; seq: number; text: string }
  | { type: 'message'; seq: number; text: string }
  | { type: 'followUp'; seq: number; text: string }
  | ({ type: 'call'; seq: number } & ToolCall);

/** Calls run one at a time, so output belongs to the latest action before it. */
export function groupSteps(steps: AgentStep[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let call: (TimelineItem & ToolCall) | undefined;
  for (const step of steps) {
    const { seq, kind, text } = step;
    if (kind === 'thought' || kind === 'message') {
      items.push({ type: step.followUpId ? 'followUp' : kind, seq, text });
      continue;
    }
    if (kind === 'action' || !call) {
      call = { type: 'call', seq, output: '' };
      items.push(call);
    }
    if (kind === 'output') {
      call.output += text;
      call.result = step.outcome ? step : undefined;
    } else {
      call[kind] = step;
    }
  }
  return items;
}

export function findLastScreenshot(steps: AgentStep[]): AgentStep | undefined {
  return steps.filter(step => step.kind === 'screenshot').pop();
}
