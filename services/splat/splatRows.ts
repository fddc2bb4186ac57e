/**
 * Every format decodes to the same 32-byte little-endian row, which is also two RGBA32UI texels:
 *
 *   0  position x, y, z     3 x float32
 *   12 scale x, y, z        3 x float32, in the source's ScaleEncoding
 *   24 sRGB color, opacity 4 x uint8
 *   28 rotation w, x, y, z  4 x uint8, component * 128 + 128
 */
export const ROW_BYTE_LENGTH = 32;
export const ROW_WORD_LENGTH = 8;
export const SCALE_WORD_OFFSET = 3;
export const COLOR_BYTE_OFFSET = 24;
export const OPACITY_BYTE_OFFSET = 27;
export const ROTATION_BYTE_OFFSET = 28;
/** The float32 fields in words, and the uint8 fields in bytes. */
export const FLOAT_OFFSETS = [0, 1, 2, 3, 4, 5];
export const BYTE_OFFSETS = [24, 25, 26, 27, 28, 29, 30, 31];

/** Two texels a splat make 2048, the texture width that OpenGL ES 3.0 guarantees. */
export const SPLATS_PER_TEXTURE_ROW = 1024;

export const MAX_FLOAT32 = 3.4e38;

export function countRows(rows: Uint8Array): number {
  return rows.byteLength / ROW_BYTE_LENGTH;
}

/** `bytes` must be 4-byte aligned. */
export function getFloatView(bytes: Uint8Array): Float32Array {
  return new Float32Array(bytes.buffer, bytes.byteOffset, bytes.byteLength / 4);
}

/** `bytes` must be 4-byte aligned. */
export function getWordView(bytes: Uint8Array): Uint32Array {
  return new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.byteLength / 4);
}

/** A view whose stores round and clamp to 0-255. */
export function getClampedView(bytes: Uint8Array): Uint8ClampedArray {
  return new Uint8ClampedArray(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/**
 * One view of `bytes` for each of `elementOffsets`, starting at that element. A loop then reaches
 * every field of a record with one index, and an interpreter saves an addition on each access.
 */
export function createColumnViews<View>(
  ViewType: {
    new (buffer: ArrayBufferLike, byteOffset: number, length: number): View;
    BYTES_PER_ELEMENT: number;
  },
  bytes: Uint8Array,
  elementOffsets: number[],
): View[] {
  const { BYTES_PER_ELEMENT } = ViewType;
  const elementCount = bytes.byteLength / BYTES_PER_ELEMENT;
  return elementOffsets.map(
    (offset) =>
      new ViewType(
        bytes.buffer,
        bytes.byteOffset + offset * BYTES_PER_ELEMENT,
        elementCount - offset,
      ),
  );
}

/** Returns a copy of the rows at `rowIndices`. */
export function selectRows(rows: Uint8Array, rowIndices: number[]): Uint8Array {
  const sourceWords = getWordView(rows);
  const selectedWords = new Uint32Array(rowIndices.length * ROW_WORD_LENGTH);
  let targetOffset = 0;
  rowIndices.forEach((rowIndex) => {
    const endOffset = (rowIndex + 1) * ROW_WORD_LENGTH;
    for (let offset = rowIndex * ROW_WORD_LENGTH; offset < endOffset; offset += 1) {
      selectedWords[targetOffset] = sourceWords[offset];
      targetOffset += 1;
    }
  });
  return new Uint8Array(selectedWords.buffer);
}

/** Removes rows whose position is not finite or whose scale is NaN or +Infinity. */
export function dropInvalidRows(rows: Uint8Array): Uint8Array {
  const invalidIndices = findInvalidRowIndices(rows);
  if (invalidIndices.size === 0) return rows;
  const allIndices = Array.from({ length: countRows(rows) }, (_, index) => index);
  return selectRows(
    rows,
    allIndices.filter((index) => !invalidIndices.has(index)),
  );
}

function findInvalidRowIndices(rows: Uint8Array): Set<number> {
  const [x, y, z, scaleX, scaleY, scaleZ] = createColumnViews(Float32Array, rows, FLOAT_OFFSETS);
  const invalidIndices = new Set<number>();
  const floatCount = x.length;
  for (let offset = 0; offset < floatCount; offset += ROW_WORD_LENGTH) {
    const positionSum = x[offset] + y[offset] + z[offset];
    const scaleSum = scaleX[offset] + scaleY[offset] + scaleZ[offset];
    // NaN propagates through a sum and fails the comparison.
    const isValid = positionSum * positionSum + scaleSum < MAX_FLOAT32;
    if (!isValid) invalidIndices.add(offset / ROW_WORD_LENGTH);
  }
  return invalidIndices;
}
