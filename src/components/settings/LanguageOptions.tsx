import type { ReactElement } from 'react';
import { LANGUAGES } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { LANGUAGE_NAMES } from '../../i18n';
import { selectSettings } from '../../store/selectors/settings';
import { RadioRow, RowGroup } from '../ui';

export function LanguageOptions(): ReactElement {
  const currentLanguage = useAppState(state => selectSettings(state).language);
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup>
      {LANGUAGES.map(language => (
        <RadioRow
          key={language}
          title={LANGUAGE_NAMES[language]}
          isSelected={language === currentLanguage}
          onPress={() => updateSettings({ language })}
        />
      ))}
    </RowGroup>
  );
}
