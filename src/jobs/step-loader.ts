import type { Schemas } from '../api/types';
import { ObservableValue } from '../utils/emitter';
import type { AgentStep } from './types';

/** A computer that reconnects sends its backlog faster than it can be drawn. */
const PUBLISH_INTERVAL_MS = 50;

export type FetchSteps = (query: {
  cursor?: string;
  afterSeq?: number;
}) => Promise<Schemas['AgentStepPage']>;

export interface LoadedSteps {
  /** The job's newest steps, in seq order and without a gap. */
  steps: AgentStep[];
  hasLoaded: boolean;
  hasOlder: boolean;
  /** Why the latest request failed. */
  error?: unknown;
}

/** Loads a job's newest page first, so opening it costs the same at any length. */
export class StepLoader {
  readonly state = new ObservableValue<LoadedSteps>({
    steps: [],
    hasLoaded: false,
    hasOlder: false,
  });

  private steps: AgentStep[] = [];
  private hasLoaded = false;
  private olderCursor: string | null = null;
  private isSyncing = false;
  private needsSync = false;
  private isLoadingOlder = false;
  private publishTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly fetchSteps: FetchSteps) {}

  /** Takes a pushed step. One that does not follow the last is a repeat or shows a gap. */
  receiveStep(step: AgentStep): void {
    if (!this.hasLoaded || step.seq > this.getLastSeq() + 1) {
      void this.synchronize();
    } else {
      this.appendSteps([step]);
      this.publishTimer ??= setTimeout(
        () => this.publish(),
        PUBLISH_INTERVAL_MS,
      );
    }
  }

  /** Fetches the newest page the first time, and later whatever was missed. */
  async synchronize(): Promise<void> {
    this.needsSync = true;
    if (this.isSyncing) {
      return;
    }
    this.isSyncing = true;
    while (this.needsSync) {
      this.needsSync = false;
      await this.runAndPublish(() =>
        this.hasLoaded ? this.fetchNewer() : this.fetchOlder(),
      );
    }
    this.isSyncing = false;
  }

  async loadOlder(): Promise<void> {
    if (this.olderCursor !== null && !this.isLoadingOlder) {
      this.isLoadingOlder = true;
      await this.runAndPublish(() => this.fetchOlder());
      this.isLoadingOlder = false;
    }
  }

  private async fetchOlder(): Promise<void> {
    const page = await this.fetchSteps({
      cursor: this.olderCursor ?? undefined,
    });
    this.steps = [...[...page.items].reverse(), ...this.steps];
    this.olderCursor = page.nextCursor;
    this.hasLoaded = true;
  }

  private async fetchNewer(): Promise<void> {
    const page = await this.fetchSteps({ afterSeq: this.getLastSeq() });
    this.appendSteps(page.items);
    this.needsSync ||= page.nextCursor !== null;
  }

  private appendSteps(steps: AgentStep[]): void {
    const lastSeq = this.getLastSeq();
    this.steps = [...this.steps, ...steps.filter(step => step.seq > lastSeq)];
  }

  private getLastSeq(): number {
    return this.steps[this.steps.length - 1]?.seq ?? 0;
  }

  private async runAndPublish(fetchPage: () => Promise<void>): Promise<void> {
    try {
      await fetchPage();
      this.publish();
    } catch (error) {
      this.publish(error);
    }
  }

  private publish(error?: unknown): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    const { steps, hasLoaded, olderCursor } = this;
    this.state.set({ steps, hasLoaded, hasOlder: olderCursor !== null, error });
  }
}
