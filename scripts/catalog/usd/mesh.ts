import { computeBounds } from '../assembleModel';
import { createRange, getIndices } from '../geometry';
import { hashIntegers } from '../noise';
import type { Material, Part, Rig } from '../types';
import { getMaterialPath } from './material';
import { getJointIndex, SKELETON_PATH } from './skeleton';
import { appendMetadata, formatPrim, formatTokens, formatTuple, POSITION_DECIMALS } from './syntax';

const NORMAL_DECIMALS = 2;
const UV_DECIMALS = 3;
const VERTEX_INTERPOLATION = 'interpolation = "vertex"';

/** The attributes of a vertex as USDA tuples. */
interface Vertex {
  point: string;
  normal: string;
  uv: string;
  jointName?: string;
}

function hasTexture(material: Material): boolean {
  return typeof material.color !== 'string' || material.normalMap !== undefined;
}

function formatVertices({ geometry, material, jointName }: Part, partIndex: number): Vertex[] {
  const { position, normal, uv } = geometry.attributes;
  const { tileSizeMeters } = material;
  // A per-part offset keeps identical parts from showing the same region of a tiled texture.
  const scaleUv = (value: number, axis: number): number =>
    tileSizeMeters ? value / tileSizeMeters + hashIntegers(partIndex, axis) : value;
  return createRange(position.count).map((index) => ({
    point: formatTuple(
      [position.getX(index), position.getY(index), position.getZ(index)],
      POSITION_DECIMALS,
    ),
    normal: formatTuple(
      [normal.getX(index), normal.getY(index), normal.getZ(index)],
      NORMAL_DECIMALS,
    ),
    uv: hasTexture(material)
      ? formatTuple([uv.getX(index), uv.getY(index)].map(scaleUv), UV_DECIMALS)
      : '',
    jointName,
  }));
}

/** Merges vertices that are equal after rounding and drops degenerate triangles. */
function weldParts(parts: Part[]): { vertices: Vertex[]; indices: number[] } {
  const vertices: Vertex[] = [];
  const indices: number[] = [];
  const indicesByKey = new Map<string, number>();
  parts.forEach((part, partIndex) => {
    const partVertices = formatVertices(part, partIndex);
    const corners = getIndices(part.geometry).map((index) => partVertices[index]);
    for (let offset = 0; offset < corners.length; offset += 3) {
      const triangle = corners.slice(offset, offset + 3);
      if (new Set(triangle.map(({ point }) => point)).size < 3) continue;
      for (const vertex of triangle) {
        const key = Object.values(vertex).join();
        const index = indicesByKey.get(key) ?? vertices.length;
        indicesByKey.set(key, index);
        vertices[index] = vertex;
        indices.push(index);
      }
    }
  });
  return { vertices, indices };
}

function formatSkinning(vertices: Vertex[], rig: Rig): string[] {
  const jointIndices = vertices.map(({ jointName }) => getJointIndex(rig, jointName));
  const metadata = ['elementSize = 1', VERTEX_INTERPOLATION];
  return [
    `rel skel:skeleton = <${SKELETON_PATH}>`,
    'matrix4d primvars:skel:geomBindTransform = ((1,0,0,0),(0,1,0,0),(0,0,1,0),(0,0,0,1))',
    ...appendMetadata(`int[] primvars:skel:jointIndices = [${jointIndices.join()}]`, metadata),
    ...appendMetadata(
      `float[] primvars:skel:jointWeights = [${vertices.map(() => 1).join()}]`,
      metadata,
    ),
  ];
}

/** Writes all `parts` that use `material` as one Mesh prim, which is one draw call. */
export function formatMesh(material: Material, parts: Part[], rig?: Rig): string[] {
  const meshParts = parts.filter((part) => part.material === material);
  const { vertices, indices } = weldParts(meshParts);
  const { min, max } = computeBounds(meshParts);
  const extent = [min, max].map((corner) => formatTuple(corner.toArray(), POSITION_DECIMALS));
  const formatArray = (attribute: keyof Vertex): string =>
    `[${vertices.map((vertex) => vertex[attribute]).join()}]`;
  const body = [
    'uniform token subdivisionScheme = "none"',
    `rel material:binding = <${getMaterialPath(material)}>`,
    `float3[] extent = [${extent.join()}]`,
    `int[] faceVertexCounts = [${new Array(indices.length / 3).fill(3).join()}]`,
    `int[] faceVertexIndices = [${indices.join()}]`,
    `point3f[] points = ${formatArray('point')}`,
    ...appendMetadata(`normal3f[] normals = ${formatArray('normal')}`, [VERTEX_INTERPOLATION]),
    ...(hasTexture(material)
      ? appendMetadata(`texCoord2f[] primvars:st = ${formatArray('uv')}`, [VERTEX_INTERPOLATION])
      : []),
    ...(rig ? formatSkinning(vertices, rig) : []),
  ];
  const schemas = rig ? ['MaterialBindingAPI', 'SkelBindingAPI'] : ['MaterialBindingAPI'];
  return formatPrim('Mesh', `${material.name}Mesh`, body, [
    `prepend apiSchemas = ${formatTokens(schemas)}`,
  ]);
}
