import fc from 'fast-check';
import { getBottom } from './rectangles';
import { listTiles, mergeTileDetections } from './tiles';

const upperTile = { x: 0, y: 0, width: 400, height: 1000 };
const lowerTile = { ...upperTile, y: 800 };

function createLine(text, y, height = 30) {
  return { text, box: { x: 100, y, width: 200, height } };
}

function mergeLines(upperLines, lowerLines) {
  return mergeTileDetections([
    { tile: upperTile, detections: upperLines },
    { tile: lowerTile, detections: lowerLines },
  ]);
}

test('one phone screen is one tile', () => {
  const size = { width: 1080, height: 2520 };
  expect(listTiles(size)).toEqual([{ ...size, x: 0, y: 0 }]);
});

test('tiles cover the image and overlap by at least half its width', () => {
  const size = fc.record({
    width: fc.integer({ min: 1, max: 4000 }),
    height: fc.integer({ min: 1, max: 60000 }),
  });
  fc.assert(
    fc.property(size, ({ width, height }) => {
      const tiles = listTiles({ width, height });
      expect([tiles[0].y, getBottom(tiles.at(-1))]).toEqual([0, height]);
      tiles.slice(1).forEach((tile, index) => {
        expect(getBottom(tiles[index]) - tile.y).toBeGreaterThanOrEqual(
          width / 2,
        );
      });
    }),
    { seed: 1 },
  );
});

test('a line in the middle of an overlap is kept once', () => {
  expect(
    mergeLines([createLine('Ana', 886)], [createLine('Ana', 84)]),
  ).toHaveLength(1);
});

test('a line cut off by the upper tile is taken from the lower', () => {
  expect(
    mergeLines([createLine('^--', 990, 10)], [createLine('Ana', 190)]),
  ).toEqual([createLine('Ana', 990)]);
});

test('a line cut off by the lower tile is taken from the upper', () => {
  expect(
    mergeLines([createLine('Ana', 780)], [createLine('._.', 0, 10)]),
  ).toEqual([createLine('Ana', 780)]);
});

test('a line that only one tile found in the overlap is kept', () => {
  expect(mergeLines([], [createLine('Ana', 20)])).toEqual([
    createLine('Ana', 820),
  ]);
});
