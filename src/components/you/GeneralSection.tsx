import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../hooks/useAppState';
import { LANGUAGE_NAMES } from '../../i18n';
import { selectSettings } from '../../store/selectors/settings';
import { LanguageOptions } from '../settings/LanguageOptions';
import { ThemeOptions } from '../settings/ThemeOptions';
import { RowGroup, Section } from '../ui';
import { SheetRow } from './SheetRow';

export function GeneralSection(): ReactElement {
  const { t } = useTranslation();
  const { language, theme } = useAppState(selectSettings);
  return (
    <Section title={t('you.sections.general')}>
      <RowGroup>
        <SheetRow
          icon="language-outline"
          title={t('you.language')}
          value={LANGUAGE_NAMES[language]}
        >
          <LanguageOptions />
        </SheetRow>
        <SheetRow
          icon="contrast-outline"
          title={t('you.appearance')}
          value={t(`you.themes.${theme}`)}
        >
          <ThemeOptions />
        </SheetRow>
      </RowGroup>
    </Section>
  );
}
