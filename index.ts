import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { createNativeServices } from '@/native/createNativeServices';

// App hides the splash screen once the stored data has loaded.
void preventAutoHideAsync();

const services = createNativeServices();

function PhoneApp(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

registerRootComponent(PhoneApp);
