import type { ReactElement } from 'react';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { ScreenStoreProvider } from '../context/ScreenStoreProvider';

/** Wraps every screen of both navigators. */
export function ScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <ScreenStoreProvider>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </ScreenStoreProvider>
  );
}
