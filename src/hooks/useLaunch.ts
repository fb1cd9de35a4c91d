import { useEffect, useLayoutEffect } from 'react';
import { useAppContext } from '../context/AppContextProvider';
import { i18n } from '../i18n';
import { selectSettings } from '../store/selectors/settings';
import { loadData } from '../usecases/storage/loadData';
import { useAppState } from './useAppState';

/** Loads the store and keeps the time, language, theme and statistics in step with it. */
export function useLaunch(): void {
  const context = useAppContext();
  const { appLifecycle, clock, device, stats } = context.services;
  const language = useAppState(state => selectSettings(state).language);
  const theme = useAppState(state => selectSettings(state).theme);
  const statsOn = useAppState(state => selectSettings(state).statsOn);

  useEffect(() => {
    loadData(context);
  }, [context]);

  useEffect(() => {
    function updateNow() {
      context.store.setState({ now: clock.getNow().toISOString() });
    }
    const unsubscribeFromTicks = clock.subscribeToTicks(updateNow);
    const unsubscribeFromForeground =
      appLifecycle.subscribeToForeground(updateNow);
    return () => {
      unsubscribeFromTicks();
      unsubscribeFromForeground();
    };
  }, [appLifecycle, clock, context]);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => device.setColorScheme(theme), [device, theme]);
  useEffect(() => stats.setEnabled(statsOn), [stats, statsOn]);
}
