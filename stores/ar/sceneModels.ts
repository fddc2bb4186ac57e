import type { PlacedItem } from '@/types/space';

import type { SessionContext } from './sessionStore';

/** Makes the model available to the scene. Resolves with false if it or its file is missing. */
export async function loadSceneModel(
  { services: { models }, sessionStore }: SessionContext,
  modelId: string,
): Promise<boolean> {
  const model = models.getModel(modelId);
  const modelUri = await models.getModelUri(modelId);
  if (!model || modelUri === null) return false;
  const sceneModel = { modelUri, unitScale: model.unitScale, clips: model.clips };
  sessionStore.setState(({ sceneModels }) => ({
    sceneModels: { ...sceneModels, [modelId]: sceneModel },
  }));
  return true;
}

/** Takes items out of the layout and its history. Those that were stored keep their records. */
export function excludeItems(
  { source, sessionStore, layoutStore }: SessionContext,
  isExcluded: (item: PlacedItem) => boolean,
): void {
  const { items, rewriteHistory } = layoutStore.getState();
  const storedItems = items
    .filter(isExcluded)
    .filter((item) => source.items.some(({ id }) => id === item.id));
  rewriteHistory((versionItems) => versionItems.filter((item) => !isExcluded(item)));
  sessionStore.setState(({ unrestoredItems }) => ({
    unrestoredItems: [...unrestoredItems, ...storedItems],
  }));
}

export async function loadLayoutModels(context: SessionContext): Promise<void> {
  const modelIds = new Set(context.layoutStore.getState().items.map((item) => item.modelId));
  await Promise.all([...modelIds].map((modelId) => loadSceneModel(context, modelId)));
  const { sceneModels } = context.sessionStore.getState();
  excludeItems(context, (item) => !sceneModels[item.modelId]);
}
