import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { createStyles } from '../../hooks/createStyles';
import { useEntrance } from '../../hooks/useEntrance';
import {
  avatarSizes,
  durations,
  radii,
  sizes,
  spacing,
  type Tone,
} from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

const CARD_WIDTH = 96;
const CARD_HEIGHT = 128;
const FAN_OFFSET = 48;
const FAN_DEGREES = 12;

interface Props {
  icon: IconName;
  /** The tone of the front card. */
  tone?: Tone;
}

/** Three cards that fan out, each showing `icon`. */
export function Illustration({ icon, tone = 'primary' }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const progress = useEntrance(durations.long);
  const isProblem = tone === 'danger' || tone === 'neutral';
  const cards: { direction: number; cardTone: Tone }[] = [
    { direction: -1, cardTone: isProblem ? 'neutral' : 'slipping' },
    { direction: 1, cardTone: isProblem ? 'neutral' : 'solid' },
    { direction: 0, cardTone: tone },
  ];

  function getFanTransform(direction: number) {
    const outputRange = ['0deg', `${direction * FAN_DEGREES}deg`];
    return [
      { translateX: Animated.multiply(progress, direction * FAN_OFFSET) },
      { translateY: Math.abs(direction) * spacing.sm },
      { rotate: progress.interpolate({ inputRange: [0, 1], outputRange }) },
    ];
  }

  return (
    <View aria-hidden style={styles.illustration}>
      {cards.map(({ direction, cardTone }) => (
        <Animated.View
          key={direction}
          style={[styles.card, { transform: getFanTransform(direction) }]}
        >
          <View
            style={[styles.disc, { backgroundColor: tones[cardTone].tint }]}
          >
            <Icon name={icon} size="xl" fillTone={cardTone} />
          </View>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </Animated.View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  illustration: {
    height: CARD_HEIGHT + spacing.lg,
    alignSelf: 'stretch',
    alignItems: 'center',
  },
  card: {
    position: 'absolute',
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.surface : colors.background,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.1)',
  },
  disc: {
    width: avatarSizes.lg,
    height: avatarSizes.lg,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    width: '60%',
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  shortLine: { width: '40%', backgroundColor: colors.mutedSurface },
}));
