import type { RootStackParamList } from '@/types/navigation';
import type { AppServices } from '@/types/services/appServices';
import type { PlacedItem } from '@/types/space';

import type { LayoutAnchoring } from './sessionReducer';

/** What an AR session starts from: a draft, a Space, or nothing. */
export interface SessionSource {
  spaceId: string | null;
  draftId: string | null;
  /** The model to start with, as if it had been picked from the tray. */
  modelId: string | null;
  items: PlacedItem[];
  anchoring: LayoutAnchoring;
  worldMapUri: string | null;
  thumbnailUri: string | null;
}

export function resolveSessionSource(
  { drafts, spaces, fileStore }: Pick<AppServices, 'drafts' | 'spaces' | 'fileStore'>,
  params: RootStackParamList['ArSession'] = {},
): SessionSource {
  const draft = params.draftId ? drafts.getDraft(params.draftId) : undefined;
  const spaceId = draft?.spaceId ?? params.spaceId;
  const space = spaceId ? spaces.getSpace(spaceId) : undefined;
  const { items = [], worldMapPath, thumbnailPath } = draft ?? space ?? {};
  const anchoringWithoutMap = items.length > 0 ? 'awaitingAlignment' : 'anchored';
  return {
    spaceId: space?.id ?? null,
    draftId: draft?.id ?? null,
    modelId: params.modelId ?? null,
    items,
    anchoring: worldMapPath ? 'awaitingWorldMap' : anchoringWithoutMap,
    worldMapUri: worldMapPath ? fileStore.getUri(worldMapPath) : null,
    thumbnailUri: thumbnailPath ? fileStore.getUri(thumbnailPath) : null,
  };
}
