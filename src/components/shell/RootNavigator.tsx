import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '@/hooks/useServices';
import { useTheme } from '@/theme/useTheme';

export function RootNavigator(): ReactNode {
  const { isDark, background } = useTheme();
  const isSignedIn = useStore(useAppServices().auth.store, ({ signedIn }) => signedIn !== null);
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
