import { randomUUID } from 'node:crypto';

import { createFakeHub } from '../../test/fake-hub';
import { createSequence, getRowTexts } from '../../test/terminal-helpers';
import { startTestRuntime } from '../../test/test-runtime';
import { MAX_INPUT_AGE_MS } from '../realtime/input-age';
import { TerminalViewer } from './terminal-viewer';
import type { TerminalNotice } from './terminal-viewer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function openTerminal() {
  const hub = createFakeHub();
  const device = hub.addDevice();
  const { socket, services } = await startTestRuntime({ hub });
  const terminalId = randomUUID();
  const viewer = new TerminalViewer({
    socket,
    address: { deviceId: device.id, terminalId, create: true },
    size: { cols: 80, rows: 24 },
    gapLabel: 'gap',
  });
  const notices: TerminalNotice[] = [];
  viewer.notices.subscribe(notice => notices.push(notice));
  viewer.channel.attach();
  await advanceTime();
  async function setConnected(isConnected: boolean) {
    services.isForeground.set(isConnected);
    await advanceTime();
  }
  return {
    hub,
    device,
    viewer,
    notices,
    setConnected,
    shell: hub.terminal.shells.get(terminalId)!,
  };
}

/** Has the shell echo one key after `delayMs`, then types another. */
async function typeAfterEcho(
  { hub, viewer, shell }: Awaited<ReturnType<typeof openTerminal>>,
  delayMs: number,
) {
  hub.on('term:input', () => {});
  viewer.typeText('l');
  await advanceTime(delayMs);
  shell.inputOffsets.set(hub.getReceived('term:open')[0].viewerId, 1);
  shell.print('l');
  await advanceTime();
  viewer.typeText('s');
}

test('has all 5,000 lines that were printed while it was away', async () => {
  const { viewer, shell, setConnected } = await openTerminal();
  await setConnected(false);
  shell.print(`\r\n${createSequence(1, 5000)}`);

  await setConnected(true);

  expect(getRowTexts(viewer.emulator).slice(1).join('\r\n')).toBe(
    createSequence(1, 5000).trimEnd(),
  );
});

test('neither answers nor rings for output that it missed', async () => {
  const { hub, shell, notices, setConnected } = await openTerminal();
  await setConnected(false);
  shell.print('\x1b[6n\x07');

  await setConnected(true);

  expect([...hub.getReceived('term:reply'), ...notices]).toEqual([]);
});

test('sends a paste of 1,000 lines whole and in order', async () => {
  const { viewer, shell } = await openTerminal();
  const lines = Array.from({ length: 1000 }, (_, index) =>
    String(index).padStart(99, '0'),
  );
  shell.isInteractive = false;

  viewer.paste(lines.join('\n'));
  await advanceTime();

  expect(shell.input).toBe(lines.join('\r'));
});

test('delivers input once after a short cut', async () => {
  const { viewer, shell, notices, setConnected } = await openTerminal();
  viewer.typeText('a');
  await setConnected(false);
  viewer.typeText('b');

  await setConnected(true);

  expect(shell.input).toBe('ab');
  expect(notices).toEqual([]);
});

test('drops input after a long cut, and says so', async () => {
  const { viewer, shell, notices, setConnected } = await openTerminal();
  await setConnected(false);
  viewer.typeText('stale');
  await advanceTime(MAX_INPUT_AGE_MS);

  await setConnected(true);
  viewer.typeText('new');
  await advanceTime();

  expect(shell.input).toBe('new');
  expect(notices).toEqual([{ kind: 'inputDropped' }]);
});

test('replaces a stream that acknowledges no input', async () => {
  const { hub, viewer } = await openTerminal();
  hub.on('term:input', () => {});

  viewer.typeText('a');
  await advanceTime(MAX_INPUT_AGE_MS + 1000);

  expect(hub.getReceived('term:open')).toHaveLength(2);
});

test('resumes when the computer returns within the grace period', async () => {
  const { hub, device, viewer, shell } = await openTerminal();
  hub.updateDevice(device.id, { online: false });
  shell.closeStreams('disconnected');
  await advanceTime(2000);

  hub.updateDevice(device.id, { online: true });
  await advanceTime(1000);

  expect(viewer.channel.state.get().phase).toBe('open');
});

test('does not start a new shell when its own has gone', async () => {
  const { hub, viewer, setConnected } = await openTerminal();
  await setConnected(false);
  hub.terminal.shells.clear();

  await setConnected(true);

  expect(viewer.channel.state.get().phase).toBe('ended');
});

test('clamps an absurd size', async () => {
  const { hub, viewer } = await openTerminal();

  viewer.resize({ cols: 1e9, rows: NaN });
  await advanceTime();

  expect(hub.getReceived('term:resize')).toMatchObject([
    { cols: 500, rows: 1 },
  ]);
});

test('predicts on a slow link', async () => {
  const terminal = await openTerminal();

  await typeAfterEcho(terminal, 150);

  expect(terminal.viewer.getPrediction()?.cells).toMatchObject([
    { character: 's' },
  ]);
});

test('does not predict on a fast link', async () => {
  const terminal = await openTerminal();

  await typeAfterEcho(terminal, 20);

  expect(terminal.viewer.getPrediction()).toBeNull();
});

test('does not predict when a password prompt interrupts typing on a slow link', async () => {
  const terminal = await openTerminal();
  await typeAfterEcho(terminal, 150);
  terminal.shell.setStatus({}, true);
  await advanceTime();

  terminal.viewer.typeText('hunter2');

  expect(terminal.viewer.getPrediction()).toBeNull();
});

test.each([
  ["me@server's password: ", true],
  ["Enter passphrase for key '/home/me/.ssh/id_ed25519': ", true],
  ['[sudo] password for me: ***', true],
  ['~/password $ git push origin main:', false],
  ['Username: ', false],
])('takes %j for a password prompt: %s', async (prompt, expected) => {
  const { viewer, shell } = await openTerminal();

  shell.print(`\r\n${prompt}`);
  await advanceTime();

  expect(viewer.isReadingSecret.get()).toBe(expected);
});

test('does not take the typed word "password:" for a prompt', async () => {
  const { viewer } = await openTerminal();

  viewer.typeText('password:');
  await advanceTime();

  expect(viewer.isReadingSecret.get()).toBe(false);
});

test('clears a masked draft before it removes the mask', async () => {
  const { viewer, shell } = await openTerminal();
  shell.setStatus({}, true);
  await advanceTime();
  viewer.draft.set('hunter2');
  const unmaskedDrafts: string[] = [];
  viewer.isReadingSecret.subscribe(() =>
    unmaskedDrafts.push(viewer.draft.get()),
  );

  shell.setStatus({}, false);
  await advanceTime();

  expect(unmaskedDrafts).toEqual(['']);
});
