import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type FC, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider } from 'react-redux';
import { DatabaseDamagePrompt } from '@/components/backup/DatabaseDamagePrompt';
import { FeedbackProvider } from '@/components/feedback/FeedbackProvider';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ViewAdaptersContext } from '@/contexts/ViewAdaptersContext';
import { isCorruptionError } from '@/services/database/databaseDamage';
import type { StartupProgress } from '@/services/recovery/openServices';
import { quarantineDatabase } from '@/services/recovery/rebuildDatabase';
import { serviceApi } from '@/store/serviceApi';
import type { Adapters } from '@/types/adapters.types';
import { RootNavigator } from './navigation/RootNavigator';
import { DamagedDatabaseScreen } from './screens/DamagedDatabaseScreen';
import { FailureScreen } from './screens/FailureScreen';
import { StartupProgressScreen } from './screens/StartupProgressScreen';
import { startApp, type AppRuntime } from './startApp';

interface AppContentProps {
  adapters: Adapters;
}

/** Starts the services behind the splash screen, then shows the navigator or the cause of the failure. */
export const AppContent: FC<AppContentProps> = ({ adapters }) => {
  const [startup, setStartup] = useState<AppRuntime | StartupProgress | { error: unknown } | null>(null);
  const runtime = startup && 'services' in startup ? startup : null;

  const runStartup = useCallback(
    (preparation?: Promise<void>) => {
      Promise.resolve(preparation)
        .then(() => startApp(adapters, setStartup))
        .then(setStartup, (error: unknown) => setStartup({ error }));
    },
    [adapters],
  );

  useEffect(() => runStartup(), [runStartup]);
  useEffect(() => {
    if (startup) hideSplashScreen();
  }, [startup]);

  // Cancels the timers of the query cache, which would outlive the store.
  useEffect(() => () => void runtime?.store.dispatch(serviceApi.util.resetApiState()), [runtime]);

  const handleRetry = (): void => {
    setStartup(null);
    runStartup();
  };

  const handleRebuild = useCallback((): void => {
    setStartup({ task: 'rebuild', fraction: 0 });
    // A render in progress still uses the connection.
    runStartup(
      runtime?.services.photoFileLock.runExclusively(() => quarantineDatabase(adapters)) ??
        quarantineDatabase(adapters),
    );
  }, [adapters, runtime, runStartup]);

  const renderFailure = (phase: 'startup' | 'render', error: unknown, onRetry: () => void): ReactNode =>
    isCorruptionError(error) ? (
      <DamagedDatabaseScreen onRebuild={handleRebuild} onRetry={onRetry} />
    ) : (
      <FailureScreen phase={phase} error={error} onRetry={onRetry} />
    );

  if (!startup) return null;
  if ('task' in startup) return <StartupProgressScreen {...startup} />;
  if ('error' in startup) return renderFailure('startup', startup.error, handleRetry);
  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => renderFailure('render', error, resetErrorBoundary)}
    >
      <ViewAdaptersContext value={adapters}>
        <ServicesContext value={startup.services}>
          <StoreProvider store={startup.store}>
            <FeedbackProvider>
              <DatabaseDamagePrompt isRebuilt={startup.isRebuilt} onRebuild={handleRebuild} />
              <RootNavigator startsAtBackup={startup.isRebuilt} />
            </FeedbackProvider>
          </StoreProvider>
        </ServicesContext>
      </ViewAdaptersContext>
    </ErrorBoundary>
  );
};
