export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Point, Size {}

export function getRight(rect: Rect): number {
  'worklet';
  return rect.x + rect.width;
}

export function getBottom(rect: Rect): number {
  'worklet';
  return rect.y + rect.height;
}

export function getCentre(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Moves each edge of `rect` outwards; a negative distance moves it inwards. */
export function inflateRect(rect: Rect, distanceX: number, distanceY: number = distanceX): Rect {
  return {
    x: rect.x - distanceX,
    y: rect.y - distanceY,
    width: rect.width + 2 * distanceX,
    height: rect.height + 2 * distanceY,
  };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= getRight(rect) && y >= rect.y && y <= getBottom(rect);
}

export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x < getRight(second) &&
    second.x < getRight(first) &&
    first.y < getBottom(second) &&
    second.y < getBottom(first)
  );
}
