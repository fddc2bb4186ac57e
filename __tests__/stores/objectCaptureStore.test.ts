import { SCAN_STORAGE_BYTES } from '@/config/objectCapture';
import { CAPTURE_STEP_MS } from '@/dev/FakeObjectCapture';
import { removeCaptureMarker } from '@/services/object-capture/captureMarker';
import { createObjectCaptureStore } from '@/stores/objectCaptureStore';

import { seedPro } from '../support/records';
import {
  getReferencedUris,
  getUserRecords,
  setDiskFull,
  startServices,
  type TestServices,
} from '../support/storage';

const LOW_STORAGE_PHASE = { name: 'failed', error: { code: 'insufficientStorage' } };

let services: TestServices;
let store: ReturnType<typeof createObjectCaptureStore>;

beforeEach(async () => {
  services = await startServices();
  await seedPro(services);
  store = createObjectCaptureStore(services);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function startCapture() {
  void store.getState().startCapture();
  await jest.runAllTimersAsync();
}

async function scanFirstPass() {
  await startCapture();
  await services.objectCapture.startDetecting();
  await services.objectCapture.startCapturing();
  await jest.runAllTimersAsync();
}

async function startProcessing() {
  await scanFirstPass();
  await services.objectCapture.finishScan();
  await jest.advanceTimersByTimeAsync(3 * CAPTURE_STEP_MS);
}

async function buildModel() {
  await startProcessing();
  await jest.runAllTimersAsync();
}

async function expectNoCaptureData() {
  expect(services.objectCapture.status).toBeNull();
  expect(services.fileStore.listAllUris()).toEqual([]);
  expect(getUserRecords(services).models).toEqual([]);
  expect(await removeCaptureMarker(services.keyValueStore)).toBe(false);
}

describe('saveModel', () => {
  it("stores the model and deletes the scan's other files", async () => {
    await buildModel();

    await store.getState().saveModel('Vase');

    expect(getUserRecords(services).models).toMatchObject([{ name: 'Vase', source: 'captured' }]);
    expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
  });

  it('stores one model when it is called twice', async () => {
    await buildModel();

    await Promise.all([store.getState().saveModel('Vase'), store.getState().saveModel('Vase')]);

    expect(getUserRecords(services).models).toHaveLength(1);
    expect(store.getState().phase.name).toBe('saved');
  });

  it('keeps the model for a retry while the disk is full', async () => {
    await buildModel();

    setDiskFull(services, true);
    await expect(store.getState().saveModel('Vase')).rejects.toMatchObject({
      code: 'insufficientStorage',
    });
    setDiskFull(services, false);
    await store.getState().saveModel('Vase');

    expect(getUserRecords(services).models).toMatchObject([{ name: 'Vase' }]);
  });

  it('leaves nothing when writing the record fails', async () => {
    await buildModel();
    services.keyValueStore.isDiskFull = true;

    await store.getState().saveModel('Vase');

    expect(store.getState().phase).toMatchObject(LOW_STORAGE_PHASE);
    await expectNoCaptureData();
  });
});

describe('discardCapture', () => {
  it.each([
    ['before the scan has started', async () => void store.getState().startCapture()],
    ['while scanning', scanFirstPass],
    ['while processing', startProcessing],
    ['while naming', buildModel],
  ])('leaves nothing and reports no failure %s', async (_description, advanceCapture) => {
    await advanceCapture();

    store.getState().discardCapture();
    await jest.runAllTimersAsync();

    expect(store.getState().phase.name).not.toBe('failed');
    await expectNoCaptureData();
  });
});

describe('startCapture', () => {
  it('refuses to start with less than SCAN_STORAGE_BYTES available', async () => {
    services.fileStore.availableBytes = SCAN_STORAGE_BYTES - 1;

    await startCapture();

    expect(store.getState().phase).toMatchObject(LOW_STORAGE_PHASE);
    await expectNoCaptureData();
  });

  it.each([
    ['scanFailure', scanFirstPass, { name: 'failed' }],
    ['scanLowStorage', scanFirstPass, LOW_STORAGE_PHASE],
    ['reconstructionFailure', buildModel, { name: 'failed' }],
    ['reconstructionLowStorage', buildModel, LOW_STORAGE_PHASE],
  ] as const)('leaves nothing after %s', async (outcome, advanceCapture, expectedPhase) => {
    services.objectCapture.outcome = outcome;

    await advanceCapture();

    expect(store.getState().phase).toMatchObject(expectedPhase);
    await expectNoCaptureData();
  });

  it('leaves nothing when the reconstructed model is unreadable', async () => {
    services.modelInspector.outcome = 'unreadable';

    await buildModel();

    expect(store.getState().phase).toMatchObject({ error: { code: 'unreadableModel' } });
    await expectNoCaptureData();
  });

  it('is ignored during a scan', async () => {
    await scanFirstPass();
    const expectedPhase = store.getState().phase;

    await startCapture();

    expect(store.getState().phase).toBe(expectedPhase);
  });
});
