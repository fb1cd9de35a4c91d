const INTER_STYLES = { 400: 'Regular', 600: 'SemiBold', 700: 'Bold' };

/** A phone falls back to its system font for Chinese; a browser needs telling. */
function createChineseFace(weight: string): FontFace {
  const names =
    weight === '400'
      ? ['Noto Sans CJK SC', 'PingFang SC', 'Microsoft YaHei']
      : [
          'Noto Sans CJK SC Bold',
          'PingFang SC Semibold',
          'Microsoft YaHei Bold',
        ];
  const source = names.map(name => `local("${name}")`).join(', ');
  return new FontFace('Inter', source, {
    weight,
    unicodeRange: 'U+2E80-9FFF, U+FF00-FFEF',
  });
}

export async function loadFonts(): Promise<void> {
  const faces = [
    new FontFace(
      'Ionicons',
      'url(/packages/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf)',
    ),
    ...Object.entries(INTER_STYLES).flatMap(([weight, style]) => [
      new FontFace(
        'Inter',
        `url(/packages/@expo-google-fonts/inter/${weight}${style}/Inter_${weight}${style}.ttf)`,
        { weight },
      ),
      createChineseFace(weight),
    ]),
  ];
  faces.forEach(face => document.fonts.add(face));
  await Promise.allSettled(faces.map(face => face.load()));
}
