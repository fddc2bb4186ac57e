import { screen } from '@testing-library/react-native';

import { MAPPED_DELAY_MS, PLANE_DELAY_MS } from '@/dev/ar/SimulatedTracking';
import { leaveArSession, startArSession } from '../../support/arActions';
import { advanceTime, renderApp } from '../../support/renderApp';
import { performAction, pressButton, pressControl, queryButton } from '../../support/userActions';

describe('camera gate', () => {
  it('explains the need before it shows the system prompt', async () => {
    const { permissions } = await renderApp();
    permissions.statuses.camera = 'undetermined';
    await pressButton('New AR session');
    expect(permissions.requestedKinds).toEqual([]);

    await pressButton('Continue');

    expect(screen.getByTestId('ar-view')).toBeOnTheScreen();
  });

  it('opens on return from Settings once access is granted', async () => {
    const { permissions, device } = await renderApp();
    permissions.statuses.camera = 'denied';
    await pressButton('New AR session');

    permissions.statuses.camera = 'granted';
    await performAction(() => device.setInForeground(true));

    expect(screen.getByTestId('ar-view')).toBeOnTheScreen();
  });
});

it('offers the Library on a device without AR', async () => {
  const { arEngine } = await renderApp();
  arEngine.setScenario({ isSupported: false });

  await pressControl('tab', 'AR');

  expect(screen.getByRole('heading', { name: "This device can't run AR" })).toBeOnTheScreen();
  await pressButton('Browse the Library');
  expect(screen.getByRole('button', { name: /^Armchair,/ })).toBeOnTheScreen();
});

it('coaches and hides the controls until a surface is found', async () => {
  await renderApp();
  await pressButton('New AR session');
  expect(screen.getByText('Move slowly to find a surface')).toBeOnTheScreen();
  expect(queryButton('Open Library')).toBeNull();

  await advanceTime(PLANE_DELAY_MS);

  expect(screen.queryByText('Move slowly to find a surface')).toBeNull();
  expect(screen.getByRole('button', { name: 'Open Library' })).toBeOnTheScreen();
});

it('shows when the room is scanned enough to save', async () => {
  await renderApp();
  await pressButton('New AR session');
  await advanceTime(PLANE_DELAY_MS);
  expect(screen.getByText('Keep scanning')).toBeOnTheScreen();

  await advanceTime(MAPPED_DELAY_MS);

  expect(screen.getByText('Ready to save')).toBeOnTheScreen();
});

it.each([
  ['dark', 'Turn on more light'],
  ['fast', 'Move more slowly'],
  ['featureless', 'Point at more detail'],
] as const)('advises on the tracking problem "%s"', async (trackingProblem, expectedAdvice) => {
  const { arEngine } = await renderApp();
  await startArSession();

  await performAction(() => arEngine.setScenario({ trackingProblem }));

  expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
});

it('starts with the model that was chosen in the Library', async () => {
  const { arEngine } = await renderApp();
  await pressControl('tab', 'Library');
  await pressButton(/^Armchair,/);
  await pressButton('Place in AR');
  await advanceTime(PLANE_DELAY_MS);

  await pressButton('Place');

  expect(arEngine.getItems()).toHaveLength(1);
});

it('stops the engine when the screen closes', async () => {
  const { arEngine } = await renderApp();
  await startArSession();

  await leaveArSession();

  expect(arEngine.sessionState).toBe('stopped');
});
