import {
  screenPreferencesChanged,
  type ScreenPreferences,
} from '../../../screen-viewer/preferences-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function useScreenPreferences(): [
  ScreenPreferences,
  (changes: Partial<ScreenPreferences>) => void,
] {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.screenPreferences);
  return [preferences, changes => dispatch(screenPreferencesChanged(changes))];
}
