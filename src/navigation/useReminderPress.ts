import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppContext } from '../context/AppContextProvider';
import { selectSettings } from '../store/selectors/settings';
import type { StackRoutes } from './routes';

/** Opens Practice on a tap. It pops the stack, so a form with edits asks first. */
export function useReminderPress(
  navigation: NavigationContainerRef<StackRoutes>,
): void {
  const { services, store } = useAppContext();
  const openPractice = useEffectEvent(() => {
    if (selectSettings(store.getState()).hasOnboarded) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Practice' }));
    }
  });
  useEffect(
    () => services.reminders.subscribeToPress(() => openPractice()),
    [services],
  );
}
