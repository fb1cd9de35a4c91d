import type { ComponentType } from 'react';
import type { Language } from '../domain/records';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  language: Language;
  isDark: boolean;
  onChange(value: Date): void;
  /** Called when a picker that is a dialog has closed, after any `onChange`. */
  onClose(): void;
}

/** Shows while mounted: as a dialog on Android, and inline elsewhere. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
