import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Adapters } from '@/adapters/adapters';
import { AppServicesContext, usePreferences } from '@/hooks/useServices';
import { type AppServices, startAppServices } from '@/store/appServices';
import { FONT_FILES } from '@/theme/fontFiles';
import { DARK_THEME, LIGHT_THEME } from '@/theme/tokens';
import { ThemeContext } from '@/theme/useTheme';
import { FailureScreen } from './FailureScreen';

function PreferredTheme({ children }: { children: ReactNode }): ReactNode {
  const { theme } = usePreferences();
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  return <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

/** Loads the fonts and the stored state behind the splash screen. */
export function AppProviders({
  adapters,
  children,
}: {
  adapters: Adapters;
  children: ReactNode;
}): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [startup, setStartup] = useState<AppServices | 'loading' | 'failed'>('loading');
  const [attemptCount, setAttemptCount] = useState(1);
  const isReady = startup !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const services = startAppServices(adapters);
    services.then(setStartup).catch(() => setStartup('failed'));
    return () => void services.then(({ auth }) => auth.stopServices()).catch(() => {});
  }, [adapters, attemptCount]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (startup === 'failed')
    return <FailureScreen retry={() => setAttemptCount(attemptCount + 1)} />;
  return (
    <GestureHandlerRootView>
      <AppServicesContext value={startup}>
        <PreferredTheme>{children}</PreferredTheme>
      </AppServicesContext>
    </GestureHandlerRootView>
  );
}
