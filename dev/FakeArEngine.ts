import { createNanoEvents } from 'nanoevents';

import type {
  ArCapabilities,
  ArEngine,
  ArEngineEvents,
  HitTestResult,
  ItemPoses,
  ItemUpdate,
  MeasurementLine,
  PhotoOptions,
  PlaceOptions,
  PreviewModel,
  SessionFailure,
} from '@/types/arEngine';
import type { Matrix4, Ray, ScreenPoint, Vector3 } from '@/types/geometry';
import type { Surface } from '@/types/space';
import type { Unsubscribe } from '@/types/subscription';
import { AppError } from '@/utils/appError';
import { createPose, multiplyPoses } from '@/utils/pose';

import type { ArMedia, StopRecording } from './ar/arMedia';
import { DEFAULT_AR_SCENARIO, type ArScenario } from './ar/arScenario';
import { transformPoint } from './ar/rays';
import { INITIAL_ROOM_POSE, SimulatedCamera } from './ar/SimulatedCamera';
import { SimulatedPlayback } from './ar/SimulatedPlayback';
import { getRoomSurfaces } from './ar/simulatedRoom';
import { getItemCenter, SimulatedScene, type SimulatedItem } from './ar/SimulatedScene';
import { SimulatedTracking } from './ar/SimulatedTracking';
import { readWorldMap, writeWorldMap, type WorldMap } from './ar/worldMapFile';
import type { FakeFileStore } from './FakeFileStore';

/** Transforms a saved world space to the restored one while `hasAnchorShift` is set. */
export const ANCHOR_SHIFT = createPose([0.4, 0.05, -0.3], 0.35);

/** Far below a phone's frame rate, because listeners draw with software WebGL. */
const CAMERA_EVENT_INTERVAL_MS = 200;

interface Recording {
  outputUri: string;
  hasAudio: boolean;
  startTimeMs: number;
  stopRecording: StopRecording;
}

/** An AR session in a simulated room. The members before `getCapabilities` are for tests. */
export class FakeArEngine implements ArEngine {
  scenario = DEFAULT_AR_SCENARIO;
  scene = new SimulatedScene();
  sessionState: 'stopped' | 'running' | 'interrupted' | 'failed' = 'stopped';
  recording: Recording | null = null;
  readonly camera = new SimulatedCamera();
  readonly photoRequests: PhotoOptions[] = [];

  private pendingWorldMap: WorldMap | null = null;
  private cameraTimerId: ReturnType<typeof setInterval> | undefined;
  private readonly emitter = createNanoEvents<ArEngineEvents>();
  private readonly tracking = new SimulatedTracking({
    emitter: this.emitter,
    getScenario: () => this.scenario,
    hasItemAnchor: () => this.scene.anchors.size > 0,
    onRelocalized: () => this.restorePendingWorldMap(),
  });

  constructor(
    private readonly fileStore: FakeFileStore,
    private readonly media: ArMedia,
  ) {}

  setScenario(changes: Partial<ArScenario>): void {
    this.scenario = { ...this.scenario, ...changes };
    this.tracking.applyScenarioChange();
  }

  setInterrupted(isInterrupted: boolean): void {
    if (this.sessionState !== (isInterrupted ? 'running' : 'interrupted')) return;
    this.sessionState = isInterrupted ? 'interrupted' : 'running';
    this.tracking.pauseTracking();
    this.emitter.emit('interrupted', isInterrupted);
    if (!isInterrupted) this.tracking.beginRelocalization();
  }

  failSession(failure: Partial<SessionFailure> = {}): void {
    this.sessionState = 'failed';
    this.tracking.resetTracking();
    this.emitter.emit('sessionFailed', {
      isCameraUnauthorized: false,
      message: 'A required sensor failed.',
      ...failure,
    });
  }

  hasPlane(): boolean {
    return this.tracking.hasPlane;
  }

  /** In placement order. */
  getItems(): SimulatedItem[] {
    return [...this.scene.items.values()];
  }

  /** The screen point of the centre of the item's box. */
  getItemScreenPoint(itemId: string): ScreenPoint {
    const item = this.scene.items.get(itemId);
    if (item === undefined) throw new Error(`The scene has no item with itemId ${itemId}`);
    return this.camera.projectPoint(getItemCenter(item));
  }

  getCapabilities(): ArCapabilities {
    return { isSupported: this.scenario.isSupported };
  }

  addListener<Name extends keyof ArEngineEvents>(
    eventName: Name,
    listener: ArEngineEvents[Name],
  ): Unsubscribe {
    return this.emitter.on(eventName, listener);
  }

  async start(): Promise<void> {
    if (!this.scenario.isSupported) {
      throw new AppError('unsupportedDevice', 'scenario.isSupported is false');
    }
    this.resetSession();
    this.sessionState = 'running';
    this.tracking.beginScan();
  }

  async stopSession(): Promise<void> {
    this.resetSession();
    this.sessionState = 'stopped';
    clearInterval(this.cameraTimerId);
  }

  async loadWorldMap(worldMapUri: string): Promise<void> {
    const sceneAtCall = this.scene;
    const worldMap = await readWorldMap(this.fileStore, worldMapUri);
    if (this.scene !== sceneAtCall) return;
    this.resetSession();
    this.pendingWorldMap = worldMap;
    this.tracking.beginRelocalization();
  }

  retryRelocalization(): void {
    this.tracking.monitor.retryAttempt();
  }

  async getWorldMap(outputUri: string, itemIds: string[]): Promise<ItemPoses> {
    const mappingStatus = this.tracking.getMappingStatus();
    if (mappingStatus !== 'mapped' && mappingStatus !== 'extending') {
      throw new AppError('mapNotReady', `mappingStatus is ${mappingStatus}`);
    }
    const anchors = this.scene.getAnchorPoses(itemIds);
    await writeWorldMap(this.fileStore, outputUri, { roomPose: this.camera.roomPose, anchors });
    return anchors;
  }

  async hitTest(x: number, y: number): Promise<HitTestResult | null> {
    const { width, height } = this.camera.viewSize;
    const { left, top, right, bottom } = this.scenario.hitRectangle;
    const isInRectangle =
      x >= left * width && x <= right * width && y >= top * height && y <= bottom * height;
    if (!isInRectangle || !this.hasPlane()) return null;
    const position = this.camera.findSurfacePosition({ x, y });
    return position && { position };
  }

  async findItemAtPoint(x: number, y: number): Promise<string | null> {
    return this.scene.findNearestItemId(this.camera.getRay({ x, y }));
  }

  async getScreenRay(x: number, y: number): Promise<Ray | null> {
    return this.camera.getRay({ x, y });
  }

  async getCameraPosition(): Promise<Vector3> {
    return this.camera.getPosition();
  }

  async setCameraEventsEnabled(isEnabled: boolean): Promise<void> {
    clearInterval(this.cameraTimerId);
    if (!isEnabled) return;
    this.cameraTimerId = setInterval(() => {
      if (this.sessionState !== 'running') return;
      this.emitter.emit('cameraPose', this.camera.getMatrices());
    }, CAMERA_EVENT_INTERVAL_MS);
  }

  async getSurfaces(): Promise<Surface[]> {
    if (!this.hasPlane()) return [];
    return getRoomSurfaces().map(({ alignment, boundary }) => ({
      alignment,
      boundary: boundary.map((point) => transformPoint(this.camera.roomPose, point)),
    }));
  }

  async getItemPoses(): Promise<ItemPoses> {
    return this.scene.getAnchorPoses();
  }

  async place(modelUri: string, pose: Matrix4, options: PlaceOptions): Promise<void> {
    const { scene } = this;
    const item = scene.addItem(modelUri, pose, options);
    try {
      item.boundsMeters = await this.media.loadModelBounds(modelUri);
      item.loadTimeMs = Date.now();
    } catch (error) {
      if (scene.items.get(item.itemId) === item) scene.removeModel(item.itemId);
      throw error;
    }
  }

  async update(itemId: string, itemUpdate: ItemUpdate): Promise<void> {
    this.scene.updateItem(itemId, itemUpdate);
  }

  async commitItemPose(itemId: string, pose: Matrix4): Promise<void> {
    if (this.scene.anchors.has(itemId)) this.scene.anchors.set(itemId, pose);
    this.scene.updateItem(itemId, { transform: pose });
  }

  async removeItem(itemId: string): Promise<void> {
    this.scene.removeItem(itemId);
  }

  async select(itemId: string | null): Promise<void> {
    if (itemId === null || this.scene.items.has(itemId)) this.scene.selectedItemId = itemId;
  }

  async setPreviewModel(previewModel: PreviewModel | null): Promise<void> {
    this.scene.previewModel = previewModel;
    if (previewModel !== null) await this.media.loadModelBounds(previewModel.modelUri);
  }

  async setSurfaceIndicatorVisible(isVisible: boolean): Promise<void> {
    this.scene.isSurfaceIndicatorVisible = isVisible;
  }

  async setMeasurementLine(line: MeasurementLine | null): Promise<void> {
    this.scene.measurementLine = line;
  }

  async playClip(itemId: string, clipName: string, loop: boolean): Promise<void> {
    const clip = this.scene.items.get(itemId)?.clips.find(({ name }) => name === clipName);
    if (clip === undefined) return;
    const emitFinished = (): void => this.emitter.emit('clipFinished', itemId);
    this.scene.setPlayback(itemId, new SimulatedPlayback(clip, loop, emitFinished));
  }

  async pauseClip(itemId: string): Promise<void> {
    this.scene.items.get(itemId)?.playback?.pauseClip();
  }

  async resumeClip(itemId: string): Promise<void> {
    this.scene.items.get(itemId)?.playback?.resumeClip();
  }

  async stopClip(itemId: string): Promise<void> {
    this.scene.setPlayback(itemId, null);
  }

  async capturePhoto(outputUri: string, options: PhotoOptions = {}): Promise<void> {
    this.photoRequests.push(options);
    await this.fileStore.writeFile(outputUri, await this.media.encodePhoto(options));
  }

  async startVideo(outputUri: string, { hasAudio }: { hasAudio: boolean }): Promise<void> {
    if (this.recording !== null) throw new Error('startVideo was called during a recording');
    const stopRecording = this.media.startRecording();
    this.recording = { outputUri, hasAudio, startTimeMs: Date.now(), stopRecording };
  }

  async stopVideo(): Promise<{ durationSeconds: number }> {
    if (this.recording === null) throw new Error('stopVideo was called without a recording');
    const { outputUri, startTimeMs, stopRecording } = this.recording;
    const durationSeconds = (Date.now() - startTimeMs) / 1000;
    this.recording = null;
    await this.fileStore.writeFile(outputUri, await stopRecording());
    return { durationSeconds };
  }

  private resetSession(): void {
    this.tracking.resetTracking();
    this.getItems().forEach((item) => item.playback?.pauseClip());
    this.scene = new SimulatedScene();
    this.pendingWorldMap = null;
    this.camera.roomPose = INITIAL_ROOM_POSE;
  }

  private restorePendingWorldMap(): void {
    if (this.pendingWorldMap === null) return;
    const shift = this.scenario.hasAnchorShift ? ANCHOR_SHIFT : createPose([0, 0, 0]);
    this.camera.roomPose = multiplyPoses(shift, this.pendingWorldMap.roomPose);
    for (const [itemId, pose] of Object.entries(this.pendingWorldMap.anchors)) {
      this.scene.anchors.set(itemId, multiplyPoses(shift, pose));
    }
    this.pendingWorldMap = null;
  }
}
