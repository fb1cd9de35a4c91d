import type { ReactElement } from 'react';
import { createStyles } from '../../hooks/createStyles';
import { fixedColors, radii, sizes } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import type { ContentColor } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'outlined' | 'filled';
  color?: ContentColor;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        name={icon}
        size="lg"
        color={variant === 'filled' ? 'white' : color}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  plain: {},
  outlined: { borderWidth: sizes.border, borderColor: colors.border },
  filled: { backgroundColor: fixedColors.brand },
}));
