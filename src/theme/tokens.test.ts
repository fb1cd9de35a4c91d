import { darkTheme, fixedColors, lightTheme } from './tokens';

const AA_CONTRAST = 4.5;

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones }) {
  const backgrounds = [colors.background, colors.surface, colors.mutedSurface];
  const textColors = [
    colors.text,
    colors.mutedText,
    ...Object.values(tones).map(tone => tone.text),
  ];
  return [
    ...textColors.flatMap(text =>
      backgrounds.map(background => [text, background]),
    ),
    ...Object.values(tones).map(tone => [tone.text, tone.tint]),
    [colors.text, colors.raisedSurface],
  ];
}

const fixedPairs = [
  fixedColors.brand,
  fixedColors.dangerButton,
  ...fixedColors.avatars,
].map(background => [fixedColors.white, background]);

test.each([
  ['light', listTextPairs(lightTheme)],
  ['dark', listTextPairs(darkTheme)],
  ['fixed', fixedPairs],
])('%s text colours have AA contrast', (_, pairs) => {
  const failingPairs = pairs.filter(
    ([text, background]) => getContrast(text, background) < AA_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});
