import type { PlacedItem } from '@/types/space';

import type { SessionContext, SessionState } from './sessionStore';

/** Makes the models available to the scene in one update. Resolves with those that were found. */
async function loadSceneModels(
  { services: { models }, sessionStore }: SessionContext,
  modelIds: string[],
): Promise<SessionState['sceneModels']> {
  const foundModels: SessionState['sceneModels'] = {};
  await Promise.all(
    modelIds.map(async (modelId) => {
      const model = models.getModel(modelId);
      const modelUri = await models.getModelUri(modelId);
      if (!model || modelUri === null) return;
      foundModels[modelId] = { modelUri, unitScale: model.unitScale, clips: model.clips };
    }),
  );
  sessionStore.setState(({ sceneModels }) => ({ sceneModels: { ...sceneModels, ...foundModels } }));
  return foundModels;
}

/** Resolves with false if the model or its file is missing. */
export async function loadSceneModel(context: SessionContext, modelId: string): Promise<boolean> {
  return modelId in (await loadSceneModels(context, [modelId]));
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
  await loadSceneModels(context, [...modelIds]);
  const { sceneModels } = context.sessionStore.getState();
  excludeItems(context, (item) => !sceneModels[item.modelId]);
}
