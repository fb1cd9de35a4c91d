import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '../../context/ThemeProvider';
import { createStyles } from '../../hooks/createStyles';
import {
  avatarSizes,
  durations,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Card } from './Card';

/** Pulsing rows that stand in for a list while it loads. */
export function SkeletonList({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const steps = [opacities.disabled, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: durations.long,
        useNativeDriver: true,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.shape, styles.avatar]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    paddingVertical: sizes.rowGap,
  },
  lines: { flex: 1, gap: spacing.sm },
  shape: { borderRadius: radii.full, backgroundColor: colors.border },
  avatar: { width: avatarSizes.md, height: avatarSizes.md },
  title: { width: '60%', height: sizes.rowGap },
  subtitle: { width: '40%', height: spacing.sm },
}));
