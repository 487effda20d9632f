import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';
import { Scroll } from './Scroll';

export const CRASH_WORDS = {
  title: 'Something went wrong',
  message: 'This could not be shown. Your journal is as you left it.',
};

/** Keeps a fault in one screen from taking the app down with it. */
export function CrashBoundary({
  onBack,
  children,
}: PropsWithChildren<{ onBack?(): void }>) {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen narrow>
          <Scroll>
            <EmptyState icon="alert-circle-outline" {...CRASH_WORDS}>
              {onBack && <Button label="Go back" onPress={onBack} />}
              <Button
                look="tonal"
                label="Try again"
                onPress={resetErrorBoundary}
              />
            </EmptyState>
          </Scroll>
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
