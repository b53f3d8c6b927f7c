import { containsPoint, getCenter } from './geometry';
import {
  createViewport,
  fitRegion,
  getVisibleRegion,
  getZoom,
  resizeView,
  revealPoint,
  toDisplayPoint,
  toggleZoom,
  toViewPoint,
  transformViewport,
} from './viewport';

const DISPLAY = { width: 1920, height: 1080 };
const PORTRAIT = { width: 390, height: 600 };
const LANDSCAPE = { width: 780, height: 390 };
const ZERO = { x: 0, y: 0 };
const fitted = createViewport(PORTRAIT, DISPLAY);
const zoomed = transformViewport(fitted, getCenter(PORTRAIT), ZERO, 3);

test('the whole display is fitted and centred at first', () => {
  expect(getVisibleRegion(fitted)).toEqual({ ...ZERO, ...DISPLAY });
  expect(toDisplayPoint(fitted, getCenter(PORTRAIT))).toEqual({
    x: 960,
    y: 540,
  });
});

test('a pinch keeps the point between the fingers in place', () => {
  const focus = { x: 100, y: 250 };
  const actual = toViewPoint(
    transformViewport(zoomed, focus, ZERO, 1.5),
    toDisplayPoint(zoomed, focus),
  );
  expect(actual.x).toBeCloseTo(focus.x);
  expect(actual.y).toBeCloseTo(focus.y);
});

test('a pinch cannot shrink the picture below the fitted size', () => {
  expect(transformViewport(zoomed, ZERO, ZERO, 0.01)).toEqual(fitted);
});

test('a pan stops at the edge of the display', () => {
  const region = getVisibleRegion(
    transformViewport(zoomed, ZERO, { x: -9999, y: 0 }, 1),
  );
  expect(region.x + region.width).toBe(DISPLAY.width);
});

test('opening the keyboard at 3x keeps the zoom and shows the point tapped low on the screen', () => {
  const tapped = toDisplayPoint(zoomed, { x: 200, y: 580 });
  const view = { width: 390, height: 280 };
  const resized = resizeView(zoomed, view, tapped);
  expect(getZoom(resized)).toBeCloseTo(3);
  expect(containsPoint(view, toViewPoint(resized, tapped))).toBe(true);
});

test('a fitted picture is fitted after a rotation', () => {
  const landscape = resizeView(fitted, LANDSCAPE, ZERO);
  expect(resizeView(landscape, PORTRAIT, ZERO)).toEqual(fitted);
});

test('a zoomed picture keeps its centre after a rotation', () => {
  const center = toDisplayPoint(
    resizeView(zoomed, LANDSCAPE, ZERO),
    getCenter(LANDSCAPE),
  );
  expect(center.x).toBeCloseTo(960);
  expect(center.y).toBeCloseTo(540);
});

test('the view follows a pointer that leaves it', () => {
  const pointer = { x: 1700, y: 500 };
  expect(
    containsPoint(PORTRAIT, toViewPoint(revealPoint(zoomed, pointer), pointer)),
  ).toBe(true);
});

test('the view stays while the pointer is well inside it', () => {
  expect(getVisibleRegion(revealPoint(zoomed, { x: 1000, y: 500 }))).toEqual(
    getVisibleRegion(zoomed),
  );
});

test('a window fills the width of the view', () => {
  const region = getVisibleRegion(
    fitRegion(fitted, { x: 600, y: 300, width: 500, height: 400 }),
  );
  expect(region).toMatchObject({ x: 600, width: 500 });
});

test('toggling the zoom twice fits the display again', () => {
  const closer = toggleZoom(fitted, getCenter(PORTRAIT));
  expect(getZoom(closer)).toBeGreaterThan(2);
  expect(toggleZoom(closer, ZERO)).toEqual(fitted);
});
