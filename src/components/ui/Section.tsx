import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" preset="overline" color="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  title: { marginHorizontal: spacing.xs },
});
