import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { getPhoneMetrics } from '@/dev/phoneMetrics';

/** Longer than any timer that the app leaves running after it unmounts. */
const SHUTDOWN_DURATION_MS = 10_000;

/** Advances the fake timers, and runs the promises and renders that result. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app under fake timers and waits for Home. */
export async function renderApp(services = createFakeServices()): Promise<FakeServices> {
  jest.useFakeTimers({ now: Date.now() });
  const { viewSize } = services.arEngine.camera;
  const windowMetrics = { ...viewSize, scale: 3, fontScale: 1 };
  Dimensions.set({ window: windowMetrics, screen: windowMetrics });

  render(
    <SafeAreaProvider initialMetrics={getPhoneMetrics(viewSize)}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  await screen.findByText('Roomtack', { includeHiddenElements: true });
  return services;
}

/** Kills the app, so that nothing is written while it unmounts, and launches it again. */
export async function restartApp(services: FakeServices): Promise<void> {
  const { arEngine, fileStore, keyValueStore } = services;
  const faultInjectors = [fileStore.faults, keyValueStore.faults];

  faultInjectors.forEach((faults) => faults.scheduleFault('kill', 1));
  screen.unmount();
  await arEngine.stopSession();
  await advanceTime(SHUTDOWN_DURATION_MS);

  faultInjectors.forEach((faults) => faults.clearFault());
  keyValueStore.simulateRestart();
  await renderApp(services);
}
