import { act, fireEvent, screen } from '@testing-library/react-native';

import { MIN_SCAN_IMAGE_COUNT } from '@/config/objectCapture';
import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import {
  CAPTURE_STEP_MS,
  IMAGES_PER_PASS,
  RECONSTRUCTION_STEP_COUNT,
} from '@/dev/FakeObjectCapture';

import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { pressButton, queryButton } from '../support/userActions';

const PASS_DURATION_MS = IMAGES_PER_PASS * CAPTURE_STEP_MS;
const PROCESSING_DURATION_MS = (RECONSTRUCTION_STEP_COUNT + 1) * CAPTURE_STEP_MS;

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.billing.ownership = 'verified';
});

async function openObjectCapture() {
  await renderApp(services);
  await pressButton('Scan an object');
}

async function openScanCamera() {
  await openObjectCapture();
  await pressButton('Start scanning');
  await advanceTime(CAPTURE_STEP_MS);
}

async function scanForDuration(durationMs: number) {
  await openScanCamera();
  await pressButton('Continue');
  await pressButton('Start capture');
  await advanceTime(durationMs);
}

async function buildModel() {
  await scanForDuration(PASS_DURATION_MS);
  await pressButton('Finish');
  await advanceTime(PROCESSING_DURATION_MS);
}

describe('entry', () => {
  it('is hidden on an unsupported device', async () => {
    services.objectCapture.isSupported = false;

    await renderApp(services);

    expect(queryButton('Scan an object')).toBeNull();
  });

  it('opens after a free user buys Pro', async () => {
    services.billing.ownership = 'none';
    await openObjectCapture();

    await pressButton(/^Buy/);

    expect(queryButton('Start scanning')).toBeOnTheScreen();
  });

  it('stays closed when a free user closes the Paywall', async () => {
    services.billing.ownership = 'none';
    await openObjectCapture();

    await pressButton('Close');

    expect(queryButton('Start scanning')).toBeNull();
  });

  it('is blocked while camera access is denied', async () => {
    services.permissions.statuses.camera = 'denied';

    await openObjectCapture();

    expect(queryButton('Open Settings')).toBeOnTheScreen();
    expect(queryButton('Start scanning')).toBeNull();
  });
});

describe('scanning', () => {
  it('says where to aim when no object is detected', async () => {
    services.objectCapture.isObjectInView = false;
    await openScanCamera();

    await pressButton('Continue');

    expect(screen.getByText('Aim at an object on a floor or table')).toBeOnTheScreen();
  });

  it('returns to aiming on Reset box', async () => {
    await openScanCamera();
    await pressButton('Continue');

    await pressButton('Reset box');

    expect(screen.getByText('Aim at your object')).toBeOnTheScreen();
  });

  it('keeps brief feedback visible, then hides it', async () => {
    await scanForDuration(0);

    act(() => services.objectCapture.updateStatus({ feedback: ['movingTooFast'] }));
    act(() => services.objectCapture.updateStatus({ feedback: [] }));
    expect(screen.getByText('Move more slowly')).toBeOnTheScreen();
    await advanceTime(PASS_DURATION_MS / 2);

    expect(screen.queryByText('Move more slowly')).toBeNull();
  });

  it('hides the guidance but not Close while tracking is limited', async () => {
    await scanForDuration(0);

    act(() => services.objectCapture.updateStatus({ isTrackingNormal: false }));

    expect(screen.queryByText('Walk slowly around it')).toBeNull();
    expect(queryButton('Close')).toBeOnTheScreen();
  });

  it('offers Finish from MIN_SCAN_IMAGE_COUNT images', async () => {
    await scanForDuration(0);

    act(() => services.objectCapture.updateStatus({ imageCount: MIN_SCAN_IMAGE_COUNT - 1 }));
    expect(queryButton('Finish')).toBeNull();
    act(() => services.objectCapture.updateStatus({ imageCount: MIN_SCAN_IMAGE_COUNT }));

    expect(queryButton('Finish')).toBeOnTheScreen();
  });

  it.each([
    ['Keep scanning', 'capturing'],
    ['Finish anyway', 'completed'],
  ])('asks before finishing an incomplete first pass: %s', async (answer, expectedState) => {
    await scanForDuration(PASS_DURATION_MS / 2);

    await pressButton('Finish');
    await pressButton(answer);
    await advanceTime(CAPTURE_STEP_MS);

    expect(services.objectCapture.status?.state).toBe(expectedState);
  });

  it('offers no further pass after SCAN_PASS_COUNT', async () => {
    await scanForDuration(PASS_DURATION_MS);

    for (const expectedGuidance of ['Now from lower down', 'Now from above']) {
      await pressButton('Next circle');
      expect(screen.getByText(expectedGuidance)).toBeOnTheScreen();
      await advanceTime(PASS_DURATION_MS);
    }

    expect(screen.getByText(`${3 * IMAGES_PER_PASS} photos`)).toBeOnTheScreen();
    expect(queryButton('Next circle')).toBeNull();
  });

  it('offers no further pass at maxImageCount', async () => {
    services.objectCapture.maxImageCount = IMAGES_PER_PASS;

    await scanForDuration(PASS_DURATION_MS);

    expect(screen.getByText('Photo limit reached')).toBeOnTheScreen();
    expect(queryButton('Next circle')).toBeNull();
  });
});

describe('leaving', () => {
  it('asks nothing before the first image', async () => {
    await openScanCamera();

    await pressButton('Close');

    expect(queryButton('New AR session')).toBeOnTheScreen();
    expect(services.objectCapture.status).toBeNull();
  });

  it('keeps the scan when the user declines to discard it', async () => {
    await scanForDuration(PASS_DURATION_MS);

    await pressButton('Close');
    await pressButton('Keep going');

    expect(screen.getByText('First circle done')).toBeOnTheScreen();
  });

  it('discards the files with a message when processing is cancelled', async () => {
    await scanForDuration(PASS_DURATION_MS);
    await pressButton('Finish');
    await advanceTime(PROCESSING_DURATION_MS / 2);

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('Scan discarded')).toBeOnTheScreen();
    expect(services.fileStore.listAllUris()).toEqual([]);
  });

  it('discards the files with a message after a kill', async () => {
    await buildModel();

    await restartApp(services);

    expect(screen.getByText("Your scan wasn't saved")).toBeOnTheScreen();
    expect(services.fileStore.listAllUris()).toEqual([]);
  });
});

describe('failure', () => {
  it.each([
    ['reconstructionFailure', "That scan didn't work"],
    ['reconstructionLowStorage', 'Not enough storage'],
  ] as const)('explains %s', async (outcome, expectedTitle) => {
    services.objectCapture.outcome = outcome;

    await buildModel();

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('starts a new scan on Try again', async () => {
    services.objectCapture.outcome = 'scanFailure';
    await scanForDuration(PASS_DURATION_MS);

    await pressButton('Try again');

    expect(await screen.findByText('Aim at your object')).toBeOnTheScreen();
  });
});

describe('naming', () => {
  it('adds the named model and opens the Captured tab', async () => {
    await buildModel();

    fireEvent.changeText(screen.getByLabelText('Name'), 'Blue vase');
    await pressButton('Add to Captured');

    expect(screen.getByRole('radio', { name: 'Captured' })).toBeChecked();
    expect(screen.getByRole('button', { name: /^Blue vase,/ })).toBeOnTheScreen();
  });

  it('refuses an empty name', async () => {
    await buildModel();

    fireEvent.changeText(screen.getByLabelText('Name'), '  ');
    await pressButton('Add to Captured');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });
});
