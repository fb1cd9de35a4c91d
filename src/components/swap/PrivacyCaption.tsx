import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Icon, Text } from '../ui';

export function PrivacyCaption({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <Icon name="lock-closed-outline" size="sm" color="muted" />
      <Text preset="secondary" color="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
