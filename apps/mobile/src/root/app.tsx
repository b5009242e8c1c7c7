import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Services } from '../services/services';
import { AppProviders } from './app-providers';

// RootLayout hides the splash screen once the fonts and the stored session are loaded.
void preventAutoHideAsync();

const routeContext = require.context('../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
