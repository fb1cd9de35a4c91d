import { sortInReadingOrder } from './readingOrder';

test('uneven rows of faces are read from the top and from the left', () => {
  const [backLeft, backRight, frontLeft, frontRight] = [
    { x: 0, y: 30 },
    { x: 200, y: 0 },
    { x: 50, y: 200 },
    { x: 250, y: 180 },
  ].map(position => ({ ...position, width: 100, height: 100 }));
  expect(
    sortInReadingOrder([frontRight, backRight, frontLeft, backLeft]),
  ).toEqual([backLeft, backRight, frontLeft, frontRight]);
});
