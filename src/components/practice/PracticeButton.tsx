import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PracticeScope } from '../../domain/scheduling';
import { useAppState } from '../../hooks/useAppState';
import { selectScopeSummary } from '../../store/selectors/scopes';
import { Button } from '../ui';

/** Starts a session for `scope`. It renders nothing while the scope has no cards. */
export function PracticeButton({
  scope,
}: {
  scope: PracticeScope;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cardCount, dueCount } = useAppState(state =>
    selectScopeSummary(state, scope),
  );
  if (cardCount === 0) {
    return null;
  }
  return (
    <Button
      icon="flash"
      variant={dueCount > 0 ? 'primary' : 'tinted'}
      label={
        dueCount > 0
          ? t('common.practiseDue', { count: dueCount })
          : t('common.practiseAnyway')
      }
      onPress={() => navigation.navigate('Session', { scope })}
    />
  );
}
