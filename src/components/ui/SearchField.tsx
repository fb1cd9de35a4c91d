import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { createStyles } from '../../hooks/createStyles';
import {
  FONT_FAMILY,
  fontSizes,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE } from './Text';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.mutedText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: sizes.rowGap,
    borderRadius: radii.lg,
    backgroundColor: colors.mutedSurface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: fontSizes.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
