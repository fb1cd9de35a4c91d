import { nativeApplicationVersion } from 'expo-application';
import { getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';
import type { Device } from '../device';

export const device: Device = {
  getAppVersion: () => nativeApplicationVersion ?? '',
  getLocales: () =>
    getLocales().map(locale => ({
      languageCode: locale.languageCode,
      scriptCode: locale.languageScriptCode,
      // `locale.regionCode` is the phone's Region setting, not the TW of zh-TW.
      regionCode: locale.languageRegionCode,
    })),
  setColorScheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openSettings: () => Linking.openSettings(),
};
