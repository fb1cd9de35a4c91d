import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Screen,
  SkeletonList,
  TabHeader,
} from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useAppState } from '../../hooks/useAppState';
import { loadData } from '../../usecases/storage/loadData';

/** Shows in place of the navigator until the store has loaded. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const status = useAppState(state => state.status);
  return (
    <Screen header={<TabHeader title="Namewell" />}>
      {status === 'loading' && <SkeletonList />}
      {status === 'readFailed' && (
        <EmptyState
          icon="alert"
          tone="danger"
          title={t('common.launch.readFailedTitle')}
          message={t('common.launch.readFailedMessage')}
        >
          <Button label={t('common.retry')} onPress={() => loadData(context)} />
        </EmptyState>
      )}
      {status === 'newerFormat' && (
        <EmptyState
          icon="arrow-up"
          title={t('common.launch.newerFormatTitle')}
          message={t('common.launch.newerFormatMessage')}
        />
      )}
    </Screen>
  );
}
