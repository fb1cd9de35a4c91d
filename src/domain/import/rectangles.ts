import type { Rectangle } from '../geometry';

/** Two boxes show the same thing if they share this much of the smaller one. */
const MIN_SHARED_AREA = 0.5;

export function getRight({ x, width }: Rectangle): number {
  return x + width;
}

export function getBottom({ y, height }: Rectangle): number {
  return y + height;
}

export function getCenter(rectangle: Rectangle): { x: number; y: number } {
  return {
    x: rectangle.x + rectangle.width / 2,
    y: rectangle.y + rectangle.height / 2,
  };
}

export function getArea({ width, height }: Rectangle): number {
  return width * height;
}

/** Has no area if `first` and `second` do not overlap. */
export function getIntersection(
  first: Rectangle,
  second: Rectangle,
): Rectangle {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(getRight(first), getRight(second)) - x),
    height: Math.max(0, Math.min(getBottom(first), getBottom(second)) - y),
  };
}

export function getOverlapArea(first: Rectangle, second: Rectangle): number {
  return getArea(getIntersection(first, second));
}

/** Moves each edge outwards by `margin`, or inwards if it is negative. */
export function padRectangle(rectangle: Rectangle, margin: number): Rectangle {
  return {
    x: rectangle.x - margin,
    y: rectangle.y - margin,
    width: rectangle.width + 2 * margin,
    height: rectangle.height + 2 * margin,
  };
}

export function isSameObject(first: Rectangle, second: Rectangle): boolean {
  const smallerArea = Math.min(getArea(first), getArea(second));
  return getOverlapArea(first, second) > MIN_SHARED_AREA * smallerArea;
}
