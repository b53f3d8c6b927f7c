import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { waitUntil } from './wait';

const STOP_TIMEOUT_MS = 10_000;
const MAX_OUTPUT_LENGTH = 16_000_000;
const HAS_PROCESS_GROUPS = process.platform !== 'win32';

export interface ProcessOptions {
  cwd?: string;
  /** The whole environment. It defaults to this process's. */
  env?: NodeJS.ProcessEnv;
  /** Written to stdin, which is then closed. */
  input?: string;
  onLine?: (line: string) => void;
}

export interface ProcessResult {
  /** Null when a signal ended the process. */
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

const runningProcesses = new Set<ManagedProcess>();

// The last resort, for a crash that skips the orderly shutdown.
process.on('exit', () => {
  runningProcesses.forEach(child => child.sendSignal('SIGTERM'));
});

/** A child in its own process group, so that stopping it also stops its children. */
export class ManagedProcess {
  readonly child: ChildProcessWithoutNullStreams;
  /** Resolves once the process has exited and its output has been read. */
  readonly result: Promise<ProcessResult>;
  private readonly name: string;
  private readonly output = { stdout: '', stderr: '' };

  constructor(command: string, args: string[], options: ProcessOptions = {}) {
    const { cwd, env, input, onLine } = options;
    this.name = path.basename(command);
    this.child = spawn(command, args, {
      cwd,
      env,
      detached: HAS_PROCESS_GROUPS,
    });
    runningProcesses.add(this);

    for (const name of ['stdout', 'stderr'] as const) {
      const stream = this.child[name].setEncoding('utf8');
      stream.on('data', (text: string) => this.appendOutput(name, text));
      if (onLine) {
        createInterface(stream).on('line', onLine);
      }
    }
    this.child.on('error', error => this.appendOutput('stderr', error.message));
    // A process may exit without reading its input.
    this.child.stdin.on('error', () => {});
    if (input !== undefined) {
      this.child.stdin.end(input);
    }
    this.result = new Promise(resolve => {
      this.child.on('close', exitCode => {
        runningProcesses.delete(this);
        resolve({ exitCode, ...this.output });
      });
    });
  }

  get pid(): number {
    if (this.child.pid === undefined) {
      throw new Error(`${this.name} could not be started`);
    }
    return this.child.pid;
  }

  get isRunning(): boolean {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** Returns stdout so far, followed by stderr so far. */
  getOutput(): string {
    return this.output.stdout + this.output.stderr;
  }

  assertRunning(): void {
    if (!this.isRunning) {
      throw new Error(`${this.name} has exited:\n${this.getOutput()}`);
    }
  }

  waitForOutput(pattern: RegExp): Promise<RegExpMatchArray> {
    return waitUntil(`${this.name} to print ${pattern}`, () => {
      const match = this.getOutput().match(pattern);
      if (!match && !runningProcesses.has(this)) {
        this.assertRunning();
      }
      return match;
    });
  }

  sendSignal(signal: NodeJS.Signals): void {
    if (this.isRunning && this.child.pid !== undefined) {
      process.kill(HAS_PROCESS_GROUPS ? -this.pid : this.pid, signal);
    }
  }

  /** Sends `signal`, then SIGKILL if the process is still running after a timeout. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!this.isRunning || this.child.pid === undefined) {
      return;
    }
    const timer = setTimeout(() => this.sendSignal('SIGKILL'), STOP_TIMEOUT_MS);
    this.sendSignal(signal);
    await once(this.child, 'exit');
    clearTimeout(timer);
  }

  private appendOutput(name: 'stdout' | 'stderr', text: string): void {
    this.output[name] = (this.output[name] + text).slice(-MAX_OUTPUT_LENGTH);
  }
}

/** Runs a command to its end and resolves to its stdout. Rejects if it fails. */
export async function runCommand(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): Promise<string> {
  const { exitCode, stdout, stderr } = await new ManagedProcess(command, args, {
    input: '',
    ...options,
  }).result;
  if (exitCode !== 0) {
    const name = `${path.basename(command)} ${args[0] ?? ''}`;
    throw new Error(`${name} exited with ${exitCode}:\n${stdout}${stderr}`);
  }
  return stdout;
}
