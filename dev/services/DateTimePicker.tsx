import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = {
  margin: '0 16px 12px',
  padding: 12,
  font: '16px Inter',
  borderRadius: 12,
  border: '1px solid #8795A8',
};

export function DateTimePicker({
  mode,
  value,
  isDark,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={format(value, PATTERNS[mode])}
      style={{ ...INPUT_STYLE, colorScheme: isDark ? 'dark' : 'light' }}
      onChange={({ target }) =>
        target.value && onChange(parse(target.value, PATTERNS[mode], value))
      }
    />
  );
}
