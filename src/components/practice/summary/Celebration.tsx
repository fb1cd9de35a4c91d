import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useTheme } from '../../../context/ThemeProvider';
import { MEMORY_LEVELS } from '../../../domain/scheduling';
import { createStyles } from '../../../hooks/createStyles';
import { useEntrance } from '../../../hooks/useEntrance';
import {
  avatarSizes,
  durations,
  radii,
  sizes,
  spacing,
} from '../../../theme/tokens';
import { Icon } from '../../ui';

const RAY_COUNT = 12;
const RAY_DISTANCES = [58, 66];
const HEIGHT = 148;

/** A check mark that scales up while coloured rays move outwards. */
export function Celebration(): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const progress = useEntrance(durations.long);
  const scale = progress.interpolate({
    inputRange: [0, 0.8, 1],
    outputRange: [0.4, 1.1, 1],
  });

  function getRayStyle(index: number) {
    const distance = RAY_DISTANCES[index % RAY_DISTANCES.length]!;
    const tone = MEMORY_LEVELS[index % MEMORY_LEVELS.length]!;
    return {
      backgroundColor: tones[tone].fill,
      transform: [
        { rotate: `${(360 * index) / RAY_COUNT}deg` },
        { translateY: Animated.multiply(progress, distance) },
      ],
    };
  }

  return (
    <View aria-hidden style={styles.frame}>
      {Array.from({ length: RAY_COUNT }, (_, index) => (
        <Animated.View key={index} style={[styles.ray, getRayStyle(index)]} />
      ))}
      <Animated.View style={[styles.halo, { transform: [{ scale }] }]}>
        <View style={styles.disc}>
          <Icon name="checkmark" size="xl" color="white" />
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  frame: { height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  ray: {
    position: 'absolute',
    width: spacing.xs,
    height: sizes.rowGap,
    borderRadius: radii.full,
  },
  halo: {
    padding: sizes.rowGap,
    borderRadius: radii.full,
    backgroundColor: tones.solid.tint,
  },
  disc: {
    width: avatarSizes.lg,
    height: avatarSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: tones.solid.fill,
  },
}));
