import { unzipSync } from 'fflate';

import { createUsdzArchive } from '@/scripts/catalog/usd/archive';

const ENTRIES = [
  { filePath: 'model.usda', data: Buffer.from('root layer') },
  { filePath: 'textures/a.jpg', data: Buffer.from('first texture'.padEnd(64, '.')) },
  { filePath: 'textures/longer-name.jpg', data: Buffer.from('second texture') },
];

describe('createUsdzArchive', () => {
  it('aligns the data of each entry to 64 bytes', () => {
    const archive = Buffer.from(createUsdzArchive(ENTRIES));

    expect(ENTRIES.map(({ data }) => archive.indexOf(data) % 64)).toEqual([0, 0, 0]);
  });

  it('preserves the entry order', () => {
    const files = unzipSync(createUsdzArchive(ENTRIES));

    expect(Object.keys(files)).toEqual(ENTRIES.map(({ filePath }) => filePath));
  });
});
