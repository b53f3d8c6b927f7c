import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useState } from 'react';
import { useBackHandler } from '../../../components';
import type { ScreenSession } from '../../../screen-viewer/screen-session';

interface StopControl {
  /** The action of Stop and of Android's back button. It asks first if text would be cut off. */
  requestStop: () => void;
  isConfirming: boolean;
  /** Returns to a terminal that opened the viewer, and otherwise leads to Device Detail. */
  confirmStop: () => void;
  cancelStop: () => void;
}

export function useStopViewing(
  session: ScreenSession,
  deviceId: string,
): StopControl {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmStop(): void {
    setIsConfirming(false);
    if (navigation.getState()?.routes.at(-2)?.name === 'Terminal') {
      navigation.goBack();
      return;
    }
    const params = {
      screen: 'DeviceDetail',
      params: { deviceId },
      initial: false,
      pop: true,
    };
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'DevicesTab', params }),
    );
  }

  function requestStop(): void {
    if (session.hasUnfinishedText()) {
      setIsConfirming(true);
    } else {
      confirmStop();
    }
  }

  useBackHandler(requestStop, useIsFocused());
  return {
    requestStop,
    isConfirming,
    confirmStop,
    cancelStop: () => setIsConfirming(false),
  };
}
