export interface Stoppable {
  stop(): Promise<void> | void;
}

/** Stops resources in the reverse of the order in which they were started. */
export class CleanupStack implements Stoppable {
  private readonly resources: Stoppable[] = [];

  add<Resource extends Stoppable>(resource: Resource): Resource {
    this.resources.push(resource);
    return resource;
  }

  defer(stop: Stoppable['stop']): void {
    this.add({ stop });
  }

  /** Stops every resource, then throws the first failure, if there was one. */
  async stop(): Promise<void> {
    const failures: unknown[] = [];
    while (this.resources.length > 0) {
      try {
        await this.resources.pop()?.stop();
      } catch (error) {
        failures.push(error);
      }
    }
    if (failures.length > 0) {
      throw failures[0];
    }
  }
}

/** Runs `start`, and stops whatever it had started if it throws. */
export async function startWithCleanup<Result>(
  start: (cleanup: CleanupStack) => Promise<Result>,
): Promise<Result> {
  const cleanup = new CleanupStack();
  try {
    return await start(cleanup);
  } catch (error) {
    await cleanup.stop();
    throw error;
  }
}
