import { createStore, type StoreApi } from 'zustand';

import { MAX_UNDO_STEP_COUNT } from '@/config/editing';
import {
  applyItemChanges,
  createItem,
  findDuplicatePose,
  translatePose,
  type ItemChanges,
} from '@/services/layout/itemEdits';
import type { Matrix4, PlanPoint } from '@/types/geometry';
import type { Model } from '@/types/model';
import type { PlacedItem } from '@/types/space';
import { getModelSize } from '@/utils/modelSize';

interface LayoutVersion {
  items: PlacedItem[];
  /** Identifies the edit that produced `items`. Undo and redo bring earlier revisions back. */
  revision: number;
}

interface LayoutData extends LayoutVersion {
  selectedItemId: string | null;
  undoStack: LayoutVersion[];
  redoStack: LayoutVersion[];
  /** Null when no revision matches what is stored. */
  savedRevision: number | null;
}

/** Each edit is one undo step. One that changes nothing, or names no item, is ignored. */
interface LayoutActions {
  /** Replaces the layout with saved items, and clears the selection and the history. */
  loadItems(items: PlacedItem[]): void;
  selectItem(itemId: string | null): void;
  /** Selects the new item. */
  addItem(modelId: string, transform: Matrix4): void;
  /** Clamps `scale` and `heightOffset`. A locked item keeps its position, rotation and size. */
  updateItem(itemId: string, changes: ItemChanges): void;
  /** `offset` is in meters along world X and Z. */
  nudgeItem(itemId: string, offset: PlanPoint): void;
  /** `angle` is in radians, counterclockwise seen from above. */
  rotateItem(itemId: string, angle: number): void;
  /** Adds an unlocked copy beside the original, and selects it. */
  duplicateItem(itemId: string): void;
  deleteItem(itemId: string): void;
  undoEdit(): void;
  redoEdit(): void;
  clearHistory(): void;
  /** Pass the `revision` that was read when the save began, so that later edits stay unsaved. */
  markSaved(revision: number): void;
  markUnsaved(): void;
  /**
   * Rewrites the items of every revision. It is no edit: it serves changes that undo must not
   * revert, such as a new coordinate frame.
   */
  rewriteHistory(rewriteItems: (items: PlacedItem[]) => PlacedItem[]): void;
}

export type LayoutState = LayoutData & LayoutActions;
export type LayoutStore = StoreApi<LayoutState>;

export interface LayoutStoreDependencies {
  createId(): string;
  getModel(modelId: string): Pick<Model, 'boundsMeters' | 'unitScale'> | undefined;
}

export function findItem(
  { items }: Pick<LayoutState, 'items'>,
  itemId: string | null,
): PlacedItem | undefined {
  return items.find((item) => item.id === itemId);
}

export function getSelectedItem(state: LayoutState): PlacedItem | undefined {
  return findItem(state, state.selectedItemId);
}

export function hasUnsavedEdits({ revision, savedRevision }: LayoutState): boolean {
  return revision !== savedRevision;
}

function createSavedLayout(items: PlacedItem[], revision: number): LayoutData {
  return {
    items,
    revision,
    savedRevision: revision,
    selectedItemId: null,
    undoStack: [],
    redoStack: [],
  };
}

/** The items that one AR session or floor plan edits. It knows nothing about how they are drawn. */
export function createLayoutStore({ createId, getModel }: LayoutStoreDependencies): LayoutStore {
  let lastRevision = 0;

  return createStore<LayoutState>((set, get) => {
    function getCurrentVersion(): LayoutVersion {
      return { items: get().items, revision: get().revision };
    }

    function getRemainingSelection(items: PlacedItem[]): string | null {
      return findItem({ items }, get().selectedItemId)?.id ?? null;
    }

    function commitEdit(items: PlacedItem[], selectedItemId = getRemainingSelection(items)): void {
      lastRevision += 1;
      const undoStack = [...get().undoStack, getCurrentVersion()].slice(-MAX_UNDO_STEP_COUNT);
      set({ items, revision: lastRevision, selectedItemId, undoStack, redoStack: [] });
    }

    function setHistory(
      undoStack: LayoutVersion[],
      version: LayoutVersion,
      redoStack: LayoutVersion[],
    ): void {
      const selectedItemId = getRemainingSelection(version.items);
      set({ ...version, selectedItemId, undoStack, redoStack });
    }

    function editItem(itemId: string, getChanges: (item: PlacedItem) => ItemChanges): void {
      const original = findItem(get(), itemId);
      if (!original) return;
      const editedItem = applyItemChanges(original, getChanges(original));
      if (JSON.stringify(editedItem) === JSON.stringify(original)) return;
      commitEdit(get().items.map((item) => (item === original ? editedItem : item)));
    }

    return {
      ...createSavedLayout([], lastRevision),

      loadItems(items) {
        lastRevision += 1;
        set(createSavedLayout(items, lastRevision));
      },
      selectItem: (itemId) => set({ selectedItemId: findItem(get(), itemId)?.id ?? null }),
      addItem(modelId, transform) {
        const item = createItem(createId(), modelId, transform);
        commitEdit([...get().items, item], item.id);
      },
      updateItem: (itemId, changes) => editItem(itemId, () => changes),
      nudgeItem: (itemId, offset) =>
        editItem(itemId, (item) => ({ transform: translatePose(item.transform, offset) })),
      rotateItem: (itemId, angle) =>
        editItem(itemId, (item) => ({ rotationY: item.rotationY + angle })),
      duplicateItem(itemId) {
        const original = findItem(get(), itemId);
        const model = original && getModel(original.modelId);
        if (!original || !model) return;
        const [widthMeters] = getModelSize(model, original.scale);
        const duplicate: PlacedItem = {
          ...original,
          id: createId(),
          transform: findDuplicatePose(original, widthMeters, get().items),
          anchorTransform: null,
          isLocked: false,
        };
        commitEdit([...get().items, duplicate], duplicate.id);
      },
      deleteItem(itemId) {
        if (findItem(get(), itemId)) commitEdit(get().items.filter((item) => item.id !== itemId));
      },
      undoEdit() {
        const { undoStack, redoStack } = get();
        if (undoStack.length === 0) return;
        const previousVersion = undoStack[undoStack.length - 1];
        setHistory(undoStack.slice(0, -1), previousVersion, [getCurrentVersion(), ...redoStack]);
      },
      redoEdit() {
        const { undoStack, redoStack } = get();
        if (redoStack.length === 0) return;
        setHistory([...undoStack, getCurrentVersion()], redoStack[0], redoStack.slice(1));
      },
      clearHistory: () => set({ undoStack: [], redoStack: [] }),
      markSaved: (revision) => set({ savedRevision: revision }),
      markUnsaved: () => set({ savedRevision: null }),
      rewriteHistory(rewriteItems) {
        const rewriteVersion = ({ items, revision }: LayoutVersion): LayoutVersion => ({
          items: rewriteItems(items),
          revision,
        });
        setHistory(
          get().undoStack.map(rewriteVersion),
          rewriteVersion(getCurrentVersion()),
          get().redoStack.map(rewriteVersion),
        );
      },
    };
  });
}
