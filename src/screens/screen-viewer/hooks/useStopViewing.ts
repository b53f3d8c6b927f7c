import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useBackHandler } from '../../../components';

/** Returns the action of Stop, which Android's back button shares. It leads to Device Detail, wherever the viewer was opened. */
export function useStopViewing(deviceId: string): () => void {
  const navigation = useNavigation();
  function stopViewing(): void {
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
  useBackHandler(stopViewing, useIsFocused());
  return stopViewing;
}
