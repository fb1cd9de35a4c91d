import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one wrapper of the raw component
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import {
  FONT_FAMILY,
  fixedColors,
  fontSizes,
  type Theme,
  type Tone,
} from '../../theme/tokens';

export type ContentColor = 'default' | 'muted' | 'white' | Tone;

export function getContentColor(theme: Theme, color: ContentColor): string {
  switch (color) {
    case 'default':
      return theme.colors.text;
    case 'muted':
      return theme.colors.mutedText;
    case 'white':
      return fixedColors.white;
    default:
      return theme.tones[color].text;
  }
}

export const MAX_FONT_SCALE = 2;
/** For display sizes and bars, where doubling would leave no room for content. */
export const COMPACT_FONT_SCALE = 1.4;

interface Props extends TextProps {
  preset?: keyof typeof presets;
  color?: ContentColor;
  isCentered?: boolean;
}

export function Text({
  preset = 'body',
  color = 'default',
  isCentered = false,
  style,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  const isDisplaySize = preset === 'display' || preset === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={
        isDisplaySize ? COMPACT_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        styles.text,
        presets[preset],
        isCentered && styles.centered,
        { color: getContentColor(theme, color) },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY },
  centered: { textAlign: 'center' },
});

const presets = StyleSheet.create({
  display: {
    fontSize: fontSizes.xxl,
    lineHeight: 40,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {
    fontSize: fontSizes.xl,
    lineHeight: 32,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  heading: { fontSize: fontSizes.lg, lineHeight: 28, fontWeight: '600' },
  body: { fontSize: fontSizes.md, lineHeight: 22 },
  bodyStrong: { fontSize: fontSizes.md, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: fontSizes.sm, lineHeight: 20 },
  secondaryStrong: {
    fontSize: fontSizes.sm,
    lineHeight: 20,
    fontWeight: '600',
  },
  caption: { fontSize: fontSizes.xs, lineHeight: 16 },
  captionStrong: { fontSize: fontSizes.xs, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: fontSizes.xs,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
