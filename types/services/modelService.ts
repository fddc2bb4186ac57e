import type { AnimationClip, Model, UserModel } from '../model';
import type { StagedModel } from '../stagedModel';
import type { Subscribable } from '../subscription';

export interface ModelUsage {
  /** In Spaces only. */
  placementCount: number;
  spaceCount: number;
  isInDraft: boolean;
}

export interface ModelService extends Subscribable {
  /** Built-in models in catalog order, then the user's, newest first. */
  getModels(): Model[];
  getModel(modelId: string): Model | undefined;
  /** The local URI of the model's file, or null if the model or its file is missing. */
  getModelUri(modelId: string): Promise<string | null>;
  getUsage(modelId: string): ModelUsage;
  canImportModel(): boolean;

  /**
   * Shortens a long name and adds " (2)" to a taken one. Each timeline becomes a clip. Rejects
   * with 'importLimit' or, for a captured model, 'proRequired'.
   */
  addModel(name: string, source: UserModel['source'], staged: StagedModel): Promise<UserModel>;
  /** Adds " (2)" to a taken name. Rejects with 'invalidName'. */
  renameModel(modelId: string, name: string): Promise<UserModel>;
  setUnitScale(modelId: string, unitScale: number): Promise<UserModel>;
  /** An item whose clip was renamed or removed gets the closest remaining one. */
  setClips(modelId: string, clips: AnimationClip[]): Promise<UserModel>;
  /** Also removes the model's placements from all Spaces and drafts. */
  deleteModel(modelId: string): Promise<void>;
}
