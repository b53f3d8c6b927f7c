import type { Unsubscribe } from '../utils/emitter';
import type { TerminalViewer } from './terminal-viewer';

/** Text that scrolls a screen per frame cannot be read, so its drawing time goes to the parser. */
const FLOOD_FRAME_DELAY_MS = 50;

/** Calls `drawFrame` after `viewer` changes, at most once per frame. */
export function subscribeToFrames(
  { emulator, changes }: TerminalViewer,
  requestFrame: (callback: () => void) => void,
  drawFrame: () => void,
): Unsubscribe {
  let isSubscribed = true;
  let isFramePending = false;
  let isFlooding = false;
  let drawnLine = emulator.screenTopLine;

  function handleFrame(): void {
    isFramePending = false;
    if (isSubscribed) {
      isFlooding = emulator.screenTopLine - drawnLine > emulator.size.rows;
      drawnLine = emulator.screenTopLine;
      drawFrame();
    }
  }

  const unsubscribe = changes.subscribe(() => {
    if (isFramePending) {
      return;
    }
    isFramePending = true;
    if (isFlooding) {
      setTimeout(handleFrame, FLOOD_FRAME_DELAY_MS);
    } else {
      requestFrame(handleFrame);
    }
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
