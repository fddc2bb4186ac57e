import { Color, Group, PerspectiveCamera, Scene, Vector3 } from 'three';

import type { FakeFileStore } from '@/dev/FakeFileStore';
import { invertPose } from '@/utils/pose';

import { renderScene, type RenderQuality } from './canvas';
import type { FrameState, ModelState } from './frameState';
import { createMeasurementLine, createReticle, createSurfaceIndicator } from './indicators';
import { createLights } from './lights';
import { loadUsdzModel, type LoadedModel } from './loadUsdzModel';
import { ModelNode } from './ModelNode';
import { createRoomMeshes } from './roomMeshes';

const CEILING_COLOR = '#f3f0ea';

/** Draws frame states. The scene is in room space, and `worldRoot` holds what is in world space. */
export class RoomRenderer {
  private readonly scene = new Scene();
  private readonly worldRoot = new Group();
  private readonly camera = new PerspectiveCamera();
  private readonly surfaceIndicator = createSurfaceIndicator();
  private readonly reticle = createReticle();
  private readonly modelsByUri = new Map<string, LoadedModel>();
  private readonly nodesByKey = new Map<string, ModelNode>();

  constructor(private readonly fileStore: FakeFileStore) {
    this.scene.background = new Color(CEILING_COLOR);
    this.scene.add(createLights(), createRoomMeshes(), this.surfaceIndicator, this.worldRoot);
    this.worldRoot.matrixAutoUpdate = false;
    this.camera.matrixAutoUpdate = false;
  }

  /** A frame omits the models that this has not loaded. */
  async prepareModel(modelUri: string): Promise<LoadedModel> {
    const model = this.modelsByUri.get(modelUri) ?? (await loadUsdzModel(this.fileStore, modelUri));
    this.modelsByUri.set(modelUri, model);
    return model;
  }

  countMissingModels(frame: FrameState): number {
    return frame.models.filter(({ modelUri }) => !this.modelsByUri.has(modelUri)).length;
  }

  renderFrame(frame: FrameState, target: CanvasRenderingContext2D, quality: RenderQuality): void {
    const { worldRoot, camera, reticle } = this;
    worldRoot.clear().add(camera);
    worldRoot.matrix.fromArray(invertPose(frame.roomPose));
    camera.matrix.fromArray(invertPose(frame.viewMatrix));
    camera.projectionMatrix.fromArray(frame.projectionMatrix);

    frame.models.forEach((modelState) => this.addModelNode(modelState));
    this.surfaceIndicator.visible = frame.hasSurfaceIndicator;
    if (frame.reticlePosition !== null) {
      reticle.position.fromArray(frame.reticlePosition);
      worldRoot.add(reticle);
    }
    if (frame.measurementLine !== null) {
      const { start, end } = frame.measurementLine;
      worldRoot.add(createMeasurementLine(new Vector3(...start), new Vector3(...end)));
    }
    renderScene(this.scene, camera, target, quality);
  }

  private addModelNode(state: ModelState): void {
    const model = this.modelsByUri.get(state.modelUri);
    if (model === undefined) return;
    const node = this.nodesByKey.get(state.key) ?? new ModelNode(model, state.isGhost);
    this.nodesByKey.set(state.key, node);
    node.applyState(state);
    this.worldRoot.add(node.root);
  }
}
