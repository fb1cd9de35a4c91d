import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Header, Screen } from './ui';

function ScreenError({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={navigation.canGoBack() && <Header />}>
      <EmptyState
        icon="alert"
        tone="danger"
        title={t('common.screenError.title')}
        message={t('common.screenError.message')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

export function ScreenErrorBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenError}>{children}</ErrorBoundary>
  );
}
