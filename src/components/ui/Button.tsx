import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { createStyles } from '../../hooks/createStyles';
import { fixedColors, radii, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import {
  COMPACT_FONT_SCALE,
  getContentColor,
  MAX_FONT_SCALE,
  Text,
  type ContentColor,
} from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'white',
  secondary: 'default',
  tinted: 'primary',
  plain: 'primary',
  danger: 'white',
  dangerOutline: 'danger',
  /** For use on the brand colour. */
  inverse: 'primary',
} satisfies Record<string, ContentColor>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isPending,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-busy={isPending}
      style={[styles.button, styles[variant], style]}
    >
      {isPending && <ActivityIndicator color={getContentColor(theme, color)} />}
      {icon && !isPending && <Icon name={icon} color={color} />}
      <Text
        preset="bodyStrong"
        maxFontSizeMultiplier={
          variant === 'plain' ? COMPACT_FONT_SCALE : MAX_FONT_SCALE
        }
        color={color}
        isCentered
        style={[styles.label, variant === 'inverse' && styles.inverseLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
  inverseLabel: { color: fixedColors.brand },
  primary: { backgroundColor: fixedColors.brand },
  secondary: { borderWidth: sizes.border, borderColor: colors.border },
  tinted: { backgroundColor: tones.primary.tint },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  danger: { backgroundColor: fixedColors.dangerButton },
  dangerOutline: { borderWidth: sizes.border, borderColor: colors.border },
  inverse: { backgroundColor: fixedColors.white },
}));
