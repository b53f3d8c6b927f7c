import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
} from 'react-native';
import '../i18n';
import { ServicesContext } from '../services';
import {
  BackHeader,
  Button,
  ErrorBoundary,
  KeyCap,
  PortalHost,
  Sheet,
  Text,
  TextField,
} from './index';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a Button does not fire again until its promise settles', async () => {
  let finishAction;
  const onPress = jest.fn(
    () => new Promise(resolve => (finishAction = resolve)),
  );
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();

  await act(async () => finishAction());
  expect(screen.getByRole('button')).toBeEnabled();
});

test("a TextField's error is announced", () => {
  render(<TextField label="Email" value="" error="Enter your email" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter your email',
  );
});

test("a BackHeader with its own action turns off iOS's swipe", () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Editor">
          {() => <BackHeader title="Editor" onBack={jest.fn()} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(navigation.getCurrentOptions()).toEqual({ gestureEnabled: false });
});

describe('a Sheet', () => {
  function renderSheet(onClose) {
    render(
      <PortalHost>
        <Text>Screen content</Text>
        <Sheet visible title="Options" onClose={onClose} />
      </PortalHost>,
    );
  }

  test('hides the screen from screen readers', () => {
    renderSheet(jest.fn());
    expect(screen.getByText('Options')).toBeOnTheScreen();
    expect(screen.queryByText('Screen content')).toBeNull();
  });

  test('closes the keyboard of the screen below', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    renderSheet(jest.fn());
    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  test("closes on Android's back button", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    renderSheet(onClose);
    const [, handleBackPress] = addListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test('a repeating KeyCap fires only while it is held', () => {
  jest.useFakeTimers();
  const onPress = jest.fn();
  render(
    <ServicesContext value={{ haptics: { trigger: jest.fn() } }}>
      <KeyCap label="Left" repeat onPress={onPress} />
    </ServicesContext>,
  );
  fireEvent(screen.getByRole('button'), 'longPress');
  jest.advanceTimersByTime(180);
  fireEvent(screen.getByRole('button'), 'pressOut');
  jest.advanceTimersByTime(1000);
  expect(onPress).toHaveBeenCalledTimes(4);
});

test('an ErrorBoundary mounts its children again on request', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Start over' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
