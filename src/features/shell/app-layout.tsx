import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/**
 * The stack above the tabs. A route named `…/edit` is an editor and slides up like a modal. It is
 * not a native modal, so that toasts and the lock screen still cover it.
 */
export function AppLayout(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(route.name.endsWith('/edit') && {
          animation: 'slide_from_bottom',
          gestureEnabled: false,
        }),
      })}
    />
  );
}
