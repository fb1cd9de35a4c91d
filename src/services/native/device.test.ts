import { getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';
import { resolveLanguage } from '../../domain/settings';
import { device } from './device';

jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  {
    languageScriptCode: null,
    languageRegionCode: 'TW',
    regionCode: 'US',
    expected: 'zh-Hant',
  },
  {
    languageScriptCode: null,
    languageRegionCode: 'CN',
    regionCode: 'HK',
    expected: 'zh-Hans',
  },
  {
    languageScriptCode: 'Hans',
    languageRegionCode: 'HK',
    regionCode: 'HK',
    expected: 'zh-Hans',
  },
])(
  'Chinese with script $languageScriptCode and language region $languageRegionCode resolves to $expected',
  ({ expected, ...locale }) => {
    jest
      .mocked(getLocales)
      .mockReturnValue([{ languageCode: 'zh', ...locale }]);
    expect(resolveLanguage(device.getLocales())).toBe(expected);
  },
);

test("the version is the native project's", () => {
  expect(device.getAppVersion()).toBe('1.2.3');
});

test("openSettings opens the app's system settings", () => {
  device.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the native colour scheme to %s', (theme, scheme) => {
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation();
  device.setColorScheme(theme);
  expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
});
