/**
 * Installs the desktop client outside the checkout, and checks that it signs in and serves a
 * screen and a terminal. It installs a freshly built wheel, or the requirement in the argument.
 */
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { inflateRawSync } from 'node:zlib';

import { connectPhone } from '../bench/support/product';
import { createAccount } from '../dev/harness/account';
import { startComputer } from '../dev/harness/computer';
import { startThrowawayHub } from '../dev/harness/hub';
import { runMain } from '../dev/harness/main';
import {
  getPythonExecutable,
  REPOSITORY_DIRECTORY,
} from '../dev/harness/prerequisites';
import { runCommand } from '../dev/harness/process';
import { createTemporaryDirectory } from '../dev/harness/temporary-directory';
import { waitUntil } from '../dev/harness/wait';
import type { HubSocket } from '../src/realtime/hub-socket';

async function buildWheel(directory: string): Promise<string> {
  const outputDirectory = path.join(directory, 'dist');
  await runCommand(
    getPythonExecutable('python'),
    ['-m', 'pip', 'wheel', '--no-deps', '--wheel-dir', outputDirectory, '.'],
    { cwd: path.join(REPOSITORY_DIRECTORY, 'desktop') },
  );
  const [fileName] = await readdir(outputDirectory);
  return path.join(outputDirectory, fileName);
}

/** Resolves to the `reachdeck` of a new virtual environment, as pipx would create it. */
async function installClient(
  directory: string,
  requirement: string,
): Promise<string> {
  const environment = path.join(directory, 'venv');
  await runCommand(getPythonExecutable('python'), ['-m', 'venv', environment]);
  await runCommand(path.join(environment, 'bin/pip'), ['install', requirement]);
  return path.join(environment, 'bin/reachdeck');
}

async function checkScreen(socket: HubSocket, deviceId: string): Promise<void> {
  const stream = socket.createStream();
  let imageCount = 0;
  stream.on('screen:frame', frame => (imageCount += frame.images.length));
  await stream.open('screen:open', {
    deviceId,
    sessionId: randomUUID(),
    mode: 'control',
    viewport: { pixelWidth: 640, pixelHeight: 480 },
  });
  await waitUntil('a frame with an image', () => imageCount > 0);
}

async function checkTerminal(
  socket: HubSocket,
  deviceId: string,
): Promise<void> {
  const stream = socket.createStream();
  let output = '';
  stream.on('term:data', ({ data, inflatedSize }) => {
    output += inflatedSize ? inflateRawSync(data) : Buffer.from(data);
  });
  const { hostTimeMs } = await stream.open('term:open', {
    deviceId,
    terminalId: randomUUID(),
    viewerId: randomUUID(),
    create: true,
    cols: 80,
    rows: 24,
    outputOffset: 0,
  });
  stream.emit('term:input', {
    offset: 0,
    data: new TextEncoder().encode('echo answer-$((6 * 7))\r').buffer,
    sentAtMs: hostTimeMs,
  });
  await waitUntil("the command's output", () => output.includes('answer-42'));
}

runMain(async cleanup => {
  const directory = await createTemporaryDirectory(cleanup);
  const requirement = process.argv[2] ?? (await buildWheel(directory));
  const executable = await installClient(directory, requirement);

  const hub = await startThrowawayHub(cleanup);
  const account = await createAccount(hub.url);
  const computer = await startComputer(cleanup, account, {
    executable,
    displaySize: { width: 640, height: 480 },
  });
  const { socket } = await connectPhone(cleanup, account);
  await checkScreen(socket, computer.id);
  await checkTerminal(socket, computer.id);
  console.log(`${path.basename(requirement)} serves a screen and a terminal.`);
});
