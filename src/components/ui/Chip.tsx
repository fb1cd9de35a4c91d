import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  /** The screen reader label, if `text` does not say what a tap does. */
  label?: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  text,
  label = text,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
}: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <Text
          preset="secondaryStrong"
          color={color}
          numberOfLines={1}
          style={styles.text}
        >
          {text}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyles(({ colors, tones }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: sizes.rowGap,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  selected: {
    backgroundColor: tones.primary.tint,
    borderColor: tones.primary.tint,
  },
  text: { flexShrink: 1 },
}));
