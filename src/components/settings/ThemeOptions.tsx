import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { THEME_PREFERENCES } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { selectSettings } from '../../store/selectors/settings';
import { spacing } from '../../theme/tokens';
import { SelectionMark, Text, Touchable } from '../ui';
import { ThemePreview } from './ThemePreview';

export function ThemeOptions(): ReactElement {
  const { t } = useTranslation();
  const currentTheme = useAppState(state => selectSettings(state).theme);
  const updateSettings = useUpdateSettings();
  return (
    <View role="radiogroup" style={styles.options}>
      {THEME_PREFERENCES.map(theme => {
        const label = t(`you.themes.${theme}`);
        const isSelected = theme === currentTheme;
        return (
          <Touchable
            key={theme}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => updateSettings({ theme })}
            style={styles.option}
          >
            <ThemePreview preference={theme} isSelected={isSelected} />
            <Text preset="secondaryStrong" isCentered style={styles.label}>
              {label}
            </Text>
            <SelectionMark isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.md },
  option: { flex: 1, alignItems: 'center', gap: spacing.sm },
  // Keeps the marks in one row when a label wraps.
  label: { flexGrow: 1 },
});
