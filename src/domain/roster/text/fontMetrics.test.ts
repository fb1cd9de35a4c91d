import { estimateFontMetrics } from './fontMetrics';

// Ink boxes of 40 px text on a baseline at y = 30.
const plain = estimateFontMetrics({
  text: 'Ana Ross',
  box: { x: 0, y: 0, width: 172, height: 30 },
});
const descending = estimateFontMetrics({
  text: 'Yusuf Ng',
  box: { x: 0, y: 0, width: 164, height: 38 },
});

test('a descender does not change the font size', () => {
  expect(descending.fontSize / plain.fontSize).toBeCloseTo(1, 1);
});

test('a descender does not move the baseline', () => {
  expect(Math.abs(descending.baseline - plain.baseline)).toBeLessThan(1);
});

test('a box that includes part of a picture barely changes the font size', () => {
  const tall = estimateFontMetrics({
    text: 'Ana Ross',
    box: { x: 0, y: 0, width: 172, height: 120 },
  });
  expect(tall.fontSize / plain.fontSize).toBeLessThan(1.2);
});
