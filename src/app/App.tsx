import { StatusBar } from 'expo-status-bar';
import type { FC } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '@/i18n/i18n';
import type { Adapters } from '@/types/adapters.types';
import { AppContent } from './AppContent';

interface AppProps {
  adapters: Adapters;
}

export const App: FC<AppProps> = ({ adapters }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="light" />
          <AppContent adapters={adapters} />
        </I18nextProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
