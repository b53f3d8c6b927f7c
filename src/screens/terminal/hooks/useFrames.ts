import { useEffect, useReducer } from 'react';

import { subscribeToFrames } from '../../../terminal/frame-scheduler';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';

/** Renders the calling component after `viewer` changes, at most once per frame. */
export function useFrames(viewer: TerminalViewer): void {
  const [, renderFrame] = useReducer((frameCount: number) => frameCount + 1, 0);
  useEffect(
    () => subscribeToFrames(viewer, requestAnimationFrame, renderFrame),
    [viewer],
  );
}
