import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Installed apps hold data in this format. A format change adds a fixture and keeps this one.
import storedValues from '@/__tests__/fixtures/format-v1/values.json';
import {
  createTestPlatform,
  getReferencedUris,
  getUserRecords,
  restartServices,
  startServices,
  type TestServices,
} from '@/__tests__/support/storage';

const DATA_DIRECTORY = path.join(__dirname, '../../fixtures/format-v1/data');

let services: TestServices;

beforeEach(async () => {
  const platform = createTestPlatform();
  for (const [key, value] of Object.entries(storedValues)) {
    await platform.keyValueStore.setItem(key, JSON.stringify(value));
  }
  for (const kindName of readdirSync(DATA_DIRECTORY)) {
    for (const fileName of readdirSync(path.join(DATA_DIRECTORY, kindName))) {
      const bytes = readFileSync(path.join(DATA_DIRECTORY, kindName, fileName));
      await platform.fileStore.writeFile(
        platform.fileStore.getUri(`${kindName}/${fileName}`),
        bytes,
      );
    }
  }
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
