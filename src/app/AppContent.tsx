import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type FC } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider } from 'react-redux';
import { FeedbackProvider } from '@/components/feedback/FeedbackProvider';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ViewAdaptersContext } from '@/contexts/ViewAdaptersContext';
import type { Adapters } from '@/types/adapters.types';
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen } from './screens/FailureScreen';
import { MigrationScreen } from './screens/MigrationScreen';
import { startApp, type AppRuntime } from './startApp';

interface AppContentProps {
  adapters: Adapters;
}

/** Starts the services behind the splash screen, then shows the navigator or the cause of the failure. */
export const AppContent: FC<AppContentProps> = ({ adapters }) => {
  const [startup, setStartup] = useState<AppRuntime | { migrationFraction: number } | { error: unknown } | null>(null);
  const runStartup = useCallback(() => {
    startApp(adapters, (migrationFraction) => setStartup({ migrationFraction })).then(setStartup, (error: unknown) =>
      setStartup({ error }),
    );
  }, [adapters]);

  useEffect(runStartup, [runStartup]);
  useEffect(() => {
    if (startup) hideSplashScreen();
  }, [startup]);

  const handleRetry = (): void => {
    setStartup(null);
    runStartup();
  };

  if (!startup) return null;
  if ('migrationFraction' in startup) return <MigrationScreen fraction={startup.migrationFraction} />;
  if ('error' in startup) return <FailureScreen phase="startup" error={startup.error} onRetry={handleRetry} />;
  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => (
        <FailureScreen phase="render" error={error} onRetry={resetErrorBoundary} />
      )}
    >
      <ViewAdaptersContext value={adapters}>
        <ServicesContext value={startup.services}>
          <StoreProvider store={startup.store}>
            <FeedbackProvider>
              <RootNavigator />
            </FeedbackProvider>
          </StoreProvider>
        </ServicesContext>
      </ViewAdaptersContext>
    </ErrorBoundary>
  );
};
