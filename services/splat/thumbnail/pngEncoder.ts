/**
 * Frames fflate's output as a PNG. The PNG packages need Node's zlib, WebAssembly or a Latin-1
 * TextDecoder, and Hermes has none of them.
 */
import { buf as computeCrc32 } from 'crc-32';
import { strToU8, Zlib } from 'fflate';

import type { TimeSlicer } from '../timeSlicer';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BIT_DEPTH = 8;
const COLOR_TYPE_RGBA = 6;
const BATCH_ROW_COUNT = 4;

/** Encodes a square image of premultiplied RGBA from 0 to 1. Returns the file's parts in order. */
export async function encodePng(
  pixels: Float32Array,
  sizePixels: number,
  slicer: TimeSlicer,
): Promise<Uint8Array[]> {
  const parts = [PNG_SIGNATURE, createChunk('IHDR', createImageHeader(sizePixels))];
  const compressor = new Zlib({ level: 3 }, (data) => parts.push(createChunk('IDAT', data)));
  const rowLength = sizePixels * 4;
  await slicer.runBatches(sizePixels, BATCH_ROW_COUNT, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row += 1) {
      compressor.push(encodeScanline(pixels.subarray(row * rowLength, (row + 1) * rowLength)));
    }
    // Otherwise fflate buffers its first 128 KB and compresses them in one long block.
    compressor.flush();
  });
  compressor.push(new Uint8Array(0), true);
  return [...parts, createChunk('IEND', new Uint8Array(0))];
}

function createImageHeader(sizePixels: number): Uint8Array {
  const header = new DataView(new ArrayBuffer(13));
  header.setUint32(0, sizePixels);
  header.setUint32(4, sizePixels);
  header.setUint8(8, BIT_DEPTH);
  header.setUint8(9, COLOR_TYPE_RGBA);
  return new Uint8Array(header.buffer);
}

/** Filter type 0, then the pixels with straight alpha. */
function encodeScanline(pixels: Float32Array): Uint8Array {
  const scanline = new Uint8ClampedArray(1 + pixels.length);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3];
    if (alpha === 0) continue;
    scanline[offset + 1] = (255 * pixels[offset]) / alpha;
    scanline[offset + 2] = (255 * pixels[offset + 1]) / alpha;
    scanline[offset + 3] = (255 * pixels[offset + 2]) / alpha;
    scanline[offset + 4] = 255 * alpha;
  }
  return new Uint8Array(scanline.buffer);
}

/** Length, type, data, then the CRC of type and data. */
function createChunk(type: string, data: Uint8Array): Uint8Array {
  const crcOffset = 8 + data.length;
  const chunk = new Uint8Array(crcOffset + 4);
  const dataView = new DataView(chunk.buffer);
  dataView.setUint32(0, data.length);
  chunk.set(strToU8(type), 4);
  chunk.set(data, 8);
  dataView.setInt32(crcOffset, computeCrc32(chunk.subarray(4, crcOffset)));
  return chunk;
}
