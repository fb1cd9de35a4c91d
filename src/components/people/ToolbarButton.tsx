import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { radii, sizes, spacing, type Tone } from '../../theme/tokens';
import {
  COMPACT_FONT_SCALE,
  Icon,
  Text,
  Touchable,
  type IconName,
} from '../ui';

interface Props {
  icon: IconName;
  text: string;
  /** The screen reader label, if `text` does not say what a tap does. */
  label?: string;
  tone?: Tone;
  isDisabled: boolean;
  onPress(): void;
}

/** Puts `text` below `icon`, so that four buttons fit in a row on a small phone. */
export function ToolbarButton({
  icon,
  text,
  label = text,
  tone = 'primary',
  isDisabled,
  onPress,
}: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} color={tone} />
      <Text
        preset="captionStrong"
        color={tone}
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
});
