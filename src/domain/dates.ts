import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local calendar date of `time` as `yyyy-MM-dd`. */
export function formatLocalDate(time: Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}
