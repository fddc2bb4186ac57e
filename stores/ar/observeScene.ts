import { createSceneSynchronizer, type SceneModel } from '@/services/ar/sceneSynchronizer';
import type { Unsubscribe } from '@/types/subscription';
import { hasErrorCode } from '@/utils/appError';

import { describeScene } from './describeScene';
import { excludeItems } from './sceneModels';
import type { SessionContext } from './sessionStore';

/** Keeps the engine's scene equal to the stores, so no action needs engine calls of its own. */
export function observeScene(context: SessionContext, hasPopInAnimation: boolean): Unsubscribe[] {
  const { services, sessionStore, layoutStore, reportError } = context;

  function handleItemError(itemId: string, error: unknown): void {
    if (hasErrorCode(error, 'unreadableModel')) excludeItems(context, (item) => item.id === itemId);
    reportError(error);
  }

  function handlePreviewError(model: SceneModel, error: unknown): void {
    const { tool, sceneModels } = sessionStore.getState();
    if (tool.name !== 'place' || sceneModels[tool.modelId] !== model) return;
    sessionStore.setState({ tool: { name: 'select' } });
    reportError(error);
  }

  const synchronizer = createSceneSynchronizer({
    engine: services.arEngine,
    hasPopInAnimation,
    onItemError: handleItemError,
    onPreviewError: handlePreviewError,
    onError: reportError,
  });

  function renderScene(): void {
    const canPlayClips = services.entitlement.hasProFeatures();
    synchronizer.renderScene(
      describeScene(sessionStore.getState(), layoutStore.getState(), canPlayClips),
    );
  }

  return [
    sessionStore.subscribe(renderScene),
    layoutStore.subscribe(renderScene),
    services.entitlement.subscribe(renderScene),
  ];
}
