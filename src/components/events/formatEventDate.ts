import { parseISO } from 'date-fns/parseISO';
import { formatDate } from '../../i18n/dates';

/** Formats an event's `yyyy-MM-dd` date in the current language. */
export function formatEventDate(date: string): string {
  return formatDate(parseISO(date), 'date');
}
