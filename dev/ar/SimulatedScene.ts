import type { ItemUpdate, MeasurementLine, PlaceOptions, PreviewModel } from '@/types/arEngine';
import type { Matrix4, Ray, Vector3 } from '@/types/geometry';
import { getModelSize } from '@/utils/modelSize';
import { createPose, invertPose, multiplyPoses } from '@/utils/pose';

import { getDistanceToBox, transformPoint, transformRay } from './rays';
import type { SimulatedPlayback } from './SimulatedPlayback';

export interface SimulatedItem extends PlaceOptions {
  modelUri: string;
  /** The model's pose. It differs from the anchor's during a move. */
  transform: Matrix4;
  /** Zero until the model has loaded. */
  boundsMeters: Vector3;
  loadTimeMs: number | null;
  playback: SimulatedPlayback | null;
}

type PosedItem = Pick<SimulatedItem, 'transform' | 'heightOffset' | 'rotationY'>;

/** The rigid world pose of the item's pivot, with `rotationY` and `heightOffset` applied. */
export function getPivotPose(item: PosedItem): Matrix4 {
  return multiplyPoses(item.transform, createPose([0, item.heightOffset, 0], item.rotationY));
}

/** The pivot's pose relative to the room, which no change of world space affects. */
export function getPoseInRoom(item: PosedItem, roomPose: Matrix4): Matrix4 {
  return multiplyPoses(invertPose(roomPose), getPivotPose(item));
}

export function getItemCenter(item: SimulatedItem): Vector3 {
  const [, height] = getModelSize(item, item.scale);
  return transformPoint(getPivotPose(item), [0, height / 2, 0]);
}

/** The content of one AR session. */
export class SimulatedScene {
  readonly items = new Map<string, SimulatedItem>();
  /** By item id. An anchor can exist without an item. */
  readonly anchors = new Map<string, Matrix4>();
  selectedItemId: string | null = null;
  previewModel: PreviewModel | null = null;
  measurementLine: MeasurementLine | null = null;
  isSurfaceIndicatorVisible = true;

  getAnchorPoses(itemIds = [...this.anchors.keys()]): Record<string, Matrix4> {
    return Object.fromEntries([...this.anchors].filter(([itemId]) => itemIds.includes(itemId)));
  }

  addItem(modelUri: string, pose: Matrix4, options: PlaceOptions): SimulatedItem {
    const item: SimulatedItem = {
      ...options,
      modelUri,
      transform: pose,
      boundsMeters: [0, 0, 0],
      loadTimeMs: null,
      playback: null,
    };
    this.removeModel(item.itemId);
    this.items.set(item.itemId, item);
    this.anchors.set(item.itemId, pose);
    return item;
  }

  updateItem(itemId: string, itemUpdate: ItemUpdate): void {
    const item = this.items.get(itemId);
    if (item === undefined) return;
    item.transform = itemUpdate.transform ?? item.transform;
    item.scale = itemUpdate.scale ?? item.scale;
    item.heightOffset = itemUpdate.heightOffset ?? item.heightOffset;
    item.rotationY = itemUpdate.rotationY ?? item.rotationY;
  }

  setPlayback(itemId: string, playback: SimulatedPlayback | null): void {
    const item = this.items.get(itemId);
    if (item === undefined) return;
    item.playback?.pauseClip();
    item.playback = playback;
  }

  /** Removes the item's model and keeps its anchor. */
  removeModel(itemId: string): void {
    this.setPlayback(itemId, null);
    this.items.delete(itemId);
  }

  removeItem(itemId: string): void {
    this.removeModel(itemId);
    this.anchors.delete(itemId);
    if (this.selectedItemId === itemId) this.selectedItemId = null;
  }

  findNearestItemId(ray: Ray): string | null {
    let nearestItemId: string | null = null;
    let nearestDistance = Infinity;
    for (const item of this.items.values()) {
      const localRay = transformRay(invertPose(getPivotPose(item)), ray);
      const distance = getDistanceToBox(localRay, getModelSize(item, item.scale));
      if (distance < nearestDistance) {
        nearestItemId = item.itemId;
        nearestDistance = distance;
      }
    }
    return nearestItemId;
  }
}
