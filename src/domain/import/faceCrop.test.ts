import fc from 'fast-check';
import { getFaceCrop } from './faceCrop';
import { getArea, getOverlapArea } from './rectangles';

const bounds = { width: 1000, height: 1000 };
const face = { x: 450, y: 450, width: 100, height: 100 };

function createRectangleArbitrary(minPosition, maxPosition) {
  const position = fc.integer({ min: minPosition, max: maxPosition });
  const length = fc.integer({ min: 10, max: 300 });
  return fc.record({ x: position, y: position, width: length, height: length });
}

test('a face on its own is padded on every side', () => {
  expect(getFaceCrop(face, 2, [face], bounds)).toEqual({
    x: 400,
    y: 400,
    width: 200,
    height: 200,
  });
});

test('a caption below the chin is excluded without cutting the face', () => {
  const caption = { x: 300, y: 560, width: 400, height: 20 };
  const crop = getFaceCrop(face, 2, [caption], bounds);
  expect(getOverlapArea(crop, caption)).toBe(0);
  expect(getOverlapArea(crop, face)).toBe(getArea(face));
});

test('text that was misread from the face itself is ignored', () => {
  const junk = { x: 470, y: 480, width: 60, height: 15 };
  expect(getFaceCrop(face, 2, [junk], bounds).width).toBe(200);
});

test('a crop overlaps no obstacle that lies outside the face', () => {
  fc.assert(
    fc.property(fc.array(createRectangleArbitrary(250, 650)), rectangles => {
      const obstacles = rectangles.filter(
        rectangle => getOverlapArea(rectangle, face) === 0,
      );
      const crop = getFaceCrop(face, 2, obstacles, bounds);
      expect(
        obstacles.filter(obstacle => getOverlapArea(obstacle, crop) > 0),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a crop is a square inside the image, also for a face across its edge', () => {
  fc.assert(
    fc.property(createRectangleArbitrary(-9, 990), anyFace => {
      const crop = getFaceCrop(anyFace, 2, [], bounds);
      expect(crop.width).toBe(crop.height);
      expect(getOverlapArea(crop, { ...bounds, x: 0, y: 0 })).toBe(
        getArea(crop),
      );
    }),
    { seed: 1 },
  );
});
