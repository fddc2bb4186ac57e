import { strToU8 } from 'fflate';

import type { AssembledModel, Material, Rig } from '../types';
import { createUsdzArchive } from './archive';
import { encodeMaterialTextures, formatMaterial } from './material';
import { formatMesh } from './mesh';
import { formatSkeleton, SKEL_ROOT_NAME } from './skeleton';
import { formatPrim, indentLines, ROOT_PRIM_NAME } from './syntax';
import { createTimeline, FRAMES_PER_SECOND } from './timeline';

function formatTimeMetadata(rig: Rig): string[] {
  return [
    'startTimeCode = 0',
    `endTimeCode = ${createTimeline(rig.clips).poses.length - 1}`,
    `timeCodesPerSecond = ${FRAMES_PER_SECOND}`,
    `framesPerSecond = ${FRAMES_PER_SECOND}`,
  ];
}

function formatLayer({ parts, rig }: AssembledModel, materials: Material[]): string {
  const metadata = [
    `defaultPrim = "${ROOT_PRIM_NAME}"`,
    'metersPerUnit = 1',
    'upAxis = "Y"',
    ...(rig ? formatTimeMetadata(rig) : []),
  ];
  const meshes = materials.flatMap((material) => formatMesh(material, parts, rig));
  const body = [
    ...formatPrim('Scope', 'Materials', materials.flatMap(formatMaterial)),
    ...(rig ? formatPrim('SkelRoot', SKEL_ROOT_NAME, [...formatSkeleton(rig), ...meshes]) : meshes),
  ];
  const rootPrim = formatPrim('Xform', ROOT_PRIM_NAME, body, ['kind = "component"']);
  return ['#usda 1.0', '(', ...indentLines(metadata), ')', '', ...rootPrim, ''].join('\n');
}

/** The same `model` always gives the same bytes. */
export function encodeUsdz(model: AssembledModel): Uint8Array {
  const materials = [...new Set(model.parts.map(({ material }) => material))];
  return createUsdzArchive([
    { filePath: 'model.usda', data: strToU8(formatLayer(model, materials)) },
    ...materials.flatMap(encodeMaterialTextures),
  ]);
}
