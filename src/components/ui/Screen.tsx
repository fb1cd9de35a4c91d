import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/createStyles';
import { spacing } from '../../theme/tokens';

interface Props {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Set to false when the content is a list or fills the screen; it is then unpadded. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.xs,
  },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
}));
