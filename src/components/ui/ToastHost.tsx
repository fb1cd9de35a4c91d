import { useEffect, useId, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeContext } from '../../context/ThemeProvider';
import { useToastState, type Toast } from '../../context/ToastProvider';
import { useEntrance } from '../../hooks/useEntrance';
import { darkTheme, radii, sizes, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { message, isError, action } = toast;
  const hideToast = useToastState(state => state.hideToast);
  const insets = useSafeAreaInsets();
  const opacity = useEntrance();
  const { fontScale } = useWindowDimensions();
  // Clears the tab bar and a footer button, which grows with the text.
  const marginBottom =
    insets.bottom +
    sizes.control * Math.min(fontScale, MAX_FONT_SCALE) +
    spacing.xl;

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
        { opacity, marginBottom },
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
export function ToastHost(): ReactElement {
  const hostId = useId();
  const registerHost = useToastState(state => state.registerHost);
  const toast = useToastState(state =>
    state.hostIds.at(-1) === hostId ? state.toast : undefined,
  );
  useEffect(() => registerHost(hostId), [hostId, registerHost]);
  // The view stays mounted, since it learns of the keyboard only as that opens.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.host]}
    >
      <ThemeContext value={darkTheme}>
        {toast && <ToastView toast={toast} />}
      </ThemeContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: spacing.md,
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
