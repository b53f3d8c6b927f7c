import { useCallback, useEffect } from 'react';
import {
  GestureStateManager,
  useManualGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import {
  applyGestureAction,
  type CanvasState,
  type PointerCommand,
} from '../../../screen-viewer/gestures/canvas-state';
import {
  IDLE_GESTURE,
  recognizeGesture,
} from '../../../screen-viewer/gestures/gesture-recognizer';
import type {
  GestureMode,
  TouchInput,
} from '../../../screen-viewer/gestures/gesture-types';
import type { RemoteInput } from '../../../screen-viewer/remote-input';
import { useServices } from '../../../services';

/** Recognizes gestures on the UI thread. Only the input for the computer crosses to JavaScript. */
export function useCanvasGesture(
  canvas: SharedValue<CanvasState>,
  input: RemoteInput,
  mode: GestureMode,
): ReturnType<typeof useManualGesture> {
  const { haptics } = useServices();
  const gestureState = useSharedValue(IDLE_GESTURE);
  const sendCommand = useCallback(
    (command: PointerCommand) => input.sendPointerCommand(command),
    [input],
  );
  const beginTouch = useCallback(
    (isFirstContact: boolean) => input.beginTouch(isFirstContact),
    [input],
  );
  const signalLongPress = useCallback(
    () => haptics.trigger('impact'),
    [haptics],
  );

  const applyInput = useCallback(
    (touchInput: TouchInput) => {
      'worklet';
      const { state, actions } = recognizeGesture(
        gestureState.get(),
        touchInput,
        mode,
      );
      gestureState.set(state);
      for (const action of actions) {
        const step = applyGestureAction(canvas.get(), action);
        if (step.canvas.isMagnifying && !canvas.get().isMagnifying) {
          scheduleOnRN(signalLongPress);
        }
        canvas.set(step.canvas);
        if (step.command) {
          scheduleOnRN(sendCommand, step.command);
        }
      }
    },
    [canvas, gestureState, mode, sendCommand, signalLongPress],
  );

  // A change of mode ends the gesture in progress, which releases a held button.
  useEffect(
    () => () =>
      scheduleOnUI(() => {
        'worklet';
        applyInput({ type: 'cancel', time: Date.now() });
        canvas.set({ ...canvas.get(), isTouchOutside: false });
      }),
    [applyInput, canvas],
  );

  const applyTouches = (touches: GestureTouchEvent['allTouches']): void => {
    'worklet';
    const time = Date.now();
    const previousDeadline = gestureState.get().deadline;
    const points = [...touches]
      .sort((first, second) => first.id - second.id)
      .map(({ x, y }) => ({ x, y }));
    applyInput({ type: 'touches', points, time });
    const { deadline } = gestureState.get();
    if (deadline !== null && deadline !== previousDeadline) {
      setTimeout(() => {
        if (gestureState.get().deadline === deadline) {
          applyInput({ type: 'timeout', time: deadline });
        }
      }, deadline - time);
    }
  };

  return useManualGesture({
    testID: 'screen-gesture',
    shouldCancelWhenOutside: false,
    onTouchesDown: event => {
      'worklet';
      scheduleOnRN(beginTouch, gestureState.get().points.length === 0);
      applyTouches(event.allTouches);
    },
    onTouchesMove: event => {
      'worklet';
      applyTouches(event.allTouches);
    },
    onTouchesUp: event => {
      'worklet';
      // `allTouches` can still list the fingers that lifted.
      const remaining = event.allTouches.filter(
        touch => !event.changedTouches.some(({ id }) => id === touch.id),
      );
      applyTouches(remaining);
      if (remaining.length === 0) {
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onTouchesCancel: () => {
      'worklet';
      if (gestureState.get().points.length > 0) {
        applyInput({ type: 'cancel', time: Date.now() });
      }
    },
  });
}
