import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';
import type { Language } from '../domain/records';
import { i18n } from '.';

type DateStyle = 'date' | 'monthDay' | 'weekday' | 'time';

const LOCALES = {
  en: enGB,
  'zh-Hans': zhCN,
  'zh-Hant': zhTW,
};

const SHARED_PATTERNS = {
  weekday: 'EEE',
  time: 'HH:mm',
};
const CHINESE_PATTERNS = {
  ...SHARED_PATTERNS,
  date: 'y年M月d日',
  monthDay: 'M月d日',
};
const PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: { ...SHARED_PATTERNS, date: 'd MMM y', monthDay: 'd\u00a0MMM' },
  'zh-Hans': CHINESE_PATTERNS,
  'zh-Hant': CHINESE_PATTERNS,
};

export function getCurrentLanguage(): Language {
  return i18n.language as Language;
}

/** Formats `time` in the current language. Parse stored dates with `parseISO`. */
export function formatDate(time: Date, style: DateStyle): string {
  const language = getCurrentLanguage();
  return format(time, PATTERNS[language][style], { locale: LOCALES[language] });
}

/** Describes the ISO instant `dueAt` as a phrase that follows "Next due". */
export function formatDueTime(dueAt: string, now: string): string {
  if (dueAt <= now) {
    return i18n.t('common.dueTime.now');
  }
  const dueTime = new Date(dueAt);
  const dayCount = differenceInCalendarDays(dueTime, new Date(now));
  if (dayCount >= 2) {
    return i18n.t('common.dueTime.later', {
      count: dayCount,
      date: formatDate(dueTime, 'monthDay'),
    });
  }
  const key =
    dayCount === 0 ? 'common.dueTime.today' : 'common.dueTime.tomorrow';
  return i18n.t(key, { time: formatDate(dueTime, 'time') });
}
