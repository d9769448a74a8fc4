import { Stack } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useBusiness, useSession, useSyncStatus } from '@/sync';

/** Allows only the routes that fit the session: sign-in, then onboarding, then the app. */
export function SessionNavigator(): ReactNode {
  const { status } = useSession();
  const { hasCompletedFirstSync } = useSyncStatus();
  const business = useBusiness();
  const isLoading = status === 'loading';
  const isSignedIn = status === 'signedIn';
  const isSetUp = hasCompletedFirstSync && Boolean(business);

  useEffect(() => {
    if (!isLoading) void hideSplashScreen();
  }, [isLoading]);

  // Rendering no navigator keeps a deep link until the stored session is known.
  if (isLoading) return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn && isSetUp}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !isSetUp}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
