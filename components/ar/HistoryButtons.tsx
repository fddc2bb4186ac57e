import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import type { LayoutStore } from '@/stores/layoutStore';

interface HistoryButtonsProps {
  layoutStore: LayoutStore;
  fill?: 'card' | 'inset';
}

/** Undo and Redo. They appear with the first edit. */
export function HistoryButtons({ layoutStore, fill }: HistoryButtonsProps): ReactElement | null {
  const { undoEdit, redoEdit } = layoutStore.getState();
  const canUndo = useStore(layoutStore, (layout) => layout.undoStack.length > 0);
  const canRedo = useStore(layoutStore, (layout) => layout.redoStack.length > 0);
  if (!canUndo && !canRedo) return null;
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        fill={fill}
        disabled={!canUndo}
        onPress={undoEdit}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        fill={fill}
        disabled={!canRedo}
        onPress={redoEdit}
      />
    </>
  );
}
