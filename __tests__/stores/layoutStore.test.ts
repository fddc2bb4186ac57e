import { MAX_UNDO_STEP_COUNT } from '@/config/editing';
import { createItem } from '@/services/layout/itemEdits';
import { createLayoutStore, hasUnsavedEdits, type LayoutState } from '@/stores/layoutStore';
import type { PlacedItem } from '@/types/space';
import { createPose, getPosition } from '@/utils/pose';

function createLayoutWithChair(overrides: Partial<PlacedItem> = {}) {
  let idCount = 0;
  const { getState } = createLayoutStore({
    createId: () => `item-${(idCount += 1)}`,
    getModel: () => ({ boundsMeters: [1, 0.8, 0.6], unitScale: 1 }),
  });
  getState().loadItems([{ ...createItem('chair', 'model', createPose([0, 0, -2])), ...overrides }]);
  return getState;
}

function getRoundedPosition({ transform }: PlacedItem) {
  return getPosition(transform).map((coordinate) => Number(coordinate.toFixed(6)));
}

const EDITS: [string, (layout: LayoutState) => void][] = [
  ['addItem', (layout) => layout.addItem('model', createPose([1, 0, 0]))],
  ['a scale change', (layout) => layout.updateItem('chair', { scale: 2 })],
  ['a clip change', (layout) => layout.updateItem('chair', { activeClip: 'Wave' })],
  ['a lock', (layout) => layout.updateItem('chair', { isLocked: true })],
  ['nudgeItem', (layout) => layout.nudgeItem('chair', [0.05, 0])],
  ['rotateItem', (layout) => layout.rotateItem('chair', 1)],
  ['duplicateItem', (layout) => layout.duplicateItem('chair')],
  ['deleteItem', (layout) => layout.deleteItem('chair')],
];

describe('history', () => {
  it.each(EDITS)('undoes and redoes %s', (_name, applyEdit) => {
    const getLayout = createLayoutWithChair();
    const originalItems = getLayout().items;
    applyEdit(getLayout());
    const editedItems = getLayout().items;
    expect(editedItems).not.toEqual(originalItems);

    getLayout().undoEdit();
    expect(getLayout().items).toEqual(originalItems);
    getLayout().redoEdit();
    expect(getLayout().items).toEqual(editedItems);
  });

  it('clears the redo stack on a new edit', () => {
    const getLayout = createLayoutWithChair();
    getLayout().rotateItem('chair', 1);
    getLayout().undoEdit();
    getLayout().rotateItem('chair', 2);
    expect(getLayout().redoStack).toEqual([]);
  });

  it('records no step for an edit that changes nothing', () => {
    const getLayout = createLayoutWithChair();
    getLayout().updateItem('chair', { scale: 1 });
    getLayout().deleteItem('unknown');
    expect(getLayout().undoStack).toEqual([]);
  });

  it('keeps at most MAX_UNDO_STEP_COUNT steps', () => {
    const getLayout = createLayoutWithChair();
    for (let index = 0; index <= MAX_UNDO_STEP_COUNT; index += 1)
      getLayout().rotateItem('chair', 1);
    expect(getLayout().undoStack).toHaveLength(MAX_UNDO_STEP_COUNT);
  });

  it('clears the selection when undo removes the selected item', () => {
    const getLayout = createLayoutWithChair();
    getLayout().addItem('model', createPose([1, 0, 0]));
    expect(getLayout().selectedItemId).toBe('item-1');
    getLayout().undoEdit();
    expect(getLayout().selectedItemId).toBeNull();
  });

  it('keeps a rewriteHistory change after undo', () => {
    const getLayout = createLayoutWithChair();
    const transform = createPose([5, 0, 5]);
    getLayout().rotateItem('chair', 1);
    getLayout().rewriteHistory((items) => items.map((item) => ({ ...item, transform })));
    getLayout().undoEdit();
    expect(getLayout().items).toMatchObject([{ transform, rotationY: 0 }]);
  });
});

describe('hasUnsavedEdits', () => {
  it('is false again after undo returns to the saved revision', () => {
    const getLayout = createLayoutWithChair();
    getLayout().rotateItem('chair', 1);
    expect(hasUnsavedEdits(getLayout())).toBe(true);
    getLayout().undoEdit();
    expect(hasUnsavedEdits(getLayout())).toBe(false);
  });

  it('stays true for an edit made while a save was running', () => {
    const getLayout = createLayoutWithChair();
    const { revision } = getLayout();
    getLayout().rotateItem('chair', 1);
    getLayout().markSaved(revision);
    expect(hasUnsavedEdits(getLayout())).toBe(true);
  });
});

describe('updateItem', () => {
  it.each([
    [{ scale: 25 }, { scale: 10 }],
    [{ scale: 0.01 }, { scale: 0.1 }],
    [{ heightOffset: 3 }, { heightOffset: 2 }],
    [{ heightOffset: -1 }, { heightOffset: -0.5 }],
  ])('clamps %j to %j', (changes, expectedValues) => {
    const getLayout = createLayoutWithChair();
    getLayout().updateItem('chair', changes);
    expect(getLayout().items).toMatchObject([expectedValues]);
  });

  it('keeps the position, rotation and size of a locked item', () => {
    const getLayout = createLayoutWithChair({ isLocked: true });
    const originalItems = getLayout().items;
    getLayout().nudgeItem('chair', [1, 1]);
    getLayout().updateItem('chair', { scale: 2, heightOffset: 1, rotationY: 1 });
    expect(getLayout().items).toBe(originalItems);
  });
});

describe('duplicateItem', () => {
  it('offsets the copy along the scaled and rotated width of the original', () => {
    const getLayout = createLayoutWithChair({ scale: 2, rotationY: Math.PI / 2 });
    getLayout().duplicateItem('chair');
    expect(getRoundedPosition(getLayout().items[1])).toEqual([0, 0, -4.3]);
  });

  it('skips a position that an earlier copy occupies', () => {
    const getLayout = createLayoutWithChair();
    getLayout().duplicateItem('chair');
    getLayout().duplicateItem('chair');
    expect(getRoundedPosition(getLayout().items[2])).toEqual([2.3, 0, -2]);
  });

  it('gives the copy neither the lock nor the anchor of the original', () => {
    const anchorTransform = createPose([0, 0, -2]);
    const getLayout = createLayoutWithChair({ isLocked: true, anchorTransform });
    getLayout().duplicateItem('chair');
    expect(getLayout().items[1]).toMatchObject({ isLocked: false, anchorTransform: null });
  });
});
