import { splitQuote } from '../../src/jobs/instruction';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant' | 'tool';
  content: string | object[] | null;
}

export interface ScriptedReply {
  text?: string;
  tool?: string;
  input?: object;
}

/** Builds one reply from the pattern's groups and the previous tool's result. */
type Turn = (groups: string[], toolResult: string) => ScriptedReply;
type BoundTurn = (toolResult: string) => ScriptedReply;

interface Script {
  pattern: RegExp;
  example: string;
  turns: Turn[];
}

const reportResult: Turn = (_groups, toolResult) => ({
  text: `The tool finished with:\n\n> ${toolResult.trim().split('\n').pop()}`,
});

const SCRIPTS: Script[] = [
  {
    pattern: /^list (?:the )?files(?: in (.+))?$/i,
    example: 'list files in home',
    turns: [
      ([path = '.']) => ({
        text: "I'll list the folder.",
        tool: 'list_directory',
        input: { path: path === 'home' ? '~' : path },
      }),
      (_groups, listing) => ({
        text: `The listing has **${listing.trim().split('\n').length} lines**.`,
      }),
    ],
  },
  {
    pattern: /^run (.+)$/is,
    example: 'run uname -a',
    turns: [
      ([command]) => ({
        text: "I'll run that command.",
        tool: 'run_command',
        input: { command },
      }),
      reportResult,
    ],
  },
  {
    pattern: /^read (.+)$/i,
    example: 'read notes.txt',
    turns: [([path]) => ({ tool: 'read_file', input: { path } }), reportResult],
  },
  {
    pattern: /^write (.+) to (\S+)$/is,
    example: 'write hello to notes.txt',
    turns: [
      ([content, path]) => ({
        text: "I'll write the file.",
        tool: 'write_file',
        input: { path, content: `${content}\n` },
      }),
      reportResult,
    ],
  },
  {
    pattern: /^take a screenshot$/i,
    example: 'take a screenshot',
    turns: [() => ({ tool: 'take_screenshot' }), reportResult],
  },
  {
    pattern: /^click (\d+) (\d+) and type (.+)$/is,
    example: 'click 200 150 and type hello',
    turns: [
      () => ({ tool: 'take_screenshot' }),
      ([x, y]) => ({ tool: 'click', input: { x: Number(x), y: Number(y) } }),
      ([, , text]) => ({ tool: 'type_text', input: { text } }),
      reportResult,
    ],
  },
  {
    pattern: /^ask me (.+)$/i,
    example: 'ask me which branch to use',
    turns: [
      ([question]) => ({
        tool: 'ask_user',
        input: { question: `Tell me ${question}.` },
      }),
      (_groups, answer) => ({ text: `You answered: ${answer}` }),
    ],
  },
  {
    pattern: /^say (.+)$/is,
    example: 'say **hello**',
    turns: [([text]) => ({ text })],
  },
];

const HELP_TEXT = [
  'This is the **scripted model** for development. It understands only instructions like these, one per job or joined by `, then `:',
  '',
  ...SCRIPTS.map(script => `- \`${script.example}\``),
].join('\n');

/** Returns the instruction's turns. Only its last part ends with a reply. */
function getTurns(instruction: string): BoundTurn[] {
  return instruction
    .split(', then ')
    .flatMap<BoundTurn>((part, index, parts) => {
      const script = SCRIPTS.find(({ pattern }) => pattern.test(part));
      if (!script) {
        return [() => ({ text: HELP_TEXT })];
      }
      const groups = part.match(script.pattern)!.slice(1);
      const isLast = index === parts.length - 1;
      return (isLast ? script.turns : script.turns.slice(0, -1)).map(
        turn => (result: string) => turn(groups, result),
      );
    });
}

/** Replies to the latest user text. The server keeps no state between requests. */
export function getScriptedReply(messages: ChatMessage[]): ScriptedReply {
  const instructionIndex = messages
    .map(({ role, content }) => role === 'user' && typeof content === 'string')
    .lastIndexOf(true);
  const toolResults = messages
    .slice(instructionIndex)
    .filter(({ role }) => role === 'tool')
    .map(({ content }) => String(content));
  const { prose } = splitQuote(String(messages[instructionIndex].content));
  const turns = getTurns(prose.trim());
  return turns[toolResults.length](toolResults[toolResults.length - 1] ?? '');
}
