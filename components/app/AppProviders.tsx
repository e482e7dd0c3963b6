import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { darkPaperTheme, lightPaperTheme } from '@/lib/tokens';
import { queryClient } from '@/services/query-client';
import { usePreferencesStore } from '@/stores/preferences';

import { ConfirmationHost } from './ConfirmationHost';
import { SnackbarHost } from './SnackbarHost';

export function AppProviders({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.theme);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={isDark ? darkPaperTheme : lightPaperTheme}>
            <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
              <StatusBar style={isDark ? 'light' : 'dark'} />
              {children}
              <SnackbarHost />
              <ConfirmationHost />
            </ThemeProvider>
          </PaperProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
