/** Renders with NativeWind's phone runtime, which the other tests and the preview leave out. */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { processColor, StyleSheet, View } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { Button, Text } from '../../src/components';
import { PALETTES, ThemeScope } from '../../src/theme';
import { createFakeHub } from '../fake-hub';
import { renderApp } from '../render-app';
import { compileNativeStyles } from './compile-styles';

function getBackground(element) {
  return processColor(StyleSheet.flatten(element.props.style).backgroundColor);
}

beforeAll(() => injectData(compileNativeStyles()));

test('an inner theme overrides the colours of an outer one', () => {
  render(
    <ThemeScope scheme="light">
      <ThemeScope scheme="dark">
        <View testID="card" className="bg-card" />
      </ThemeScope>
    </ThemeScope>,
  );
  expect(getBackground(screen.getByTestId('card'))).toBe(
    processColor(PALETTES.dark.card),
  );
});

test('a change of theme recolours a mounted view', () => {
  const card = <View testID="card" className="bg-card" />;
  render(<ThemeScope scheme="light">{card}</ThemeScope>);
  screen.rerender(<ThemeScope scheme="dark">{card}</ThemeScope>);
  expect(getBackground(screen.getByTestId('card'))).toBe(
    processColor(PALETTES.dark.card),
  );
});

test('a tint keeps its opacity', () => {
  render(
    <ThemeScope scheme="dark">
      <View testID="tile" className="bg-link/tint" />
    </ThemeScope>,
  );
  expect(getBackground(screen.getByTestId('tile'))).toBe(
    processColor(`${PALETTES.dark.link}29`),
  );
});

test('an inline style with lists survives beside classes', () => {
  const transform = [{ translateX: 4 }, { scaleX: 2 }];
  render(
    <Text tabular className="flex-1" style={{ transform }}>
      12
    </Text>,
  );
  expect(screen.getByText('12')).toHaveStyle({
    fontSize: 15,
    lineHeight: 21,
    fontVariant: ['tabular-nums'],
    transform,
  });
});

test('a button dims while it is pressed', () => {
  render(<Button label="Save" onPress={jest.fn()} />);
  fireEvent(screen.getByRole('button'), 'pressIn');
  const { opacity } = StyleSheet.flatten(
    screen.getByRole('button').props.style,
  );
  expect(opacity).toBeCloseTo(0.7);
});

test.each(['DeviceDetail', 'Files', 'NewJob', 'ScreenViewer', 'Terminal'])(
  '%s resolves every class to a style',
  async name => {
    const hub = createFakeHub();
    const params = { deviceId: hub.addDevice().id };
    await renderApp({ hub, route: { name, params } });
    // Lucide names each icon with a class that has no style.
    const unresolvedClasses = screen.UNSAFE_root.findAll(
      node => typeof node.type === 'string' && node.props.className,
    )
      .map(node => node.props.className)
      .filter(className => !className.startsWith('lucide'));
    expect(unresolvedClasses).toEqual([]);
  },
);
