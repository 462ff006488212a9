import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { OverlayHost } from './components/overlays/OverlayHost';
import { SessionProvider } from './context/SessionProvider';
import { pressWithSpace } from './helpers/keyboard';
import { RootGate } from './navigations/RootGate';
import { AppLockGate } from './screens/AppLock';

export function App() {
  useEffect(pressWithSpace, []);
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <SessionProvider>
          <StatusBar style="light" />
          <AppLockGate>
            <RootGate />
            <OverlayHost />
          </AppLockGate>
        </SessionProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
