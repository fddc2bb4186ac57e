import type { ArEngine, MeasurementLine } from '@/types/arEngine';
import type { AnimationClip } from '@/types/model';
import type { PlacedItem } from '@/types/space';

/** What the engine needs to load a model. */
export interface SceneModel {
  modelUri: string;
  unitScale: number;
  clips: AnimationClip[];
}

export interface ClipPlayback {
  clipName: string;
  loop: boolean;
  state: 'playing' | 'paused' | 'finished';
}

interface SceneItem extends Pick<
  PlacedItem,
  'id' | 'transform' | 'scale' | 'heightOffset' | 'rotationY'
> {
  model: SceneModel;
  playback: ClipPlayback | null;
  /** A provisional pose can change every frame, so it moves the model but not its anchor. */
  isPoseProvisional: boolean;
}

/** Everything that the engine should show. */
export interface Scene {
  items: SceneItem[];
  selectedItemId: string | null;
  previewModel: SceneModel | null;
  isSurfaceIndicatorVisible: boolean;
  measurementLine: MeasurementLine | null;
}

/** The engine's scene after `start`. */
export const EMPTY_SCENE: Scene = {
  items: [],
  selectedItemId: null,
  previewModel: null,
  isSurfaceIndicatorVisible: true,
  measurementLine: null,
};

export interface SceneSynchronizer {
  /** Sends the engine the difference from the previous scene. Objects are compared by identity. */
  renderScene(scene: Scene): void;
  /** Like `renderScene`, for a change to one item. */
  renderItem(item: SceneItem): void;
}

interface SceneSynchronizerOptions {
  engine: ArEngine;
  hasPopInAnimation: boolean;
  onItemError(itemId: string, error: unknown): void;
  onPreviewError(model: SceneModel, error: unknown): void;
  onError(error: unknown): void;
}

export function createSceneSynchronizer({
  engine,
  hasPopInAnimation,
  onItemError,
  onPreviewError,
  onError,
}: SceneSynchronizerOptions): SceneSynchronizer {
  let renderedScene = EMPTY_SCENE;
  const renderedItemById = new Map<string, SceneItem>();

  async function renderPlayback(
    id: string,
    playback: ClipPlayback,
    previous?: ClipPlayback | null,
  ): Promise<void> {
    if (playback.state === 'finished') return;

    const isSameClip = previous?.clipName === playback.clipName && previous.loop === playback.loop;
    if (isSameClip && previous.state === playback.state) return;
    if (isSameClip && previous.state === 'paused') return engine.resumeClip(id);
    if (!isSameClip || previous.state === 'finished') {
      engine.playClip(id, playback.clipName, playback.loop).catch(onError);
    }
    if (playback.state === 'paused') await engine.pauseClip(id);
  }

  function placeItem({ id, model, transform, scale, heightOffset, rotationY }: SceneItem): void {
    const { modelUri, unitScale, clips } = model;
    const adjustments = { scale, heightOffset, rotationY };
    const options = { ...adjustments, itemId: id, unitScale, clips, hasPopInAnimation };
    engine.place(modelUri, transform, options).catch((error: unknown) => onItemError(id, error));
  }

  function updateItem(item: SceneItem, previous: SceneItem): void {
    const { id, transform, scale, heightOffset, rotationY } = item;
    if (transform !== previous.transform) {
      if (item.isPoseProvisional) engine.update(id, { transform }).catch(onError);
      else engine.commitItemPose(id, transform).catch(onError);
    }
    if (
      scale !== previous.scale ||
      heightOffset !== previous.heightOffset ||
      rotationY !== previous.rotationY
    ) {
      engine.update(id, { scale, heightOffset, rotationY }).catch(onError);
    }
  }

  function renderItem(item: SceneItem): void {
    const previous = renderedItemById.get(item.id);
    renderedItemById.set(item.id, item);
    if (previous) updateItem(item, previous);
    else placeItem(item);
    if (item.playback) renderPlayback(item.id, item.playback, previous?.playback).catch(onError);
    else if (previous?.playback) engine.stopClip(item.id).catch(onError);
  }

  function renderItems(items: SceneItem[]): void {
    const unmatchedIds = new Set(renderedItemById.keys());
    for (const item of items) {
      unmatchedIds.delete(item.id);
      renderItem(item);
    }
    for (const itemId of unmatchedIds) {
      renderedItemById.delete(itemId);
      engine.removeItem(itemId).catch(onError);
    }
  }

  function renderPreview(model: SceneModel | null): void {
    engine
      .setPreviewModel(model && { modelUri: model.modelUri, unitScale: model.unitScale })
      .catch((error: unknown) => (model ? onPreviewError(model, error) : onError(error)));
  }

  return {
    renderItem,
    renderScene(scene) {
      const previous = renderedScene;
      renderedScene = scene;
      renderItems(scene.items);
      if (scene.selectedItemId !== previous.selectedItemId) {
        engine.select(scene.selectedItemId).catch(onError);
      }
      if (scene.previewModel !== previous.previewModel) renderPreview(scene.previewModel);
      if (scene.isSurfaceIndicatorVisible !== previous.isSurfaceIndicatorVisible) {
        engine.setSurfaceIndicatorVisible(scene.isSurfaceIndicatorVisible).catch(onError);
      }
      if (scene.measurementLine !== previous.measurementLine) {
        engine.setMeasurementLine(scene.measurementLine).catch(onError);
      }
    },
  };
}
