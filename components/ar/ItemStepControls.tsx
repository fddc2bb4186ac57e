import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ToolButton } from '@/components/ui/ToolButton';
import { HEIGHT_STEP_METERS, ROTATION_STEP_RADIANS, SCALE_STEP } from '@/config/editing';
import { useArSession } from '@/hooks/ar/useArSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSettings } from '@/hooks/useStoredData';
import { addStep } from '@/services/layout/itemEdits';
import type { PlacedItem } from '@/types/space';
import { formatPercentage } from '@/utils/formatting';
import { formatLength } from '@/utils/units';

import { ToolRow } from './ControlPanel';
import { ItemFitNotice } from './ItemFitNotice';
import { MoveButtons } from './MoveButtons';

interface StepButton {
  label: string;
  icon: IconName;
  field: 'scale' | 'heightOffset';
  step: number;
}

const STEP_BUTTONS: StepButton[] = [
  { label: 'Smaller', icon: 'remove-circle-outline', field: 'scale', step: -SCALE_STEP },
  { label: 'Larger', icon: 'add-circle-outline', field: 'scale', step: SCALE_STEP },
  { label: 'Raise', icon: 'chevron-up', field: 'heightOffset', step: HEIGHT_STEP_METERS },
  { label: 'Lower', icon: 'chevron-down', field: 'heightOffset', step: -HEIGHT_STEP_METERS },
];

export function ItemStepControls({ item }: { item: PlacedItem }): ReactElement {
  const { items, tools, layoutStore } = useArSession();
  const { updateItem, rotateItem, deleteItem } = layoutStore.getState();
  const heightLabel = formatLength(item.heightOffset, useSettings().units);
  useAnnouncement(`Size ${formatPercentage(item.scale)}, height ${heightLabel}`);

  return (
    <View>
      <ItemFitNotice item={item} />
      <MoveButtons
        rotationStep={ROTATION_STEP_RADIANS}
        disabled={item.isLocked}
        onNudge={(direction) => items.nudgeItem(item.id, direction)}
        onRotate={(angle) => rotateItem(item.id, angle)}
      />
      <ToolRow>
        {STEP_BUTTONS.map(({ label, icon, field, step }) => (
          <ToolButton
            key={label}
            icon={icon}
            label={label}
            disabled={item.isLocked}
            onPress={() => updateItem(item.id, { [field]: addStep(item[field], step) })}
          />
        ))}
        <ToolButton
          icon="trash-outline"
          label="Delete"
          isDestructive
          onPress={() => deleteItem(item.id)}
        />
        <ToolButton
          icon="ellipsis-horizontal"
          label="More"
          aria-label="More tools"
          onPress={tools.openItemTools}
        />
      </ToolRow>
    </View>
  );
}
