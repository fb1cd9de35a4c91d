import type { Language, Settings } from './records';

export interface DeviceLocale {
  languageCode: string | null;
  scriptCode: string | null;
  regionCode: string | null;
}

const TRADITIONAL_REGIONS = ['TW', 'HK', 'MO'];

/** Picks the first supported language of `locales`, or English. */
export function resolveLanguage(locales: readonly DeviceLocale[]): Language {
  const locale = locales.find(
    ({ languageCode }) => languageCode === 'zh' || languageCode === 'en',
  );
  if (locale?.languageCode !== 'zh') {
    return 'en';
  }
  const isTraditional = locale.scriptCode
    ? locale.scriptCode === 'Hant'
    : TRADITIONAL_REGIONS.includes(locale.regionCode ?? '');
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    theme: 'system',
    hasOnboarded: false,
    reminderOn: false,
    reminderTime: '19:00',
    statsOn: true,
    reportedQuarantineCount: 0,
  };
}
