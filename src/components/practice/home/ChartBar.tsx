import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeProvider';
import { useEntrance } from '../../../hooks/useEntrance';
import { durations, radii, spacing, type Tone } from '../../../theme/tokens';
import { Text } from '../../ui';

const STAGGER_MS = 50;
const MIN_HEIGHT = spacing.xs;
/** Columns are narrow, and each one has a spoken label. */
export const MAX_CHART_FONT_SCALE = 1.3;

interface Props {
  /** Delays the entrance, so that bars grow from left to right. */
  index: number;
  count: number;
  maxCount: number;
  maxHeight: number;
  tone: Tone;
  caption: string;
}

/** One column of a bar chart: the count, the bar and a caption. */
export function ChartBar({
  index,
  count,
  maxCount,
  maxHeight,
  tone,
  caption,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const progress = useEntrance(durations.long, index * STAGGER_MS);
  const fraction = count / Math.max(1, maxCount);
  const bar = {
    height: MIN_HEIGHT + fraction * (maxHeight - MIN_HEIGHT),
    backgroundColor: count > 0 ? tones[tone].fill : colors.border,
    transform: [{ scaleY: progress }],
  };
  const textProps = {
    isCentered: true,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_CHART_FONT_SCALE,
  };
  return (
    <View style={styles.column}>
      <Animated.View style={{ opacity: progress }}>
        <Text
          preset="secondaryStrong"
          color={count > 0 ? 'default' : 'muted'}
          {...textProps}
        >
          {count}
        </Text>
      </Animated.View>
      <Animated.View style={[styles.bar, bar]} />
      <Text preset="caption" color="muted" {...textProps}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
  bar: {
    marginHorizontal: spacing.xs,
    borderRadius: radii.sm,
    transformOrigin: 'bottom',
  },
});
