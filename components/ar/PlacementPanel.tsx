import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useArSession } from '@/hooks/ar/useArSession';
import { useModel, useSettings } from '@/hooks/useStoredData';
import { getModelSize } from '@/utils/modelSize';
import { formatDimensions } from '@/utils/units';

import { ControlPanel, PanelHeader } from './ControlPanel';
import { ModelTile } from './ModelTile';

export function PlacementPanel({ modelId }: { modelId: string }): ReactElement | null {
  const { tools } = useArSession();
  const { units } = useSettings();
  const model = useModel(modelId);
  if (!model) return null;

  return (
    <ControlPanel>
      <PanelHeader
        picture={<ModelTile model={model} />}
        title={model.name}
        subtitle={formatDimensions(getModelSize(model), units)}
      >
        <IconButton icon="close" label="Cancel placing" fill="inset" onPress={tools.closeTool} />
      </PanelHeader>
      <ActionButton label="Place" icon="arrow-down" onPress={() => tools.placeModel()} />
      <Typography variant="footnote" tone="secondaryText" isCentered>
        Or tap the spot where it should stand
      </Typography>
    </ControlPanel>
  );
}
