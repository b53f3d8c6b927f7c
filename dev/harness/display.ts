import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { startWithCleanup } from './cleanup';
import { findExecutable, requireExecutable } from './prerequisites';
import { ManagedProcess, runCommand, type ProcessOptions } from './process';

export interface DisplaySize {
  width: number;
  height: number;
}

export interface VirtualDisplay extends DisplaySize {
  /** The value for DISPLAY, such as `:3`. */
  name: string;
  /** Starts a program on this display. It is stopped with the display. */
  startProgram(
    command: string,
    args?: string[],
    options?: ProcessOptions,
  ): ManagedProcess;
  /** Runs a program such as xdotool to its end, and resolves to its stdout. */
  runProgram(command: string, args: string[]): Promise<string>;
  stop(): Promise<void>;
}

export const DEFAULT_DISPLAY_SIZE = { width: 1920, height: 1080 };
const BACKGROUND_COLOR = '#27405c';

/** Writes an Xauthority file whose one random cookie applies to every display. */
async function writeAuthorityFile(filePath: string): Promise<void> {
  const wildcardFamily = [0xff, 0xff];
  // The address, display number, protocol and cookie, each after its 16-bit length.
  const fields = [[], [], Buffer.from('MIT-MAGIC-COOKIE-1'), randomBytes(16)];
  const bytes = fields.flatMap(field => [0, field.length, ...field]);
  await writeFile(filePath, Buffer.from([...wildcardFamily, ...bytes]), {
    mode: 0o600,
  });
}

/**
 * Starts Xvfb on a free display number, with Openbox if that is installed. With `authorityPath`,
 * only programs whose XAUTHORITY names that file can connect.
 */
export function startVirtualDisplay(
  size: DisplaySize = DEFAULT_DISPLAY_SIZE,
  authorityPath?: string,
): Promise<VirtualDisplay> {
  return startWithCleanup(async cleanup => {
    if (authorityPath) {
      await writeAuthorityFile(authorityPath);
    }
    const server = cleanup.add(
      new ManagedProcess(requireExecutable('Xvfb'), [
        ...['-displayfd', '1', '-nolisten', 'tcp', '-noreset'],
        ...['-screen', '0', `${size.width}x${size.height}x24`],
        ...(authorityPath ? ['-auth', authorityPath] : []),
      ]),
    );
    const [, displayNumber] = await server.waitForOutput(/^(\d+)\n/);
    const name = `:${displayNumber}`;
    const displayVariables = {
      DISPLAY: name,
      WAYLAND_DISPLAY: undefined,
      XAUTHORITY: authorityPath,
    };

    const display: VirtualDisplay = {
      ...size,
      name,
      startProgram: (command, args = [], options = {}) =>
        cleanup.add(
          new ManagedProcess(requireExecutable(command), args, {
            ...options,
            env: { ...(options.env ?? process.env), ...displayVariables },
          }),
        ),
      runProgram: (command, args) =>
        runCommand(requireExecutable(command), args, {
          env: { ...process.env, ...displayVariables },
        }),
      stop: () => cleanup.stop(),
    };

    if (findExecutable('openbox')) {
      // Openbox runs its startup command once it manages the display.
      await display
        .startProgram('openbox', ['--sm-disable', '--startup', 'echo managing'])
        .waitForOutput(/managing/);
    }
    if (findExecutable('xsetroot')) {
      await display.runProgram('xsetroot', [
        ...['-solid', BACKGROUND_COLOR, '-cursor_name', 'left_ptr'],
      ]);
    }
    return display;
  });
}

const SAMPLE_PROGRAMS = {
  xclock: ['-update', '1', '-geometry', '320x320+1440+100'],
  xcalc: ['-geometry', '320x440+1440+500'],
  xterm: [
    ...['-fa', 'Monospace', '-fs', '14', '-geometry', '100x34+120+100'],
    ...['-bg', '#14181f', '-fg', '#e6e9ef'],
  ],
};

/** Opens a clock, a calculator and a terminal, as far as they are installed. */
export function openSampleWindows(
  display: VirtualDisplay,
  options?: ProcessOptions,
): void {
  for (const [command, args] of Object.entries(SAMPLE_PROGRAMS)) {
    if (findExecutable(command)) {
      display.startProgram(command, args, options);
    }
  }
}
