import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeContext } from '../../context/ThemeProvider';
import { useToastState, type Toast } from '../../context/ToastProvider';
import { useEntrance } from '../../hooks/useEntrance';
import { darkTheme, radii, sizes, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = sizes.control + spacing.xl;

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { message, isError, action } = toast;
  const hideToast = useToastState(state => state.hideToast);
  const insets = useSafeAreaInsets();
  const opacity = useEntrance();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.isError || toast.action;
    const timer = setTimeout(
      hideToast,
      isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [hideToast, toast]);

  return (
    <Animated.View
      style={[
        styles.toast,
        !action && styles.passive,
        { opacity, bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'solid'}
      />
      <Text preset="secondaryStrong" numberOfLines={4} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

/** The app has one host, and each overlay another, since a modal covers the app's. */
export function ToastHost(): ReactElement | null {
  const hostId = useId();
  const registerHost = useToastState(state => state.registerHost);
  const toast = useToastState(state =>
    state.hostIds.at(-1) === hostId ? state.toast : undefined,
  );
  useEffect(() => registerHost(hostId), [hostId, registerHost]);
  return toast ? (
    <ThemeContext value={darkTheme}>
      <ToastView toast={toast} />
    </ThemeContext>
  ) : null;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: darkTheme.colors.mutedSurface,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
});
