export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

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
