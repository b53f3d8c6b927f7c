import { HubError } from '../../../src/api/hub-error';
import type { EventPayload, Schemas } from '../../../src/api/types';
import {
  decodeUtf8,
  encodeUtf8,
  toArrayBuffer,
} from '../../../src/utils/bytes';
import type { FakeClient, FakeHub } from '../fake-hub';

const PROMPT = '\x1b[32m~\x1b[m $ ';

interface FakeStream {
  client: FakeClient;
  request: EventPayload<'term:open'>;
}

/** A shell that echoes keys and knows `echo` and `exit`. Tests can also script its output. */
export class FakeShell {
  /** Everything that viewers have typed. */
  input = '';
  /** With false, only `print` produces output. */
  isInteractive = true;
  readonly streams = new Map<string, FakeStream>();
  readonly inputOffsets = new Map<string, number>();

  private output = Buffer.alloc(0);
  private line = '';

  constructor(readonly session: Schemas['TerminalSession']) {}

  print(text: string): void {
    const offset = this.output.length;
    this.output = Buffer.concat([this.output, encodeUtf8(text)]);
    this.streams.forEach(stream => this.sendOutput(stream, offset, false));
  }

  setStatus(
    changes: Partial<Schemas['TerminalSession']>,
    isReadingSecret = false,
  ): void {
    Object.assign(this.session, changes);
    this.streams.forEach(({ client }, streamId) =>
      client.emit('term:status', {
        streamId,
        session: { ...this.session },
        isReadingSecret,
      }),
    );
  }

  closeStreams(reason: string): void {
    this.streams.forEach(({ client }, streamId) =>
      client.emit('stream:close', { streamId, reason }),
    );
    this.streams.clear();
  }

  attach(stream: FakeStream): void {
    const { streamId, outputOffset, cols, rows } = stream.request;
    this.streams.set(streamId, stream);
    Object.assign(this.session, { cols, rows });
    this.sendOutput(stream, outputOffset, true);
    this.setStatus({});
  }

  receiveInput(text: string): void {
    this.input += text;
    if (this.isInteractive) {
      // eslint-disable-next-line no-control-regex
      [...text.replace(/\x1b[[O][\d;]*./g, '')].forEach(key =>
        this.handleKey(key),
      );
    }
  }

  private handleKey(key: string): void {
    if (key === '\r') {
      this.runLine();
    } else if (key === '\x03') {
      this.line = '';
      this.print(`^C\r\n${PROMPT}`);
    } else if (key === '\x7f') {
      this.print(this.line === '' ? '' : '\b \b');
      this.line = this.line.slice(0, -1);
    } else if (key >= ' ') {
      this.line += key;
      this.print(key);
    }
  }

  private runLine(): void {
    const [command, ...args] = this.line.trim().split(/\s+/);
    this.line = '';
    this.print('\r\n');
    if (command === 'exit') {
      this.setStatus({ state: 'closed', exitCode: Number(args[0]) || 0 });
      return;
    }
    const output =
      command === 'echo' ? args.join(' ') : `${command}: command not found`;
    this.print(command === '' ? PROMPT : `${output}\r\n${PROMPT}`);
  }

  private sendOutput(
    { client, request }: FakeStream,
    offset: number,
    isReplay: boolean,
  ): void {
    client.emit('term:data', {
      streamId: request.streamId,
      offset,
      data: toArrayBuffer(this.output.subarray(offset)),
      cols: this.session.cols,
      rows: this.session.rows,
      isReplay,
      inputOffset: this.inputOffsets.get(request.viewerId) ?? 0,
    });
  }
}

export function installTerminal(hub: FakeHub) {
  const shells = new Map<string, FakeShell>();

  function addShell(
    session: Pick<Schemas['TerminalSession'], 'id' | 'deviceId'> &
      Partial<Schemas['TerminalSession']>,
  ): FakeShell {
    const shell = new FakeShell({
      state: 'open',
      cols: 80,
      rows: 24,
      createdAt: new Date().toISOString(),
      workingDirectory: '/home/owner',
      displayDirectory: '~',
      ...session,
    });
    shell.print(PROMPT);
    shells.set(session.id, shell);
    return shell;
  }

  function findShell(streamId: string): FakeShell | undefined {
    return [...shells.values()].find(shell => shell.streams.has(streamId));
  }

  function requireOnline(deviceId: string): void {
    if (!hub.getDevice(deviceId).online) {
      throw new HubError('device_offline', 'Device went offline');
    }
  }

  hub.on('term:list', ({ deviceId }) => {
    requireOnline(deviceId);
    const sessions = [...shells.values()].map(shell => ({ ...shell.session }));
    return { items: sessions.filter(session => session.deviceId === deviceId) };
  });
  hub.on('term:open', (request, client) => {
    const { terminalId, deviceId, viewerId } = request;
    requireOnline(deviceId);
    if (!shells.has(terminalId) && !request.create) {
      throw new HubError('not_found', 'This terminal has ended.');
    }
    const shell =
      shells.get(terminalId) ?? addShell({ id: terminalId, deviceId });
    shell.attach({ client, request });
    return {
      session: { ...shell.session },
      inputOffset: shell.inputOffsets.get(viewerId) ?? 0,
      hostTimeMs: Date.now(),
    };
  });
  hub.on('term:input', ({ streamId, offset, data }, client) => {
    const shell = findShell(streamId);
    if (shell) {
      const endOffset = offset + data.byteLength;
      shell.inputOffsets.set(
        shell.streams.get(streamId)!.request.viewerId,
        endOffset,
      );
      shell.receiveInput(decodeUtf8(data));
      client.emit('term:inputAck', { streamId, offset: endOffset });
    }
  });
  hub.on('term:resize', ({ streamId, cols, rows }) => {
    const shell = findShell(streamId);
    shell?.setStatus({ cols, rows });
    shell?.print('');
  });
  hub.on('term:close', ({ terminalId, deviceId }) => {
    requireOnline(deviceId);
    shells.get(terminalId)?.closeStreams('terminal_closed');
    shells.delete(terminalId);
  });
  hub.observe('stream:close', ({ streamId }) =>
    findShell(streamId)?.streams.delete(streamId),
  );

  return { shells, addShell };
}
