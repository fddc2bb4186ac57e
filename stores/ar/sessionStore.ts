import { createStore, type StoreApi } from 'zustand';

import type { SceneModel } from '@/services/ar/sceneSynchronizer';
import {
  createSessionStatus,
  reduceSession,
  type SessionEvent,
  type SessionStatus,
} from '@/services/ar/sessionReducer';
import type { SessionSource } from '@/services/ar/sessionSource';
import type { Alignment } from '@/services/layout/alignment';
import { hasUnsavedEdits, type LayoutState, type LayoutStore } from '@/stores/layoutStore';
import type { ToastState } from '@/stores/toastStore';
import type { ItemAdjustments, MeasurementLine } from '@/types/arEngine';
import type { ViewSize } from '@/types/geometry';
import type { AppServices } from '@/types/services/appServices';
import type { PlacedItem, Surface } from '@/types/space';

/** Decides what a tap on the camera view does, and which panel is open. */
export type SessionTool =
  | { name: 'select' | 'itemList' }
  | { name: 'place'; modelId: string }
  | { name: 'measure'; line: MeasurementLine | null; isComplete: boolean };

export interface SessionState extends SessionStatus {
  /** The Space that "Update" writes to. */
  spaceId: string | null;
  /** As last typed, so that the user can close the Save sheet to scan more. */
  newSpaceName: string;
  /** Items whose model is missing or unreadable. They are not shown, and Update keeps them. */
  unrestoredItems: PlacedItem[];
  /** By model id. */
  sceneModels: Partial<Record<string, SceneModel>>;
  tool: SessionTool;
  /** Set while the layout is being placed by hand. */
  alignment: Alignment | null;
  /** The selected item's values during a gesture, before they are committed to the layout. */
  liveAdjustments: Partial<ItemAdjustments>;
  finishedClipItemIds: string[];
  /** As of the last selection or edit. */
  surfaces: Surface[];
  isRecording: boolean;
  viewSize: ViewSize;
}

export type SessionStore = StoreApi<SessionState>;

/** What every group of session actions works with. */
export interface SessionContext extends Pick<ToastState, 'showToast'> {
  services: AppServices;
  source: SessionSource;
  sessionStore: SessionStore;
  layoutStore: LayoutStore;
  reportError(error: unknown): void;
}

export function createSessionStore(
  { anchoring, spaceId }: SessionSource,
  viewSize: ViewSize,
): SessionStore {
  return createStore<SessionState>(() => ({
    ...createSessionStatus(anchoring),
    spaceId,
    newSpaceName: '',
    unrestoredItems: [],
    sceneModels: {},
    tool: { name: 'select' },
    alignment: null,
    liveAdjustments: {},
    finishedClipItemIds: [],
    surfaces: [],
    isRecording: false,
    viewSize,
  }));
}

export function dispatchSessionEvent(sessionStore: SessionStore, event: SessionEvent): void {
  sessionStore.setState((state) => reduceSession(state, event));
}

/** A new session whose items were all deleted again has nothing to lose. */
export function hasUnsavedWork(layout: LayoutState, spaceId: string | null): boolean {
  return hasUnsavedEdits(layout) && (layout.items.length > 0 || spaceId !== null);
}
