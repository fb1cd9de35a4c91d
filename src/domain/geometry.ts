export interface Size {
  width: number;
  height: number;
}

/** In image pixels, with the origin at the top left. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

export interface TextLine {
  text: string;
  box: Rectangle;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Rounds `rectangle`, then shrinks and moves it until it lies inside `bounds`. */
export function fitRectangle(rectangle: Rectangle, bounds: Size): Rectangle {
  const width = clamp(Math.round(rectangle.width), 1, bounds.width);
  const height = clamp(Math.round(rectangle.height), 1, bounds.height);
  return {
    x: clamp(Math.round(rectangle.x), 0, bounds.width - width),
    y: clamp(Math.round(rectangle.y), 0, bounds.height - height),
    width,
    height,
  };
}

/** Scales `size` down, never up, so that neither side exceeds `maxSide`. */
export function limitSize({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the largest square at the centre of `bounds`. */
export function getCenteredSquare(bounds: Size): Rectangle {
  const side = Math.min(bounds.width, bounds.height);
  return {
    x: Math.floor((bounds.width - side) / 2),
    y: Math.floor((bounds.height - side) / 2),
    width: side,
    height: side,
  };
}
