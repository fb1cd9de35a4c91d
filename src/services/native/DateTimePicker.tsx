import InlinePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Language } from '../../domain/records';
import type { DateTimePickerProps } from '../dateTimePicker';

const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  'zh-Hans': 'zh-Hans-CN',
  'zh-Hant': 'zh-Hant-TW',
};

function IosPicker({
  mode,
  value,
  language,
  isDark,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <InlinePicker
      mode={mode}
      value={value}
      display="spinner"
      locale={LOCALES[language]}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

/**
 * Uses the imperative API. The library's component opens the dialog again, and
 * discards the selection, whenever a callback changes identity.
 */
function AndroidPicker({
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const handleClose = useEffectEvent(onClose);
  const handleConfirm = useEffectEvent((date: Date) => {
    onChange(date);
    onClose();
  });
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
