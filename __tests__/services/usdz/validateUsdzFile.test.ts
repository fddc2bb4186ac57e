import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { MAX_IMPORT_BYTES } from '@/config/limits';
import { USER_DETAIL_BY_USDZ_DEFECT, type UsdzDefect } from '@/services/usdz/usdzErrors';
import { validateUsdzFile } from '@/services/usdz/validateUsdzFile';
import type { ByteReader } from '@/types/fileStore';
import { hasErrorCode } from '@/utils/appError';
import {
  createBoxLayer,
  createBoxUsdzBytes,
  createCrateLayer,
  createZipBytes,
} from '../../support/usdzFixtures';

const PROPERTY_PARAMETERS = { seed: 20270109, numRuns: 2000 };
const END_RECORD_BYTES = 22;
const MAX_READ_COUNT = 5;

const TEXTURED_USDZ = createZipBytes({
  'scene.usdc': createCrateLayer(96, 88),
  'textures/wood.png': new Uint8Array(40),
});

function createSparseReader(sizeBytes: number, getByte: (offset: number) => number) {
  return {
    sizeBytes,
    close: jest.fn(),
    readBytes: jest.fn(async (byteOffset: number, byteLength: number) =>
      new Uint8Array(Math.min(byteLength, sizeBytes - byteOffset)).map((_, index) =>
        getByte(byteOffset + index),
      ),
    ),
  };
}

function createReader(bytes: Uint8Array) {
  return createSparseReader(bytes.length, (offset) => bytes[offset]);
}

function validateReader(reader: ByteReader) {
  return validateUsdzFile({ openReader: async () => reader }, 'file:///model.usdz');
}

function countReadBytes(reader: ReturnType<typeof createReader>): number {
  return reader.readBytes.mock.calls.reduce((sum, [, byteLength]) => sum + byteLength, 0);
}

/** A one-layer package whose layer is extended with zeros until the file has `sizeBytes`. */
function createLargeUsdzReader(sizeBytes: number) {
  const layerBytes = 96;
  const bytes = createZipBytes({ 'scene.usdc': createCrateLayer(layerBytes, 88) });
  const view = new DataView(bytes.buffer);
  const paddingBytes = sizeBytes - bytes.length;
  const directoryOffsetField = bytes.length - END_RECORD_BYTES + 16;
  const directoryOffset = view.getUint32(directoryOffsetField, true);

  view.setUint32(directoryOffsetField, directoryOffset + paddingBytes, true);
  for (const sizeField of [18, 22, directoryOffset + 20, directoryOffset + 24]) {
    view.setUint32(sizeField, layerBytes + paddingBytes, true);
  }
  return createSparseReader(sizeBytes, (offset) => {
    if (offset < directoryOffset) return bytes[offset];
    return offset < directoryOffset + paddingBytes ? 0 : bytes[offset - paddingBytes];
  });
}

describe('validateUsdzFile', () => {
  it.each([
    ['a text root layer', createBoxUsdzBytes()],
    ['a binary root layer with a texture', TEXTURED_USDZ],
    ['a text layer named .usd', createZipBytes({ 'box.usd': createBoxLayer() })],
    [
      'a layer with a non-ASCII, upper-case name',
      createZipBytes({ '椅子.USDA': createBoxLayer() }),
    ],
    ['bytes after the end record', Uint8Array.from([...TEXTURED_USDZ, ...strToU8('a comment')])],
  ])('accepts %s', async (_description, bytes) => {
    await expect(validateReader(createReader(bytes))).resolves.toEqual({
      fileSizeBytes: bytes.length,
    });
  });

  it.each<[string, UsdzDefect, Uint8Array]>([
    ['zero bytes', 'empty', new Uint8Array()],
    ['a text file', 'notUsdz', strToU8('Shopping list: lamp, rug')],
    ['an archive without a layer', 'notUsdz', createZipBytes({ 'notes.txt': 'Lamp' }, 6)],
    [
      'a layer that is not the first entry',
      'notUsdz',
      createZipBytes({ 'wood.png': 'PNG', 'box.usda': createBoxLayer() }),
    ],
    ['a root layer in another format', 'notUsdz', createZipBytes({ 'box.usdc': 'glTF' })],
    ['a truncated archive', 'incomplete', TEXTURED_USDZ.slice(0, 150)],
    [
      'a truncated binary layer',
      'incomplete',
      createZipBytes({ 'scene.usdc': createCrateLayer(96, 4000) }),
    ],
    [
      'a binary layer shorter than its header',
      'incomplete',
      createZipBytes({ 'scene.usdc': 'PXR-USDC' }),
    ],
    ['deflated entries', 'compressed', createZipBytes({ 'box.usda': createBoxLayer() }, 6)],
  ])('rejects %s as %s', async (_description, defect, bytes) => {
    await expect(validateReader(createReader(bytes))).rejects.toMatchObject({
      code: 'unreadableModel',
      userDetail: USER_DETAIL_BY_USDZ_DEFECT[defect],
    });
  });

  it('rejects an entry that extends past the directory', async () => {
    const bytes = createBoxUsdzBytes();
    const view = new DataView(bytes.buffer);
    const directoryOffset = view.getUint32(bytes.length - END_RECORD_BYTES + 16, true);
    view.setUint32(directoryOffset + 20, bytes.length, true);

    await expect(validateReader(createReader(bytes))).rejects.toMatchObject({
      userDetail: USER_DETAIL_BY_USDZ_DEFECT.corrupt,
    });
  });

  it('closes the reader when it rejects', async () => {
    const reader = createReader(strToU8('Not a model'));

    await expect(validateReader(reader)).rejects.toThrow();

    expect(reader.close).toHaveBeenCalledTimes(1);
  });

  it('reads under 1 MB of a 500 MB file', async () => {
    const reader = createLargeUsdzReader(MAX_IMPORT_BYTES);

    await expect(validateReader(reader)).resolves.toEqual({ fileSizeBytes: MAX_IMPORT_BYTES });

    expect(countReadBytes(reader)).toBeLessThan(1_000_000);
  });

  it('reads under 1 MB when the central directory is larger than that', async () => {
    const textures = Array.from({ length: 5000 }, (_, index) => [
      `${'texture'.repeat(30)}${index}.png`,
      '',
    ]);
    const reader = createReader(
      createZipBytes({ 'box.usda': createBoxLayer(), ...Object.fromEntries(textures) }),
    );

    await validateReader(reader);

    expect(countReadBytes(reader)).toBeLessThan(1_000_000);
  });

  it('rejects every truncation of a valid package', async () => {
    const byteLength = fc.nat(TEXTURED_USDZ.length - 1);

    await fc.assert(
      fc.asyncProperty(byteLength, async (length) => {
        const reader = createReader(TEXTURED_USDZ.slice(0, length));
        await expect(validateReader(reader)).rejects.toMatchObject({ code: 'unreadableModel' });
      }),
      PROPERTY_PARAMETERS,
    );
  });

  it('accepts or rejects an altered package as unreadable, in a bounded number of reads', async () => {
    const mutation = fc.record({ offset: fc.nat(TEXTURED_USDZ.length - 1), value: fc.nat(255) });

    await fc.assert(
      fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 12 }), async (mutations) => {
        const bytes = TEXTURED_USDZ.slice();
        for (const { offset, value } of mutations) bytes[offset] = value;
        const reader = createReader(bytes);

        const unexpectedError = await validateReader(reader).then(
          () => null,
          (error: unknown) => (hasErrorCode(error, 'unreadableModel') ? null : error),
        );

        expect(unexpectedError).toBeNull();
        expect(reader.readBytes.mock.calls.length).toBeLessThanOrEqual(MAX_READ_COUNT);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});
