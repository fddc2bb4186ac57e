import type { ByteReader } from '@/types/fileStore';
import type { SplatSource } from '@/types/splat';

import { createSplatError } from '../splatErrors';
import { openCompressedPly } from './compressedPly';
import { readPlyHeader } from './plyHeader';
import { hasProperty } from './plyTable';
import { openStandardPly } from './standardPly';

const MESH_ELEMENT_NAMES = ['face', 'tristrips'];

export async function openPlySource(reader: ByteReader): Promise<SplatSource> {
  const header = await readPlyHeader(reader);
  const vertices = header.elements.find(({ name }) => name === 'vertex');
  if (!vertices || vertices.recordCount === 0) {
    throw createSplatError('empty', 'element vertex is missing or has no records');
  }
  if (hasProperty(vertices, 'packed_position')) return openCompressedPly(reader, header, vertices);
  if (hasProperty(vertices, 'scale_0') || hasProperty(vertices, 'rot_0')) {
    return openStandardPly(reader, header, vertices);
  }
  const isMesh = header.elements.some(
    ({ name, recordCount }) => MESH_ELEMENT_NAMES.includes(name) && recordCount > 0,
  );
  throw createSplatError(isMesh ? 'mesh' : 'pointCloud', 'element vertex has no scale_0 or rot_0');
}
