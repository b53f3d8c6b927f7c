import { clamp } from '../utils/math';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function subtractPoints(to: Point, from: Point): Point {
  'worklet';
  return { x: to.x - from.x, y: to.y - from.y };
}

export function scalePoint(point: Point, factor: number): Point {
  'worklet';
  return { x: point.x * factor, y: point.y * factor };
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns 0 for a point inside `rect`. */
export function getDistanceToRect(point: Point, rect: Rect): number {
  return getDistance(point, {
    x: clamp(point.x, rect.x, rect.x + rect.width),
    y: clamp(point.y, rect.y, rect.y + rect.height),
  });
}

export function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function getCenter(size: Size): Point {
  'worklet';
  return { x: size.width / 2, y: size.height / 2 };
}

export function containsPoint(size: Size, point: Point): boolean {
  'worklet';
  return (
    point.x >= 0 &&
    point.y >= 0 &&
    point.x < size.width &&
    point.y < size.height
  );
}

/** Returns the nearest point on a pixel of an area of `size`. */
export function clampPoint(point: Point, size: Size): Point {
  'worklet';
  return {
    x: clamp(point.x, 0, size.width - 1),
    y: clamp(point.y, 0, size.height - 1),
  };
}

/** Returns the largest scale at which `content` fits inside `container`. */
export function getFitScale(content: Size, container: Size): number {
  'worklet';
  return Math.min(
    container.width / content.width,
    container.height / content.height,
  );
}

export function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

type Placement = [
  { translateX: number },
  { translateY: number },
  { scaleX: number },
  { scaleY: number },
];

/** Returns the transform that stretches a view of `size`, laid out at the origin, over `target`. */
export function getPlacement(size: Size, target: Rect): Placement {
  'worklet';
  // A view scales around its centre.
  return [
    { translateX: target.x + (target.width - size.width) / 2 },
    { translateY: target.y + (target.height - size.height) / 2 },
    { scaleX: target.width / size.width },
    { scaleY: target.height / size.height },
  ];
}
