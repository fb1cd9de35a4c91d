import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useServices } from '../../context/AppContextProvider';
import { useTheme } from '../../context/ThemeProvider';
import { formatDate, getCurrentLanguage } from '../../i18n/dates';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'leading'> {
  mode: 'date' | 'time';
  value: Date;
  onChange(value: Date): void;
}

/** A row that opens the platform's date or time picker. */
export function DateTimeRow({
  mode,
  value,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const { DateTimePicker } = useServices();
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ListRow
        {...rowProps}
        value={formatDate(value, mode)}
        aria-expanded={isOpen}
        hasChevron
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          language={getCurrentLanguage()}
          isDark={isDark}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
