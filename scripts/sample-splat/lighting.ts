/** Splats carry no material, so sunlight, skylight and their shadows are baked into the colors. */
import { Color, Quaternion, Vector3 } from 'three';

import { getPolarPoint, type Surfel } from './surfels';

const SHADOW_CELL_METERS = 0.13;
const SHADOW_BIAS_METERS = 0.12;
const SUN_DIRECTION = new Vector3(0.45, 0.72, 0.55);
const SUN_SAMPLE_COUNT = 8;
const SKY_SAMPLE_COUNT = 32;
/** Stands in for light that bounces off the garden. */
const AMBIENT_LIGHT = new Color(0.3, 0.27, 0.27);

interface Light {
  /** A unit vector towards the light. */
  direction: Vector3;
  color: Color;
}

function createLights(): Light[] {
  const sunLights = Array.from({ length: SUN_SAMPLE_COUNT }, (_, index) => ({
    direction: getPolarPoint(index / SUN_SAMPLE_COUNT, 0.04, 0)
      .add(SUN_DIRECTION)
      .normalize(),
    color: new Color(0.82, 0.72, 0.55).multiplyScalar(1 / SUN_SAMPLE_COUNT),
  }));
  const skyLights = Array.from({ length: SKY_SAMPLE_COUNT }, (_, index) => {
    const height = (index + 0.5) / SKY_SAMPLE_COUNT;
    return {
      direction: getPolarPoint(index * 0.382, Math.sqrt(1 - height * height), height),
      color: new Color(0.5, 0.62, 0.85).multiplyScalar(1 / SKY_SAMPLE_COUNT),
    };
  });
  return [...sunLights, ...skyLights];
}

/** Builds a shadow map, and returns a test of whether the light reaches a position. */
function createVisibilityTest(
  surfels: Surfel[],
  direction: Vector3,
): (position: Vector3) => boolean {
  const toLightSpace = new Quaternion().setFromUnitVectors(direction, new Vector3(0, 0, 1));
  const projectPosition = (position: Vector3): { cellKey: number; height: number } => {
    const { x, y, z } = position.clone().applyQuaternion(toLightSpace);
    const cellKey = Math.round(x / SHADOW_CELL_METERS) * 1024 + Math.round(y / SHADOW_CELL_METERS);
    return { cellKey, height: z };
  };
  const heightByCell = new Map<number, number>();
  for (const { position } of surfels) {
    const { cellKey, height } = projectPosition(position);
    heightByCell.set(cellKey, Math.max(height, heightByCell.get(cellKey) ?? -Infinity));
  }
  return (position) => {
    const { cellKey, height } = projectPosition(position);
    return height + SHADOW_BIAS_METERS >= (heightByCell.get(cellKey) ?? -Infinity);
  };
}

export function getNormal({ tangent, bitangent }: Surfel): Vector3 {
  return tangent.clone().cross(bitangent).normalize();
}

/** Returns each surfel's lit color in linear RGB. */
export function bakeLighting(surfels: Surfel[]): Color[] {
  const normals = surfels.map(getNormal);
  const irradiances = surfels.map(() => AMBIENT_LIGHT.clone());
  for (const { direction, color } of createLights()) {
    const isLit = createVisibilityTest(surfels, direction);
    surfels.forEach(({ position }, index) => {
      const cosine = normals[index].dot(direction);
      if (
        cosine > 0 &&
        isLit(position.clone().addScaledVector(normals[index], SHADOW_BIAS_METERS))
      ) {
        irradiances[index].add(color.clone().multiplyScalar(cosine));
      }
    });
  }
  return irradiances.map((irradiance, index) => irradiance.multiply(surfels[index].albedo));
}
