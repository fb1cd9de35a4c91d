import fc from 'fast-check';
import { moveSquare, resizeSquare } from './crop';
import { getCenteredSquare } from './geometry';

test('a moved and resized crop stays a square inside the image', () => {
  const side = fc.integer({ min: 1, max: 8000 });
  const delta = fc.double({ min: -9000, max: 9000, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      delta,
      delta,
      delta,
      (bounds, deltaX, deltaY, deltaSide) => {
        const moved = moveSquare(
          getCenteredSquare(bounds),
          deltaX,
          deltaY,
          bounds,
        );
        const { x, y, width, height } = resizeSquare(moved, deltaSide, bounds);
        expect(width).toBe(height);
        expect(
          Math.min(x, y, bounds.width - x - width, bounds.height - y - height),
        ).toBeGreaterThanOrEqual(0);
      },
    ),
    { seed: 1 },
  );
});
