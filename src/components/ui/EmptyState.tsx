import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme/tokens';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

const TEXT_WIDTH = 320;
const ACTIONS_WIDTH = 240;

interface Props {
  icon: IconName;
  /** Use `danger` for an error, and `neutral` for no results or no permission. */
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** An empty, error or denied state. Put it in a scrollable container. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Illustration icon={icon} tone={tone} />
      <Text role="heading" preset="heading" isCentered style={styles.text}>
        {title}
      </Text>
      <Text color="muted" isCentered style={styles.text}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { width: '100%', maxWidth: TEXT_WIDTH },
  actions: {
    minWidth: ACTIONS_WIDTH,
    maxWidth: '100%',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
