import './theme/global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesContext } from './services/context';
import type { Services } from './services/types';

/** Starts the app on `services`. The root layout hides the splash screen when it is ready. */
export function registerApp(services: Services): void {
  const routes = require.context('./app');

  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
