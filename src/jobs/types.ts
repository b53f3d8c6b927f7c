import type { Schemas } from '../api/types';

export type AgentJob = Schemas['AgentJob'];
export type AgentStep = Schemas['AgentStep'];
export type JobState = Schemas['JobState'];
export type JobTool = Schemas['JobTool'];
export type JobDecision = Schemas['JobDecision'];
export type JobControl = Omit<Schemas['JobControl'], 'jobId'>;
