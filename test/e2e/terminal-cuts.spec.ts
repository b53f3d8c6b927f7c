import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { startLinkProxy } from '../../bench/support/link-proxy';
import { connectPhone } from '../../bench/support/product';
import { createRandom } from '../../dev/harness/random';
import { waitUntil } from '../../dev/harness/wait';
import { TerminalChannel } from '../../src/terminal/terminal-channel';
import { decodeUtf8, encodeUtf8 } from '../../src/utils/bytes';
import { expect, test } from './support';

const SEED = 20_000_003;
const CUT_COUNT = 200;
const COPY_COUNT = 20;
/** Prints each input line `COPY_COUNT` times, with no other change. */
const REPEATER = `stty raw -echo; echo st''arted; sed -u '${'p;'.repeat(COPY_COUNT - 1)}'\r`;

test('200 cuts during input and output lose, repeat and reorder nothing', async ({
  hub,
  account,
  cleanup,
  startComputer,
}) => {
  test.slow();
  const random = createRandom(SEED);
  // The delay keeps bytes in flight. It is on the link that has fewer handshakes to repeat.
  const phoneLink = cleanup.add(await startLinkProxy(hub.port, 'lan'));
  const computerLink = cleanup.add(await startLinkProxy(hub.port, '10mbit'));
  const computer = await startComputer({ hubUrl: computerLink.url });
  const { socket, token } = await connectPhone(cleanup, account, phoneLink.url);
  let output = '';
  const address = {
    deviceId: computer.id,
    terminalId: randomUUID(),
    create: true,
  };
  const channel = new TerminalChannel(
    socket,
    address,
    { cols: 80, rows: 24 },
    {
      onOutput({ data }, _inputOffset, acknowledge) {
        output += decodeUtf8(data as Uint8Array);
        acknowledge();
      },
      onGap: () => (output += '[gap]'),
      onInputDropped: () => (output += '[input dropped]'),
      onStatus() {},
      onInputAcknowledged() {},
    },
  );
  cleanup.defer(() => channel.detach());
  channel.attach();
  await waitUntil('the prompt', () => output.includes('$ '));
  channel.sendInput(encodeUtf8(REPEATER));
  await waitUntil('the repeater to start', () => output.includes('started\n'));
  output = '';

  // Counted, because polling could miss a short cut.
  let closeCount = 0;
  channel.state.subscribe(({ phase }) => {
    closeCount += phase === 'open' ? 0 : 1;
  });

  let expected = '';
  function sendLine(label: string): void {
    const line = `${label} ${'x'.repeat(random.getInteger(0, 300))}\n`;
    const split = random.getInteger(1, line.length - 1);
    channel.sendInput(encodeUtf8(line.slice(0, split)));
    channel.sendInput(encodeUtf8(line.slice(split)));
    expected += line.repeat(COPY_COUNT);
  }

  for (let cut = 1; cut <= CUT_COUNT; cut += 1) {
    // The delays place the cut before, during or after the delivery of each line and its output.
    for (const label of ['a', 'b', 'c']) {
      sendLine(`${cut}${label}`);
      await sleep(random.getInteger(0, 60));
    }
    const isComputerCut = random.getInteger(1, 10) === 1;
    const previousCloseCount = closeCount;
    await (isComputerCut ? computerLink : phoneLink).cutConnections();
    await waitUntil('the cut', () => closeCount > previousCloseCount);
    sendLine(`${cut}d`);
    if (!isComputerCut) {
      // This skips the socket's backoff.
      socket.connect(phoneLink.url, token);
    }
    await waitUntil('the stream', () => channel.state.get().phase === 'open');
    // One line's answer shows that the input moves, so that none of it grows stale.
    await waitUntil('progress', () => output.includes(`${cut}a `));
  }

  await waitUntil('the last output', () => output.length >= expected.length);
  expect(output.split('\n')).toEqual(expected.split('\n'));
});
