import { type ReactElement, useState } from 'react';

import { PanelHeader } from '@/components/ar/ControlPanel';
import { IconButton } from '@/components/ui/IconButton';
import { useCanvasState, useFloorPlan, usePlanLayout } from '@/hooks/floor-plan/useFloorPlan';
import { useModels, useSettings } from '@/hooks/useStoredData';
import { getItemName } from '@/services/layout/itemNames';
import { formatItemSize, getFootprint } from '@/services/planning/footprints';
import type { PlacedItem, Surface } from '@/types/space';

import { FitNotice } from './FitNotice';
import { ItemTile } from './ItemTile';
import { ItemTools, StepTools } from './ItemTools';
import { StatusLine } from './StatusLine';

interface ItemDetailsProps {
  item: PlacedItem;
  surfaces: Surface[];
}

/** The only part of the card that a drag re-renders. */
function LiveFitNotice({ item, surfaces }: ItemDetailsProps): ReactElement {
  const items = usePlanLayout((layout) => layout.items);
  const draggedItem = useCanvasState((canvas) => canvas.draggedItem);
  return <FitNotice item={draggedItem ?? item} items={items} surfaces={surfaces} />;
}

export function ItemDetails({ item, surfaces }: ItemDetailsProps): ReactElement {
  const { selectItem } = useFloorPlan().layoutStore.getState();
  const items = usePlanLayout((layout) => layout.items);
  const footprint = getFootprint(item, useModels());
  const { units } = useSettings();
  const [areStepsOpen, setAreStepsOpen] = useState(false);

  return (
    <>
      <PanelHeader
        picture={<ItemTile model={footprint.model} />}
        title={getItemName(item, items, footprint.name)}
        subtitle={formatItemSize(footprint, units)}
      >
        {areStepsOpen ? (
          <IconButton
            icon="close"
            label="Close Nudge"
            fill="inset"
            onPress={() => setAreStepsOpen(false)}
          />
        ) : (
          <IconButton icon="checkmark" label="Done" fill="inset" onPress={() => selectItem(null)} />
        )}
      </PanelHeader>
      {footprint.model ? (
        <LiveFitNotice item={item} surfaces={surfaces} />
      ) : (
        <StatusLine message="No longer in your Library" isWarning />
      )}
      {areStepsOpen ? (
        <StepTools footprint={footprint} />
      ) : (
        <ItemTools footprint={footprint} onOpenSteps={() => setAreStepsOpen(true)} />
      )}
    </>
  );
}
