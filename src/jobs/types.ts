import type { Schemas } from '../api/types';

export type AgentJob = Schemas['AgentJob'];
export type AgentStep = Schemas['AgentStep'];
export type JobState = Schemas['JobState'];
/** What the user is shown: the hub's state, or that an unfinished job's computer is offline. */
export type JobStatus = JobState | 'offline';
export type JobTool = Schemas['JobTool'];
export type JobDecision = Schemas['JobDecision'];
export type JobControl = Omit<Schemas['JobControl'], 'jobId'>;
