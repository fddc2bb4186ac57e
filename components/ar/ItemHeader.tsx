import type { ReactElement, ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import { useSessionState } from '@/hooks/ar/useArSession';
import { useSettings } from '@/hooks/useStoredData';
import type { Model } from '@/types/model';
import type { PlacedItem } from '@/types/space';
import { formatPercentage } from '@/utils/formatting';
import { getModelSize } from '@/utils/modelSize';
import { formatDimensions } from '@/utils/units';

import { PanelHeader } from './ControlPanel';
import { ModelTile } from './ModelTile';

interface ItemHeaderProps {
  item: PlacedItem;
  model: Model;
  children: ReactNode;
}

/** The item's name, size and scale. It is the only part of the screen that a pinch re-renders. */
export function ItemHeader({ item, model, children }: ItemHeaderProps): ReactElement {
  const { units } = useSettings();
  const scale = useSessionState((state) => state.liveAdjustments.scale ?? item.scale);
  return (
    <PanelHeader
      picture={<ModelTile model={model} />}
      title={model.name}
      subtitle={formatDimensions(getModelSize(model, scale), units)}
      tag={
        <Tag
          label={formatPercentage(scale)}
          icon={item.isLocked ? 'lock-closed' : undefined}
          hue={scale === 1 ? 'accent' : 'warning'}
        />
      }
    >
      {children}
    </PanelHeader>
  );
}
