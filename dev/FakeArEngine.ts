import type {
  ArEngine,
  ItemPoses,
  ItemUpdate,
  MeasurementLine,
  PhotoOptions,
  PlaceOptions,
  PreviewModel,
} from '@/types/arEngine';
import type { Matrix4, ScreenPoint } from '@/types/geometry';

import type { ArMedia, StopRecording } from './ar/arMedia';
import { SimulatedPlayback } from './ar/SimulatedPlayback';
import { getItemCenter, type SimulatedItem } from './ar/SimulatedScene';
import { SimulatedSession } from './ar/SimulatedSession';
import type { FakeFileStore } from './FakeFileStore';

/** On a phone, a shorter recording has no frame and fails. */
const MIN_VIDEO_DURATION_SECONDS = 0.15;

interface Recording {
  outputUri: string;
  hasAudio: boolean;
  startTimeMs: number;
  stopRecording: StopRecording;
}

/** An AR session in a simulated room. Its public members beyond ArEngine are for tests. */
export class FakeArEngine extends SimulatedSession implements ArEngine {
  recording: Recording | null = null;
  readonly photoRequests: PhotoOptions[] = [];

  constructor(
    fileStore: FakeFileStore,
    private readonly media: ArMedia,
  ) {
    super(fileStore);
  }

  /** In placement order. */
  getItems(): SimulatedItem[] {
    return [...this.scene.items.values()];
  }

  /** The screen point of the center of the item's box. */
  getItemScreenPoint(itemId: string): ScreenPoint {
    const item = this.scene.items.get(itemId);
    if (item === undefined) throw new Error(`The scene has no item with itemId ${itemId}`);
    return this.camera.projectPoint(getItemCenter(item));
  }

  async findItemAtPoint(x: number, y: number): Promise<string | null> {
    this.requireSession();
    return this.scene.findNearestItemId(this.camera.getRay({ x, y }));
  }

  async getItemPoses(): Promise<ItemPoses> {
    this.requireSession();
    return this.scene.getAnchorPoses();
  }

  async place(modelUri: string, pose: Matrix4, options: PlaceOptions): Promise<void> {
    this.requireSession();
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
    this.requireSession();
    this.photoRequests.push(options);
    await this.fileStore.writeFile(outputUri, await this.media.encodePhoto(options));
  }

  async startVideo(outputUri: string, { hasAudio }: { hasAudio: boolean }): Promise<void> {
    this.requireSession();
    if (this.recording !== null) throw new Error('startVideo was called during a recording');
    const stopRecording = this.media.startRecording();
    this.recording = { outputUri, hasAudio, startTimeMs: Date.now(), stopRecording };
  }

  async stopVideo(): Promise<{ durationSeconds: number }> {
    if (this.recording === null) throw new Error('stopVideo was called without a recording');
    const { outputUri, startTimeMs, stopRecording } = this.recording;
    const durationSeconds = (Date.now() - startTimeMs) / 1000;
    this.recording = null;
    const bytes = await stopRecording();
    if (durationSeconds < MIN_VIDEO_DURATION_SECONDS) {
      throw new Error(`A recording with durationSeconds ${durationSeconds} has no frame`);
    }
    await this.fileStore.writeFile(outputUri, bytes);
    return { durationSeconds };
  }
}
