import { createNanoEvents } from 'nanoevents';

import type { FakeFileStore } from '@/dev/FakeFileStore';
import type {
  ArCapabilities,
  ArEngineEvents,
  HitTestResult,
  ItemPoses,
  SessionFailure,
} from '@/types/arEngine';
import type { Ray, Vector3 } from '@/types/geometry';
import type { Surface } from '@/types/space';
import type { Unsubscribe } from '@/types/subscription';
import { AppError } from '@/utils/appError';
import { createPose, multiplyPoses } from '@/utils/pose';

import { DEFAULT_AR_SCENARIO, type ArScenario } from './arScenario';
import { transformPoint } from './rays';
import { INITIAL_ROOM_POSE, SimulatedCamera } from './SimulatedCamera';
import { getRoomSurfaces } from './simulatedRoom';
import { SimulatedScene } from './SimulatedScene';
import { SimulatedTracking } from './SimulatedTracking';
import { readWorldMap, writeWorldMap, type WorldMap } from './worldMapFile';

/** Transforms a saved world space to the restored one while `hasAnchorShift` is set. */
export const ANCHOR_SHIFT = createPose([0.4, 0.05, -0.3], 0.35);

/** Far below a phone's frame rate, because listeners draw with software WebGL. */
const CAMERA_EVENT_INTERVAL_MS = 200;

/** The part of FakeArEngine that covers the session's lifecycle, world maps and the camera. */
export class SimulatedSession {
  scenario = DEFAULT_AR_SCENARIO;
  scene = new SimulatedScene();
  sessionState: 'stopped' | 'running' | 'interrupted' | 'failed' = 'stopped';
  readonly camera = new SimulatedCamera();

  private pendingWorldMap: WorldMap | null = null;
  private cameraTimerId: ReturnType<typeof setInterval> | undefined;
  protected readonly emitter = createNanoEvents<ArEngineEvents>();
  private readonly tracking = new SimulatedTracking({
    emitter: this.emitter,
    getScenario: () => this.scenario,
    hasItemAnchor: () => this.scene.anchors.size > 0,
    onRelocalized: () => this.restorePendingWorldMap(),
  });

  constructor(protected readonly fileStore: FakeFileStore) {}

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
    if (this.sessionState === 'stopped') return;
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
    this.requireSession();
    this.resetSession();
    const sceneAtCall = this.scene;
    const worldMap = await readWorldMap(this.fileStore, worldMapUri);
    if (this.scene !== sceneAtCall) return;
    this.pendingWorldMap = worldMap;
    this.tracking.beginRelocalization();
  }

  retryRelocalization(): void {
    this.tracking.monitor.retryAttempt();
  }

  async getWorldMap(outputUri: string, itemIds: string[]): Promise<ItemPoses> {
    this.requireSession();
    const mappingStatus = this.tracking.getMappingStatus();
    if (mappingStatus !== 'mapped' && mappingStatus !== 'extending') {
      throw new AppError('mapNotReady', `mappingStatus is ${mappingStatus}`);
    }
    const anchors = this.scene.getAnchorPoses(itemIds);
    await writeWorldMap(this.fileStore, outputUri, { roomPose: this.camera.roomPose, anchors });
    return anchors;
  }

  async hitTest(x: number, y: number): Promise<HitTestResult | null> {
    this.requireSession();
    const { width, height } = this.camera.viewSize;
    const { left, top, right, bottom } = this.scenario.hitRectangle;
    const isInRectangle =
      x >= left * width && x <= right * width && y >= top * height && y <= bottom * height;
    if (!isInRectangle || !this.hasPlane()) return null;
    const position = this.camera.findSurfacePosition({ x, y });
    return position && { position };
  }

  async getScreenRay(x: number, y: number): Promise<Ray | null> {
    this.requireSession();
    return this.camera.getRay({ x, y });
  }

  async getCameraPosition(): Promise<Vector3> {
    this.requireSession();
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
    this.requireSession();
    if (!this.hasPlane()) return [];
    return getRoomSurfaces().map(({ alignment, boundary }) => ({
      alignment,
      boundary: boundary.map((point) => transformPoint(this.camera.roomPose, point)),
    }));
  }

  protected requireSession(): void {
    if (this.sessionState === 'stopped') throw new Error('The call requires a started session');
  }

  private resetSession(): void {
    this.tracking.resetTracking();
    this.scene.items.forEach((item) => item.playback?.pauseClip());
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
