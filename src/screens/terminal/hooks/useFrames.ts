import { useEffect, useReducer } from 'react';

import type { TerminalViewer } from '../../../terminal/terminal-viewer';

/** Renders the calling component after `viewer` changes, at most once per frame. */
export function useFrames(viewer: TerminalViewer): void {
  const [, renderFrame] = useReducer((frameCount: number) => frameCount + 1, 0);
  useEffect(() => {
    let frameId: number | null = null;
    const unsubscribe = viewer.changes.subscribe(() => {
      frameId ??= requestAnimationFrame(() => {
        frameId = null;
        renderFrame();
      });
    });
    return () => {
      unsubscribe();
      if (frameId !== null) {
        cancelAnimationFrame(frameId);
      }
    };
  }, [viewer]);
}
