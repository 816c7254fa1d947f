import { DefaultTheme, Stack, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useDevicePosition } from '@/components/location/useDevicePosition';
import { useOptionalMe } from '@/hooks/useMe';
import { useTheme } from '@/theme/ThemeProvider';
import { BrowserEffects } from './BrowserEffects';
import { RouteGate } from './RouteGate';
import { SignedInEffects } from './SignedInEffects';
import { useGatekeeper } from './useGatekeeper';

/** Apart from the stack, so that following the route does not render every screen's frame again. */
function Gatekeeper() {
  useGatekeeper();
  return null;
}

function VisitorEffects() {
  useDevicePosition();
  return null;
}

export function RootStack() {
  const { scheme, colors } = useTheme();
  const user = useOptionalMe();
  const dark = scheme === 'dark';

  // The window and the navigator both show through while screens slide.
  useEffect(() => void setBackgroundColorAsync(colors.ground), [colors.ground]);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.ground },
    }),
    [colors.ground, dark],
  );

  return (
    <NavigationTheme value={navigationTheme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <RouteGate route={route.name}>{children}</RouteGate>}
      />
      {user ? <SignedInEffects key={user.id} /> : <VisitorEffects />}
      <Gatekeeper />
      <BrowserEffects />
    </NavigationTheme>
  );
}
