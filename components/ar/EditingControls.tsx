import { type ReactElement, useState } from 'react';

import { ModelTray } from '@/components/library/ModelTray';
import { useArSession, useLayoutState, useSessionState } from '@/hooks/ar/useArSession';
import { getSelectedItem } from '@/stores/layoutStore';
import type { Model } from '@/types/model';

import { EdgeControls } from './EdgeControls';
import { ItemListPanel } from './ItemListPanel';
import { MeasurePanel } from './MeasurePanel';
import { PlacementPanel } from './PlacementPanel';
import { QuickTray } from './QuickTray';
import { SelectionPanel } from './SelectionPanel';

function ToolPanel({ onOpenLibrary }: { onOpenLibrary(): void }): ReactElement {
  const tool = useSessionState((state) => state.tool);
  const selectedItem = useLayoutState(getSelectedItem);

  if (tool.name === 'place') return <PlacementPanel modelId={tool.modelId} />;
  if (tool.name === 'measure')
    return <MeasurePanel line={tool.line} isComplete={tool.isComplete} />;
  if (tool.name === 'itemList') return <ItemListPanel />;
  if (selectedItem) return <SelectionPanel key={selectedItem.id} item={selectedItem} />;
  return <QuickTray onOpenLibrary={onOpenLibrary} />;
}

/** The Library stays open in every phase, because fetching a file can interrupt the session. */
export function EditingControls(): ReactElement {
  const { tools } = useArSession();
  const isEditing = useSessionState((state) => state.phase === 'editing');
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);

  function pickModel(model: Model): void {
    setIsLibraryOpen(false);
    tools.pickModel(model.id);
  }

  return (
    <>
      {isEditing && <EdgeControls />}
      {isEditing && <ToolPanel onOpenLibrary={() => setIsLibraryOpen(true)} />}
      <ModelTray
        isOpen={isLibraryOpen}
        onClose={() => setIsLibraryOpen(false)}
        onPickModel={pickModel}
      />
    </>
  );
}
