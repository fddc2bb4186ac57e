import { type ClipPlayback, EMPTY_SCENE, type Scene } from '@/services/ar/sceneSynchronizer';
import { alignItems } from '@/services/layout/alignment';
import type { LayoutState } from '@/stores/layoutStore';
import type { PlacedItem } from '@/types/space';

import type { SessionState } from './sessionStore';

function getVisibleItems(
  { anchoring, alignment }: SessionState,
  items: PlacedItem[],
): PlacedItem[] {
  if (alignment) return alignItems(items, alignment);
  return anchoring === 'anchored' ? items : [];
}

function getClipPlayback(item: PlacedItem, session: SessionState): ClipPlayback | null {
  if (item.activeClip === null) return null;
  const unfinishedState = item.isClipPaused ? 'paused' : 'playing';
  const state = session.finishedClipItemIds.includes(item.id) ? 'finished' : unfinishedState;
  return { clipName: item.activeClip, loop: item.loop, state };
}

export function describeScene(
  session: SessionState,
  layout: LayoutState,
  canPlayClips: boolean,
): Scene {
  const { phase, tool, sceneModels } = session;
  if (phase === 'coaching') return EMPTY_SCENE;

  const items = getVisibleItems(session, layout.items).flatMap((item) => {
    const model = sceneModels[item.modelId];
    // A stored item can name a clip that has been renamed since.
    const hasClip = model?.clips.some((clip) => clip.name === item.activeClip);
    const playback = canPlayClips && hasClip ? getClipPlayback(item, session) : null;
    return model ? [{ ...item, model, playback, isPoseProvisional: phase === 'aligning' }] : [];
  });
  if (phase !== 'editing') return { ...EMPTY_SCENE, items };

  return {
    items,
    selectedItemId: layout.selectedItemId,
    previewModel: tool.name === 'place' ? (sceneModels[tool.modelId] ?? null) : null,
    isSurfaceIndicatorVisible:
      tool.name === 'place' || tool.name === 'measure' || items.length === 0,
    measurementLine: tool.name === 'measure' ? tool.line : null,
  };
}
