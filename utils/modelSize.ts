import type { Vector3 } from '@/types/geometry';
import type { Model } from '@/types/model';

/** Width, height and depth in meters as rendered: the bounds times `unitScale` times `scale`. */
export function getModelSize(model: Pick<Model, 'boundsMeters' | 'unitScale'>, scale = 1): Vector3 {
  const factor = model.unitScale * scale;
  const [width, height, depth] = model.boundsMeters;
  return [width * factor, height * factor, depth * factor];
}
