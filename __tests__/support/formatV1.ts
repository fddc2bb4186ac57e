import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import storedValues from '@/__tests__/fixtures/format-v1/values.json';
import type { FakeServices } from '@/dev/createFakeServices';

const DATA_DIRECTORY = path.join(__dirname, '../fixtures/format-v1/data');

/** Writes the records and files of an installation in storage format 1. */
export async function installFormatV1Fixture(platform: FakeServices): Promise<void> {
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
}
