import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { avatarSizes, opacities, radii } from '../../theme/tokens';
import { Avatar, SelectionMark, Touchable } from '../ui';

interface Props {
  label: string;
  uri?: string;
  isKept: boolean;
  onPress(): void;
}

export function FaceThumbnail({
  label,
  uri,
  isKept,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isKept}
      onPress={onPress}
    >
      <View style={!isKept && styles.skipped}>
        <Avatar name="" uri={uri} size={avatarSizes.lg} shape="square" />
      </View>
      <View style={styles.mark}>
        <SelectionMark isSelected={isKept} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  skipped: { opacity: opacities.disabled },
  mark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
