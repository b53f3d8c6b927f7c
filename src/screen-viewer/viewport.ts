import { clamp } from '../utils/math';
import {
  getCenter,
  getFitScale,
  type Point,
  type Rect,
  type Size,
} from './geometry';
import type { ScreenViewport } from './screen-types';

/**
 * Maps the remote display onto the view: view = display * scale + (x, y).
 * The functions that gestures use are worklets, so zoom and pan never wait for the JavaScript thread.
 */
export interface Viewport {
  view: Size;
  display: Size;
  scale: number;
  x: number;
  y: number;
}

/** View points per display unit at the closest zoom: 12 px text is then 48 points high. */
const MAX_SCALE = 4;
/** Zoom that a double tap selects when the session is view-only. */
const DOUBLE_TAP_ZOOM = 2.5;
/** Zoom below this is a rounding error of the fitted picture. */
const MIN_NOTICEABLE_ZOOM = 1.02;
/** Distance in points that a revealed point keeps from the edges of the view. */
const REVEAL_MARGIN = 56;

function clampOffset(
  offset: number,
  contentLength: number,
  viewLength: number,
): number {
  'worklet';
  const slack = viewLength - contentLength;
  return slack >= 0 ? slack / 2 : clamp(offset, slack, 0);
}

function clampScale(viewport: Viewport, scale: number): number {
  'worklet';
  const fitScale = getFitScale(viewport.display, viewport.view);
  return clamp(scale, fitScale, Math.max(MAX_SCALE, fitScale));
}

/** Draws `displayPoint` as near to `viewPoint` as the edges of the display allow. */
function anchorViewport(
  viewport: Viewport,
  requestedScale: number,
  displayPoint: Point,
  viewPoint: Point,
): Viewport {
  'worklet';
  const { view, display } = viewport;
  const scale = clampScale(viewport, requestedScale);
  const x = viewPoint.x - displayPoint.x * scale;
  const y = viewPoint.y - displayPoint.y * scale;
  return {
    view,
    display,
    scale,
    x: clampOffset(x, display.width * scale, view.width),
    y: clampOffset(y, display.height * scale, view.height),
  };
}

export function toDisplayPoint(viewport: Viewport, viewPoint: Point): Point {
  'worklet';
  return {
    x: (viewPoint.x - viewport.x) / viewport.scale,
    y: (viewPoint.y - viewport.y) / viewport.scale,
  };
}

export function toViewPoint(viewport: Viewport, displayPoint: Point): Point {
  'worklet';
  return {
    x: displayPoint.x * viewport.scale + viewport.x,
    y: displayPoint.y * viewport.scale + viewport.y,
  };
}

/** Returns the magnification relative to the whole display fitted in the view. */
export function getZoom(viewport: Viewport): number {
  'worklet';
  return viewport.scale / getFitScale(viewport.display, viewport.view);
}

export function isZoomed(viewport: Viewport): boolean {
  'worklet';
  return getZoom(viewport) >= MIN_NOTICEABLE_ZOOM;
}

/** Centres `region` of the display at the largest scale that shows all of it. */
export function fitRegion(viewport: Viewport, region: Rect): Viewport {
  'worklet';
  return anchorViewport(
    viewport,
    getFitScale(region, viewport.view),
    { x: region.x + region.width / 2, y: region.y + region.height / 2 },
    getCenter(viewport.view),
  );
}

export function createViewport(view: Size, display: Size): Viewport {
  'worklet';
  return fitRegion(
    { view, display, scale: 1, x: 0, y: 0 },
    { x: 0, y: 0, width: display.width, height: display.height },
  );
}

/** Scales by `factor` around `focus`, then moves by `delta`. Both are in view points. */
export function transformViewport(
  viewport: Viewport,
  focus: Point,
  delta: Point,
  factor: number,
): Viewport {
  'worklet';
  return anchorViewport(
    viewport,
    viewport.scale * factor,
    toDisplayPoint(viewport, focus),
    { x: focus.x + delta.x, y: focus.y + delta.y },
  );
}

export function toggleZoom(viewport: Viewport, focus: Point): Viewport {
  'worklet';
  return isZoomed(viewport)
    ? createViewport(viewport.view, viewport.display)
    : transformViewport(viewport, focus, { x: 0, y: 0 }, DOUBLE_TAP_ZOOM);
}

/** Pans by the least distance that shows `displayPoint` clear of the edges of the view. */
export function revealPoint(viewport: Viewport, displayPoint: Point): Viewport {
  'worklet';
  const { width, height } = viewport.view;
  const margin = Math.min(REVEAL_MARGIN, width / 2, height / 2);
  const current = toViewPoint(viewport, displayPoint);
  return anchorViewport(viewport, viewport.scale, displayPoint, {
    x: clamp(current.x, margin, width - margin),
    y: clamp(current.y, margin, height - margin),
  });
}

/**
 * Adapts to a new `view` size. The keyboard changes only the height, which keeps the scale and
 * reveals `pointer`. A rotation keeps the centre, and a fitted picture stays fitted.
 */
export function resizeView(
  viewport: Viewport,
  view: Size,
  pointer: Point,
): Viewport {
  'worklet';
  const resized = { ...viewport, view };
  if (view.width === viewport.view.width) {
    return revealPoint(resized, pointer);
  }
  if (!isZoomed(viewport)) {
    return createViewport(view, viewport.display);
  }
  const center = toDisplayPoint(viewport, getCenter(viewport.view));
  return anchorViewport(resized, viewport.scale, center, getCenter(view));
}

/** Returns the part of the display that is in view, in whole display units. */
export function getVisibleRegion(viewport: Viewport): Rect {
  'worklet';
  const { view, display } = viewport;
  const start = toDisplayPoint(viewport, { x: 0, y: 0 });
  const end = toDisplayPoint(viewport, { x: view.width, y: view.height });
  const x = clamp(Math.round(start.x), 0, display.width - 1);
  const y = clamp(Math.round(start.y), 0, display.height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(end.x) - x, 1, display.width - x),
    height: clamp(Math.round(end.y) - y, 1, display.height - y),
  };
}

/** Describes the view to the host, which encodes the visible region at the view's physical pixels. */
export function toScreenViewport(
  viewport: Viewport,
  pixelRatio: number,
): ScreenViewport {
  const toPixels = (length: number): number =>
    Math.max(Math.round(length * pixelRatio), 1);
  const { view, scale } = viewport;
  if (!isZoomed(viewport)) {
    return {
      pixelWidth: toPixels(view.width),
      pixelHeight: toPixels(view.height),
    };
  }
  const region = getVisibleRegion(viewport);
  return {
    pixelWidth: toPixels(region.width * scale),
    pixelHeight: toPixels(region.height * scale),
    region,
  };
}
