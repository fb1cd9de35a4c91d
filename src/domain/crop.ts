import { clamp, fitRectangle, type Rectangle, type Size } from './geometry';

const MIN_CROP_SIDE = 24;

export function moveSquare(
  square: Rectangle,
  deltaX: number,
  deltaY: number,
  bounds: Size,
): Rectangle {
  return fitRectangle(
    { ...square, x: square.x + deltaX, y: square.y + deltaY },
    bounds,
  );
}

/** Changes the side by `deltaSide` about the centre, staying inside `bounds`. */
export function resizeSquare(
  square: Rectangle,
  deltaSide: number,
  bounds: Size,
): Rectangle {
  const side = clamp(
    square.width + deltaSide,
    MIN_CROP_SIDE,
    Math.min(bounds.width, bounds.height),
  );
  const offset = (square.width - side) / 2;
  return fitRectangle(
    { x: square.x + offset, y: square.y + offset, width: side, height: side },
    bounds,
  );
}
