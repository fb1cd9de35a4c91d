import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a pressed state and a 44-point target. */
export function Touchable({
  label,
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
