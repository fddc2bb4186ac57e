// Installed apps hold data in this format. A format change adds a fixture and keeps this one.
import storedValues from '@/__tests__/fixtures/format-v1/values.json';
import { installFormatV1Fixture } from '../../support/formatV1';
import {
  createTestPlatform,
  getReferencedUris,
  getUserRecords,
  restartServices,
  startServices,
  type TestServices,
} from '../../support/storage';

let services: TestServices;

beforeEach(async () => {
  const platform = createTestPlatform();
  await installFormatV1Fixture(platform);
  services = await startServices(platform);
});

it('loads every field of every record', () => {
  const loadedRecords = [
    ...Object.values(getUserRecords(services)).flat(),
    services.entitlement.getEntitlement(),
    services.settings.getSettings(),
  ];

  expect(new Set(loadedRecords)).toEqual(
    new Set(Object.values(storedValues).map((value) => value.record)),
  );
});

it('finds every file', () => {
  expect(getReferencedUris(services)).toEqual(services.fileStore.listAllUris());
});

it('resolves the built-in and imported models of a Space', () => {
  const [{ items }] = services.spaces.getSpaces();

  expect(items.map((item) => services.models.getModel(item.modelId)?.name)).toEqual([
    'Armchair',
    'Wind-up bird',
  ]);
});

it('opens a Space that has no surfaces field', async () => {
  const [space] = services.spaces.getSpaces();
  const value = { schemaVersion: 1, record: { ...space, surfaces: undefined } };
  await services.keyValueStore.setItem(`space:${space.id}:99`, JSON.stringify(value));

  expect((await restartServices(services)).spaces.getSpaces()).toEqual([
    { ...space, surfaces: [] },
  ]);
});
