import type { Rectangle, Size } from '../geometry';
import { getBottom, isSameObject } from './rectangles';

/** Height over width. One phone screen fits in one tile. */
const MAX_TILE_ASPECT_RATIO = 2.5;
/** Bounds the tile count of a very narrow image. */
const MIN_TILE_HEIGHT = 1000;
/** A face or line up to this share of the maximum tile height is whole in one tile. */
const OVERLAP_SHARE = 0.2;

/** Covers `size` from the top with overlapping full-width tiles. */
export function listTiles({ width, height }: Size): Rectangle[] {
  const maxHeight = Math.max(MIN_TILE_HEIGHT, width * MAX_TILE_ASPECT_RATIO);
  if (height <= maxHeight) {
    return [{ x: 0, y: 0, width, height }];
  }
  const overlap = Math.ceil(maxHeight * OVERLAP_SHARE);
  const tileCount = Math.ceil((height - overlap) / (maxHeight - overlap));
  const step = Math.ceil((height - overlap) / tileCount);
  return Array.from({ length: tileCount }, (_, index) => {
    const y = index * step;
    return { x: 0, y, width, height: Math.min(step + overlap, height - y) };
  });
}

export interface TileDetections<Detection> {
  tile: Rectangle;
  /** Their boxes are relative to `tile`. */
  detections: readonly Detection[];
}

/**
 * Moves the detections of consecutive tiles into image coordinates. Of two
 * copies in an overlap it keeps the one farther from its tile's edge, since
 * the other may be cut off.
 */
export function mergeTileDetections<Detection extends { box: Rectangle }>(
  results: readonly TileDetections<Detection>[],
): Detection[] {
  const tiles = results.map(({ tile, detections }) => ({
    tile,
    detections: detections.map(detection => ({
      ...detection,
      box: { ...detection.box, y: detection.box.y + tile.y },
    })),
  }));
  const discarded = new Set<Detection>();
  tiles.forEach((upperTile, index) => {
    const lowerTile = tiles[index + 1];
    lowerTile?.detections.forEach(lower => {
      upperTile.detections
        .filter(upper => isSameObject(upper.box, lower.box))
        .forEach(upper => {
          const upperMargin = getBottom(upperTile.tile) - getBottom(upper.box);
          const lowerMargin = lower.box.y - lowerTile.tile.y;
          discarded.add(upperMargin >= lowerMargin ? lower : upper);
        });
    });
  });
  return tiles
    .flatMap(({ detections }) => detections)
    .filter(detection => !discarded.has(detection));
}
