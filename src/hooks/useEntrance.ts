import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../context/ThemeProvider';
import { durations } from '../theme/tokens';

/** Runs from 0 to 1 on the native driver after mount; it stays 1 under Reduce Motion. */
export function useEntrance(
  duration: number = durations.medium,
  delay = 0,
): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );
  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      delay,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [delay, duration, isMotionReduced, progress]);
  return progress;
}
