import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'primary' }: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <Text preset="captionStrong" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radii.full,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
