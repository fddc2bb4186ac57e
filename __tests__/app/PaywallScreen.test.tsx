import { screen, within } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';

import { advanceTime, renderApp } from '../support/renderApp';
import { pressButton, queryButton } from '../support/userActions';

const STORE_DELAY_MS = 30_000;

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function openPaywall(entryLabel = 'Get Pro') {
  await renderApp(services);
  await pressButton(entryLabel);
  return within(screen.getByLabelText('Roomtack Pro'));
}

function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Roomtack Pro' });
}

describe('content', () => {
  it('says why it opened', async () => {
    const paywall = await openPaywall('Scan an object');

    expect(paywall.getByText(/turn your own things into 3D models/)).toBeOnTheScreen();
  });

  it('lists the requested benefit first', async () => {
    const paywall = await openPaywall('Scan an object');

    const benefits = paywall.getAllByText(/^(Unlimited|Object capture|Animation playback)/);
    expect(benefits.map((benefit) => benefit.props.children)).toEqual([
      'Object capture',
      'Unlimited Spaces',
      'Unlimited imports',
      'Animation playback',
    ]);
  });

  it('omits object capture on a device that does not support it', async () => {
    services.objectCapture.isSupported = false;

    const paywall = await openPaywall();

    expect(paywall.queryByText('Object capture')).toBeNull();
  });
});

describe('price', () => {
  it("shows a loading state, then the store's price", async () => {
    services.billing.responseDelayMs = STORE_DELAY_MS;
    services.billing.displayPrice = '17,99 €';

    await openPaywall();
    expect(screen.getByRole('button', { name: 'Getting the price' })).toBeDisabled();
    await advanceTime(STORE_DELAY_MS);

    expect(screen.getByRole('button', { name: 'Buy for 17,99 €' })).toBeEnabled();
  });

  it('reports an unavailable store, and loads the price on a retry', async () => {
    services.billing.isAvailable = false;
    await openPaywall();
    expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();

    services.billing.isAvailable = true;
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
    expect(screen.queryByText('Store unavailable, try later')).toBeNull();
  });
});

describe('purchase', () => {
  it('closes and unlocks on success', async () => {
    await openPaywall();

    await pressButton(/^Buy/);

    expect(queryPaywall()).toBeNull();
    expect(screen.getByText('Roomtack Pro is unlocked')).toBeOnTheScreen();
    expect(queryButton('Get Pro')).toBeNull();
  });

  it('returns silently when cancelled', async () => {
    services.billing.purchaseStatus = 'cancelled';
    await openPaywall();

    await pressButton(/^Buy/);

    expect(screen.getByText('Pay once and keep it. No subscription.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
  });

  it.each([
    ['failed', 'Your payment method was declined.'],
    ['unavailable', 'Store unavailable, try later'],
    ['pending', 'Waiting for approval'],
  ] as const)('stays open and explains the result %s', async (status, expectedText) => {
    services.billing.purchaseStatus = status;
    const paywall = await openPaywall();

    await pressButton(/^Buy/);

    expect(paywall.getByText(expectedText)).toBeOnTheScreen();
  });

  it('closes when a pending purchase is approved', async () => {
    services.billing.purchaseStatus = 'pending';
    await openPaywall();
    await pressButton(/^Buy/);

    services.billing.emitOwnershipChange('verified');
    await advanceTime(0);

    expect(queryPaywall()).toBeNull();
  });

  it('disables Buy and Restore until the store responds', async () => {
    await openPaywall();
    services.billing.responseDelayMs = STORE_DELAY_MS;

    await pressButton(/^Buy/);

    expect(screen.getByRole('button', { name: /^Buy/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });

  it('unlocks when the store responds after the Paywall was closed', async () => {
    await openPaywall();
    services.billing.responseDelayMs = STORE_DELAY_MS;
    await pressButton(/^Buy/);
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Get Pro' })).toBeOnTheScreen();

    await advanceTime(STORE_DELAY_MS);

    expect(queryButton('Get Pro')).toBeNull();
  });
});

describe('restore', () => {
  it('closes and unlocks when the account owns Pro', async () => {
    await openPaywall();
    services.billing.ownership = 'verified';

    await pressButton('Restore purchases');

    expect(queryPaywall()).toBeNull();
    expect(screen.getByText('Roomtack Pro is unlocked')).toBeOnTheScreen();
  });

  it.each([
    ['nothingToRestore', 'Nothing to restore'],
    ['failed', 'Your payment method was declined.'],
    ['unavailable', 'Store unavailable, try later'],
  ] as const)('explains the result %s and stays open', async (status, expectedText) => {
    services.billing.restoreStatus = status;
    await openPaywall();

    await pressButton('Restore purchases');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressButton('OK');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('returns silently when the sign-in is cancelled', async () => {
    services.billing.restoreStatus = 'cancelled';
    await openPaywall();

    await pressButton('Restore purchases');

    expect(queryButton('OK')).toBeNull();
    expect(queryPaywall()).toBeOnTheScreen();
  });
});
