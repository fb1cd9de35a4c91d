import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { avatarSizes, radii, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: avatarSizes.sm,
    height: avatarSizes.sm,
    borderRadius: radii.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
