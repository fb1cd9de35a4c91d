import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { radii, sizes, spacing, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** A button below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  tone = 'primary',
  icon = 'information-circle-outline',
  children,
}: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <Text preset="secondary" color={tone} style={styles.message}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: sizes.rowGap,
    borderRadius: radii.lg,
  },
  content: { flex: 1, alignItems: 'flex-start' },
  message: { alignSelf: 'stretch' },
});
