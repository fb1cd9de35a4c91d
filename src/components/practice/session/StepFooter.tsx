import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { COMPACT_FONT_SCALE, Text } from '../../ui';

/** The longest gap between the two taps of a double tap on Android. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

interface Props {
  note?: string;
  children: ReactNode;
}

/**
 * The buttons of one step. They appear where the previous step's button was,
 * so they ignore taps for `DOUBLE_TAP_TIMEOUT_MS` after mounting.
 */
export function StepFooter({ note, children }: Props): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={[styles.footer, !isEnabled && styles.disabled]}>
      {note ? (
        <Text
          preset="caption"
          color="muted"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {note}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  disabled: { pointerEvents: 'none' },
});
