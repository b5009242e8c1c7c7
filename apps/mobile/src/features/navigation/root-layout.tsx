import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectIsSessionRestored, selectToken } from '../../state/session-slice';
import { FONTS } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';

export function RootLayout(): ReactNode {
  const colors = useColors();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSignedIn = useSelector(selectToken) !== null;
  const isReady = useSelector(selectIsSessionRestored) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}
    >
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Protected guard={isSignedIn} redirectTo="(signed-out)">
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn} redirectTo="(signed-in)">
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
