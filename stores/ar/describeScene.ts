import {
  type ClipPlayback,
  EMPTY_SCENE,
  type Scene,
  type SceneModel,
} from '@/services/ar/sceneSynchronizer';
import { alignItems } from '@/services/layout/alignment';
import type { LayoutState } from '@/stores/layoutStore';
import type { PlacedItem } from '@/types/space';

import type { SessionState } from './sessionStore';

function getVisibleItems(session: SessionState, layout: LayoutState): PlacedItem[] {
  if (session.alignment) return alignItems(layout.items, session.alignment);
  if (session.anchoring !== 'anchored') return [];
  return layout.items.map((item) =>
    item.id === layout.selectedItemId ? { ...item, ...session.liveAdjustments } : item,
  );
}

function getClipPlayback(
  item: PlacedItem,
  model: SceneModel,
  session: SessionState,
): ClipPlayback | null {
  // A stored item can name a clip that has been renamed since.
  const clip = model.clips.find(({ name }) => name === item.activeClip);
  if (!clip) return null;
  const unfinishedState = item.isClipPaused ? 'paused' : 'playing';
  const state = session.finishedClipItemIds.includes(item.id) ? 'finished' : unfinishedState;
  return { clipName: clip.name, loop: item.loop, state };
}

export function describeScene(
  session: SessionState,
  layout: LayoutState,
  canPlayClips: boolean,
): Scene {
  const { phase, anchoring, tool, sceneModels } = session;
  if (phase === 'coaching') return EMPTY_SCENE;

  const isPoseProvisional = phase === 'aligning';
  const items = getVisibleItems(session, layout).flatMap((item) => {
    const model = sceneModels[item.modelId];
    if (!model) return [];
    const playback = canPlayClips ? getClipPlayback(item, model, session) : null;
    const { id, transform, scale, heightOffset, rotationY } = item;
    return [{ id, transform, scale, heightOffset, rotationY, model, playback, isPoseProvisional }];
  });
  if (phase !== 'editing') {
    return { ...EMPTY_SCENE, items, isSurfaceIndicatorVisible: anchoring !== 'anchored' };
  }

  return {
    items,
    selectedItemId: layout.selectedItemId,
    previewModel: tool.name === 'place' ? (sceneModels[tool.modelId] ?? null) : null,
    isSurfaceIndicatorVisible:
      tool.name === 'place' || tool.name === 'measure' || items.length === 0,
    measurementLine: tool.name === 'measure' ? tool.line : null,
  };
}
