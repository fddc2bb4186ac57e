import type { ModelInspection, ModelInspector } from '@/types/modelInspector';
import { AppError } from '@/utils/appError';

import type { FakeFileStore } from './FakeFileStore';
import { FILE_SIGNATURES } from './fileSignatures';

export class FakeModelInspector implements ModelInspector {
  isSupported = true;
  outcome: 'success' | 'unreadable' | 'thumbnailFailure' = 'success';
  /** The result for every file that exists. */
  inspection: ModelInspection = { boundsMeters: [0.5, 0.8, 0.4], timelines: [] };
  readonly inspectedUris: string[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async inspectModel(modelUri: string): Promise<ModelInspection> {
    this.inspectedUris.push(modelUri);
    await this.requireReadableModel(modelUri);
    return this.inspection;
  }

  async writeThumbnail(modelUri: string, outputUri: string): Promise<void> {
    await this.requireReadableModel(modelUri);
    if (this.outcome === 'thumbnailFailure') throw new Error('outcome is thumbnailFailure');
    await this.fileStore.writeFile(outputUri, FILE_SIGNATURES.png);
  }

  private async requireReadableModel(modelUri: string): Promise<void> {
    if (!this.isSupported) throw new AppError('unsupportedDevice', 'isSupported is false');
    if (this.outcome === 'unreadable') {
      throw new AppError('unreadableModel', 'outcome is unreadable');
    }
    await this.fileStore.readFile(modelUri).catch((cause: unknown) => {
      throw new AppError('unreadableModel', `${modelUri} cannot be read`, { cause });
    });
  }
}
