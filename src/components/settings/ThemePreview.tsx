import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemeContext } from '../../context/ThemeProvider';
import type { ThemePreference } from '../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import {
  avatarSizes,
  darkTheme,
  fixedColors,
  lightTheme,
  radii,
  sizes,
  spacing,
  type Theme,
} from '../../theme/tokens';

const PREVIEWED_THEMES: Record<ThemePreference, Theme[]> = {
  system: [lightTheme, darkTheme],
  light: [lightTheme],
  dark: [darkTheme],
};
const ROW_TONES = ['solid', 'slipping', 'learning'] as const;

function MiniatureScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.banner} />
      {ROW_TONES.map(tone => (
        <View key={tone} style={styles.row}>
          <View style={[styles.avatar, styles[tone]]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

interface Props {
  preference: ThemePreference;
  isSelected: boolean;
}

/** A miniature screen in the theme of `preference`; `system` shows both themes. */
export function ThemePreview({ preference, isSelected }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, isSelected && styles.selected]}>
      {PREVIEWED_THEMES[preference].map((theme, index) => (
        <ThemeContext key={index} value={theme}>
          <MiniatureScreen />
        </ThemeContext>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  frame: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    height: avatarSizes.xl,
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: sizes.focusBorder,
    borderColor: colors.border,
  },
  selected: { borderColor: tones.primary.fill },
  screen: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.background,
  },
  banner: {
    flex: 1,
    borderRadius: radii.md,
    backgroundColor: fixedColors.brand,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  avatar: {
    width: sizes.rowGap,
    height: sizes.rowGap,
    borderRadius: radii.full,
  },
  solid: { backgroundColor: tones.solid.fill },
  slipping: { backgroundColor: tones.slipping.fill },
  learning: { backgroundColor: tones.learning.fill },
  line: {
    flex: 1,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
}));
