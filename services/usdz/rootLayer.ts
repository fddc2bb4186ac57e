import type { ByteReader } from '@/types/fileStore';

import { type ByteRange, decodeLatin1, readByteRange } from './byteRanges';
import { createUsdzError } from './usdzErrors';

const TEXT_LAYER_MAGIC = '#usda';
const CRATE_LAYER_MAGIC = 'PXR-USDC';

/** A crate (binary) layer starts with its magic, its version and its table of contents' offset. */
const CRATE_HEADER_BYTES = 24;

function checkCrateHeader(header: DataView, layerByteLength: number): void {
  if (header.byteLength < CRATE_HEADER_BYTES) {
    throw createUsdzError(
      'incomplete',
      `Crate header requires ${CRATE_HEADER_BYTES} bytes, got ${header.byteLength}`,
    );
  }
  const tocOffset = header.getUint32(16, true) + header.getUint32(20, true) * 2 ** 32;
  if (tocOffset >= layerByteLength) {
    throw createUsdzError(
      'incomplete',
      `Crate tocOffset ${tocOffset} is outside the layer's ${layerByteLength} bytes`,
    );
  }
}

/** A `.usd` layer can be in either format, so the content decides and not the name. */
export async function checkRootLayer(reader: ByteReader, layerRange: ByteRange): Promise<void> {
  const header = await readByteRange(reader, {
    byteOffset: layerRange.byteOffset,
    byteLength: Math.min(layerRange.byteLength, CRATE_HEADER_BYTES),
  });
  const magic = decodeLatin1(header, { byteOffset: 0, byteLength: CRATE_LAYER_MAGIC.length });

  if (magic === CRATE_LAYER_MAGIC) {
    checkCrateHeader(header, layerRange.byteLength);
  } else if (!magic.startsWith(TEXT_LAYER_MAGIC)) {
    throw createUsdzError('notUsdz', `Root layer has the unknown magic ${JSON.stringify(magic)}`);
  }
}
