import { isDraftOutdated } from '@/services/drafts/outdatedDraft';
import type { RootStackParamList } from '@/types/navigation';
import type { AppServices } from '@/types/services/appServices';
import type { Draft, PlacedItem, Space } from '@/types/space';

import type { LayoutAnchoring } from './sessionReducer';

/** What an AR session starts from: a draft, a Space, or nothing. */
export interface SessionSource {
  spaceId: string | null;
  draftId: string | null;
  /** True if the draft has a world map of its own. */
  hasDraftScan: boolean;
  isDraftOutdated: boolean;
  /** The model to start with, as if it had been picked from the tray. */
  modelId: string | null;
  items: PlacedItem[];
  anchoring: LayoutAnchoring;
  worldMapUri: string | null;
  thumbnailUri: string | null;
}

/** The anchors of a draft that has no world map are in the one that its Space had at the time. */
function canUseSpaceScan(draft: Draft, space: Space | undefined): boolean {
  const hasAnchor = draft.items.some((item) => item.anchorTransform !== null);
  return draft.worldMapPath === null && hasAnchor && !isDraftOutdated(draft, space);
}

export function resolveSessionSource(
  { drafts, spaces, fileStore }: Pick<AppServices, 'drafts' | 'spaces' | 'fileStore'>,
  params: RootStackParamList['ArSession'] = {},
): SessionSource {
  const draft = params.draftId ? drafts.getDraft(params.draftId) : undefined;
  const spaceId = draft?.spaceId ?? params.spaceId;
  const space = spaceId ? spaces.getSpace(spaceId) : undefined;
  const { items = [] } = draft ?? space ?? {};
  const scanRecord = draft && !canUseSpaceScan(draft, space) ? draft : space;
  const { worldMapPath, thumbnailPath } = scanRecord ?? {};
  const anchoringWithoutMap = items.length > 0 ? 'awaitingAlignment' : 'anchored';
  return {
    spaceId: space?.id ?? null,
    draftId: draft?.id ?? null,
    hasDraftScan: Boolean(draft?.worldMapPath),
    isDraftOutdated: isDraftOutdated(draft, space),
    modelId: params.modelId ?? null,
    items,
    anchoring: worldMapPath ? 'awaitingWorldMap' : anchoringWithoutMap,
    worldMapUri: worldMapPath ? fileStore.getUri(worldMapPath) : null,
    thumbnailUri: thumbnailPath ? fileStore.getUri(thumbnailPath) : null,
  };
}
