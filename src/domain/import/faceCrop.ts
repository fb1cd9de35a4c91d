import { clamp, fitRectangle, type Rectangle, type Size } from '../geometry';
import {
  getBottom,
  getCenter,
  getIntersection,
  getOverlapArea,
  getRight,
  padRectangle,
} from './rectangles';

/** The side of a crop, as a multiple of the face's longer side. */
export const PHOTO_CROP_SCALE = 2;
/** An avatar is cropped already, so more padding would add only the page around it. */
export const AVATAR_CROP_SCALE = 1.5;

/** The outer share of a face that a crop gives up to exclude an obstacle. */
const FACE_MARGIN_SHARE = 0.15;
/** Detected boxes are tight, so obstacles grow by this share of their shorter side. */
const OBSTACLE_MARGIN_SHARE = 0.15;

function padByShare(rectangle: Rectangle, share: number): Rectangle {
  const shorterSide = Math.min(rectangle.width, rectangle.height);
  return padRectangle(rectangle, share * shorterSide);
}

/** Cuts `region` at `obstacle`, on the side where it is farthest from `core`. */
function excludeObstacle(
  region: Rectangle,
  core: Rectangle,
  obstacle: Rectangle,
): Rectangle {
  const right = getRight(obstacle);
  const bottom = getBottom(obstacle);
  const cuts = [
    {
      gap: obstacle.x - getRight(core),
      remainder: { ...region, width: obstacle.x - region.x },
    },
    {
      gap: obstacle.y - getBottom(core),
      remainder: { ...region, height: obstacle.y - region.y },
    },
    {
      gap: core.x - right,
      remainder: { ...region, x: right, width: getRight(region) - right },
    },
    {
      gap: core.y - bottom,
      remainder: { ...region, y: bottom, height: getBottom(region) - bottom },
    },
  ];
  return cuts.reduce((best, cut) => (cut.gap > best.gap ? cut : best))
    .remainder;
}

/**
 * Returns the head-and-shoulders square of `face`. It excludes `obstacles`
 * (other faces and text), except those that cover the middle of the face.
 */
export function getFaceCrop(
  face: Rectangle,
  scale: number,
  obstacles: readonly Rectangle[],
  bounds: Size,
): Rectangle {
  const center = getCenter(face);
  const core = padByShare(face, -FACE_MARGIN_SHARE);
  const paddedSquare = padRectangle(
    { ...center, width: 0, height: 0 },
    (scale * Math.max(face.width, face.height)) / 2,
  );
  let region = getIntersection(paddedSquare, { ...bounds, x: 0, y: 0 });
  for (const obstacle of obstacles) {
    const paddedObstacle = padByShare(obstacle, OBSTACLE_MARGIN_SHARE);
    // An obstacle that is too close for its margin is still excluded itself.
    const excludedArea = [paddedObstacle, obstacle].find(
      area => getOverlapArea(area, core) === 0,
    );
    if (excludedArea && getOverlapArea(excludedArea, region) > 0) {
      region = excludeObstacle(region, core, excludedArea);
    }
  }
  const side = Math.floor(Math.min(region.width, region.height));
  return fitRectangle(
    {
      x: clamp(center.x - side / 2, region.x, getRight(region) - side),
      y: clamp(center.y - side / 2, region.y, getBottom(region) - side),
      width: side,
      height: side,
    },
    bounds,
  );
}
