import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { createStyles } from '../../hooks/createStyles';
import {
  FONT_FAMILY,
  fontSizes,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { MAX_FONT_SCALE, Text } from './Text';

/** `maxLength` is omitted: it would cut off Chinese input during composition. */
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** Hides the visible label; a screen reader still announces it. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text preset="secondaryStrong" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          preset="secondary"
          color={error ? 'danger' : 'muted'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: spacing.xxl,
    paddingHorizontal: sizes.rowGap,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: fontSizes.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: spacing.xxl * 2,
    paddingTop: sizes.rowGap,
    textAlignVertical: 'top',
  },
  focused: {
    borderColor: tones.primary.fill,
    outlineColor: tones.primary.fill,
    outlineWidth: sizes.border,
  },
  invalid: { borderColor: tones.danger.fill, outlineColor: tones.danger.fill },
}));
