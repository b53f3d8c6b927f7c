import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';
import { startShare } from '../../phone-share/share-actions';

const NOTICE = 'Sharing ended when a picker or share sheet covered the app';

let runtime;

const setForeground = value =>
  act(async () => runtime.services.isForeground.set(value));

function openPicker() {
  void runtime.activity.runSystemDialog(() => new Promise(() => {}));
  return setForeground(false);
}

beforeEach(async () => {
  runtime = await renderApp({ route: { name: 'SharePhone' } });
  runtime.services.deviceInfo.platform = 'android';
  await act(() => runtime.store.dispatch(startShare()));
});

test('a share that a picker ended is explained on the return', async () => {
  await openPicker();
  expect(screen.queryByText(NOTICE)).toBeNull();

  await setForeground(true);

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('leaving the app is not blamed on a picker', async () => {
  await setForeground(false);
  await setForeground(true);

  expect(
    screen.getByText('It stopped when you left the app.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(NOTICE)).toBeNull();
});
