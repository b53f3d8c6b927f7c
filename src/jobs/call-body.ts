import { getOutputLines, splitLines } from './display-text';
import type { ToolCall } from './timeline';

const PREVIEW_LINE_COUNT = 6;
// Hiding fewer lines would save less space than the button that shows them takes.
const MAX_UNCUT_LINE_COUNT = 9;
const PREVIEW_LINE_LENGTH = 120;

export interface CallBody {
  diffLines: string[];
  outputLines: string[];
}

export function getCallBody({ action, output }: ToolCall): CallBody {
  return {
    diffLines: action?.diff ? splitLines(action.diff) : [],
    outputLines: getOutputLines(output),
  };
}

function takePreview(lines: string[], side: 'start' | 'end'): string[] {
  const count =
    lines.length > MAX_UNCUT_LINE_COUNT ? PREVIEW_LINE_COUNT : lines.length;
  return (side === 'start' ? lines.slice(0, count) : lines.slice(-count)).map(
    line =>
      line.length > PREVIEW_LINE_LENGTH
        ? `${line.slice(0, PREVIEW_LINE_LENGTH)}…`
        : line,
  );
}

/** A collapsed call shows a diff's start, and the end of a command's or a failure's output. */
export function getCallPreview(
  { action, result }: ToolCall,
  body: CallBody,
): CallBody {
  const showsOutput =
    action?.tool === 'run_command' || result?.outcome !== 'succeeded';
  return {
    diffLines: takePreview(body.diffLines, 'start'),
    outputLines: showsOutput ? takePreview(body.outputLines, 'end') : [],
  };
}

export function getBodyLines({ diffLines, outputLines }: CallBody): string[] {
  return [...diffLines, ...outputLines];
}
