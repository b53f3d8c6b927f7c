import { randomUUID } from 'node:crypto';
import { HubError } from '../../../src/api/hub-error';
import type { Schemas } from '../../../src/api/types';
import { splitQuote } from '../../../src/jobs/instruction';
import type { AgentJob, AgentStep, JobState } from '../../../src/jobs/types';
import { toArrayBuffer } from '../../../src/utils/bytes';
import type { FakeHub } from '../fake-hub';

const DEFAULT_PAGE_SIZE = 100;
const FINAL_STATES: JobState[] = ['succeeded', 'failed', 'cancelled'];

export type StepFields = Pick<AgentStep, 'kind'> & Partial<AgentStep>;

function getPage<Item>(
  items: Item[],
  query: URLSearchParams,
): { items: Item[]; nextCursor: string | null } {
  const start = Number(query.get('cursor'));
  const end = start + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  const nextCursor = end < items.length ? String(end) : null;
  return { items: items.slice(start, end), nextCursor };
}

/** Stores jobs as the hub does. The test, or `dev/`'s script, plays the computer. */
export class FakeJobs {
  readonly byId = new Map<string, AgentJob>();
  readonly stepsByJobId = new Map<string, AgentStep[]>();
  /** The bytes of every screenshot. */
  image: Uint8Array = new Uint8Array();
  onCreate?: (job: AgentJob) => void;
  onControl?: (control: Schemas['JobControl']) => void;

  constructor(private readonly hub: FakeHub) {}

  /** Adds a running job, unless `fields` says otherwise. */
  addJob(deviceId: string, fields: Partial<AgentJob> = {}): AgentJob {
    const instruction = fields.instruction ?? 'Free up disk space';
    const id = randomUUID();
    this.stepsByJobId.set(id, []);
    this.byId.set(id, {
      id,
      revision: 0,
      userId: this.hub.account.id,
      deviceId,
      deviceName: this.hub.getDevice(deviceId).name,
      title: splitQuote(instruction).prose.split('\n')[0].slice(0, 80),
      instruction,
      workDir: null,
      modelName: 'scripted-model',
      state: 'running',
      prompt: null,
      reply: null,
      allowsEverything: false,
      followUps: [],
      failure: null,
      createdAt: new Date().toISOString(),
      finishedAt: null,
    });
    return this.updateJob(id, fields);
  }

  getJob(jobId: string): AgentJob {
    const job = this.byId.get(jobId);
    if (job === undefined) {
      throw new HubError('not_found', 'Job not found');
    }
    return job;
  }

  updateJob(jobId: string, fields: Partial<AgentJob>): AgentJob {
    const previous = this.getJob(jobId);
    const job = { ...previous, ...fields, revision: previous.revision + 1 };
    if (FINAL_STATES.includes(job.state)) {
      job.finishedAt ??= new Date().toISOString();
    }
    if (job.state !== 'awaiting_input') {
      job.prompt = null;
    }
    this.byId.set(jobId, job);
    this.hub.emit('job:update', job);
    return job;
  }

  removeJob(jobId: string): void {
    this.byId.delete(this.getJob(jobId).id);
    this.hub.emit('job:remove', { jobId });
  }

  addStep(jobId: string, fields: StepFields): AgentStep {
    const steps = this.stepsByJobId.get(jobId)!;
    const seq = steps.length + 1;
    const imageRef =
      fields.kind === 'screenshot' ? `/jobs/${jobId}/steps/${seq}/image` : null;
    const at = new Date().toISOString();
    const step = {
      id: randomUUID(),
      jobId,
      seq,
      at,
      imageRef,
      text: '',
      ...fields,
    };
    steps.push(step);
    this.hub.emit('job:step', step);
    return step;
  }

  /** Adds an action that waits for its approval, or for the answer if it is a question. */
  addPrompt(jobId: string, fields: Partial<AgentStep>): AgentStep {
    const action = this.addStep(jobId, {
      kind: 'action',
      tool: 'run_command',
      ...fields,
    });
    const kind = action.tool === 'ask_user' ? 'question' : 'approval';
    this.updateJob(jobId, {
      state: 'awaiting_input',
      prompt: { kind, seq: action.seq },
    });
    return action;
  }
}

function getControlledFields(
  job: AgentJob,
  { action, followUp, reply }: Schemas['JobControl'],
): Partial<AgentJob> {
  switch (action) {
    case 'pause':
      return { state: 'paused' };
    case 'resume':
      return { state: 'running' };
    case 'cancel':
      return { state: 'cancelled' };
    case 'followup':
      return {
        followUps: [...job.followUps, followUp!],
        state: job.prompt?.kind === 'question' ? 'running' : job.state,
      };
    case 'reply':
      return {
        state: 'running',
        reply,
        allowsEverything: reply!.decision === 'allow_everything',
      };
  }
}

export function installJobs(hub: FakeHub): FakeJobs {
  const jobs = new FakeJobs(hub);
  hub.addRoute('GET /jobs', ({ query }): Schemas['AgentJobPage'] => {
    const isActive = query.get('status') === 'active';
    const newestFirst = [...jobs.byId.values()].reverse();
    return getPage(
      newestFirst.filter(job => !job.finishedAt === isActive),
      query,
    );
  });
  hub.addRoute<Schemas['JobCreation']>(
    'POST /jobs',
    ({ body: { deviceId, instruction, workDir = null } }) => {
      const job = jobs.addJob(deviceId, {
        instruction,
        workDir,
        state: 'queued',
      });
      jobs.onCreate?.(job);
      return job;
    },
  );
  hub.addRoute('GET /jobs/:jobId', ({ params }) => jobs.getJob(params.jobId));
  hub.addRoute('DELETE /jobs/:jobId', ({ params }) =>
    jobs.removeJob(params.jobId),
  );
  hub.addRoute(
    'GET /jobs/:jobId/steps',
    ({ params, query }): Schemas['AgentStepPage'] => {
      const steps = jobs.stepsByJobId.get(jobs.getJob(params.jobId).id)!;
      if (query.has('afterSeq')) {
        return getPage(steps.slice(Number(query.get('afterSeq'))), query);
      }
      // The cursor is a seq, so that new steps do not shift the older pages.
      const end = Number(query.get('cursor') ?? steps.length);
      const start = Math.max(end - DEFAULT_PAGE_SIZE, 0);
      const items = steps.slice(start, end).reverse();
      return { items, nextCursor: start > 0 ? String(start) : null };
    },
  );
  hub.addRoute(
    'GET /jobs/:jobId/steps/:seq/image',
    () => new Response(toArrayBuffer(jobs.image)),
  );
  hub.on('job:control', control => {
    const job = jobs.getJob(control.jobId);
    if (job.finishedAt) {
      throw new HubError('conflict', 'This job has finished.');
    }
    jobs.updateJob(job.id, getControlledFields(job, control));
    jobs.onControl?.(control);
    return jobs.getJob(job.id);
  });
  return jobs;
}
