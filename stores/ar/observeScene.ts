import { shallow } from 'zustand/vanilla/shallow';

import {
  createSceneSynchronizer,
  type Scene,
  type SceneModel,
} from '@/services/ar/sceneSynchronizer';
import { getSelectedItem, type LayoutState } from '@/stores/layoutStore';
import type { Unsubscribe } from '@/types/subscription';
import { hasErrorCode } from '@/utils/appError';

import { describeScene } from './describeScene';
import { excludeItems } from './sceneModels';
import type { SessionContext, SessionState } from './sessionStore';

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

  function describeLayout(layout: LayoutState): Scene {
    return describeScene(sessionStore.getState(), layout, services.entitlement.hasProFeatures());
  }

  function renderScene(): void {
    synchronizer.renderScene(describeLayout(layoutStore.getState()));
  }

  function renderSelectedItem(): void {
    const layout = layoutStore.getState();
    const item = getSelectedItem(layout);
    if (item) describeLayout({ ...layout, items: [item] }).items.forEach(synchronizer.renderItem);
  }

  /** `liveAdjustments` changes on every frame of a gesture, and affects only the selected item. */
  function handleSessionChange(session: SessionState, previous: SessionState): void {
    const { liveAdjustments } = session;
    const hasOtherChanges = !shallow(session, { ...previous, liveAdjustments });
    if (hasOtherChanges) renderScene();
    else renderSelectedItem();
  }

  return [
    sessionStore.subscribe(handleSessionChange),
    layoutStore.subscribe(renderScene),
    services.entitlement.subscribe(renderScene),
  ];
}
