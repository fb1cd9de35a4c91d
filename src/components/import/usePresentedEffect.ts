import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from '../../context/ThemeProvider';
import type { StackRoutes } from '../../navigation/routes';
import { durations } from '../../theme/tokens';

/** Calls `onPresented` once, when the screen's transition has ended. */
export function usePresentedEffect(onPresented: () => void): void {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const isMotionReduced = useReducedMotion();
  const [timeoutMs] = useState(isMotionReduced ? 0 : durations.long);
  const notifyPresented = useEffectEvent(onPresented);

  useEffect(() => {
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
    }
    function finishWaiting() {
      stopWaiting();
      notifyPresented();
    }
    // A screen that appears without a native transition gets no event.
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = navigation.addListener('transitionEnd', finishWaiting);
    return stopWaiting;
  }, [navigation, timeoutMs]);
}
