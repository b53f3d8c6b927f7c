import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { getScriptedReply, type ChatMessage } from './scripts';

const MODEL_NAME = 'scripted-model';

export interface ScriptedModel {
  /** Base URL of the chat-completions API. */
  url: string;
  name: string;
  close(): Promise<void>;
}

async function getResponseBody(request: IncomingMessage): Promise<object> {
  if (request.url === '/v1/models') {
    return { data: [{ id: MODEL_NAME }] };
  }
  const { messages } = (await json(request)) as { messages: ChatMessage[] };
  const { text, tool, input } = getScriptedReply(messages);
  const toolCall = {
    id: `call_${messages.length}`,
    type: 'function',
    function: { name: tool, arguments: JSON.stringify(input ?? {}) },
  };
  return {
    model: MODEL_NAME,
    choices: [
      {
        finish_reason: tool ? 'tool_calls' : 'stop',
        message: {
          role: 'assistant',
          content: text,
          tool_calls: tool ? [toolCall] : undefined,
        },
      },
    ],
  };
}

/** Starts a chat-completions server on loopback that replies from `scripts.ts`. */
export async function startScriptedModel(): Promise<ScriptedModel> {
  const server = createServer(async (request, response) => {
    response.setHeader('Content-Type', 'application/json');
    try {
      response.end(JSON.stringify(await getResponseBody(request)));
    } catch (error) {
      response.statusCode = 400;
      response.end(JSON.stringify({ error: { message: String(error) } }));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}/v1`,
    name: MODEL_NAME,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
