import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoveButtons } from '@/components/ar/MoveButtons';
import { ToolButton } from '@/components/ui/ToolButton';
import { SPACING } from '@/config/designTokens';
import { ROTATION_STEP_RADIANS } from '@/config/editing';
import { useFloorPlan, useFootprints } from '@/hooks/floor-plan/useFloorPlan';
import { getNudgeOffset } from '@/services/layout/nudgeOffset';
import type { Footprint } from '@/services/planning/footprints';
import { findRestingEdit, getSteppedRotation } from '@/services/planning/planEdits';

const DIRECTION_LABELS = { away: 'Up', closer: 'Down' };
const CLOCKWISE_QUARTER_TURN_RADIANS = -Math.PI / 2;

interface ItemToolsProps {
  footprint: Footprint;
}

export function StepTools({ footprint: { item } }: ItemToolsProps): ReactElement {
  const { layoutStore, planYaw } = useFloorPlan();
  const { nudgeItem, updateItem } = layoutStore.getState();
  return (
    <MoveButtons
      rotationStep={ROTATION_STEP_RADIANS}
      directionLabels={DIRECTION_LABELS}
      disabled={item.isLocked}
      onNudge={(direction) => nudgeItem(item.id, getNudgeOffset(direction, planYaw))}
      onRotate={(step) =>
        updateItem(item.id, { rotationY: getSteppedRotation(item, step, planYaw) })
      }
    />
  );
}

function RestingButton({ footprint }: ItemToolsProps): ReactElement | null {
  const { layoutStore, room } = useFloorPlan();
  const edit = findRestingEdit(footprint, useFootprints(), room);
  if (edit === null || footprint.item.isLocked) return null;
  return (
    <ToolButton
      icon={edit.direction === 'up' ? 'arrow-up-circle-outline' : 'arrow-down-circle-outline'}
      label={edit.direction === 'up' ? 'On top' : 'Lower'}
      onPress={() => layoutStore.getState().updateItem(footprint.item.id, edit.changes)}
    />
  );
}

export function ItemTools(props: ItemToolsProps & { onOpenSteps(): void }): ReactElement {
  const { item, model } = props.footprint;
  const { layoutStore, planYaw, view } = useFloorPlan();
  const { updateItem, duplicateItem, deleteItem } = layoutStore.getState();

  function rotateClockwise(): void {
    const rotationY = getSteppedRotation(item, CLOCKWISE_QUARTER_TURN_RADIANS, planYaw);
    updateItem(item.id, { rotationY });
  }

  function duplicateSelection(): void {
    duplicateItem(item.id);
    view.revealSelection();
  }

  return (
    <View style={styles.toolRow}>
      <ToolButton
        icon="move"
        label="Nudge"
        disabled={item.isLocked}
        onPress={() => props.onOpenSteps()}
      />
      <ToolButton
        icon="refresh"
        label="Rotate"
        disabled={item.isLocked}
        onPress={rotateClockwise}
      />
      <RestingButton footprint={props.footprint} />
      <ToolButton
        icon="copy-outline"
        label="Duplicate"
        disabled={model === undefined}
        onPress={duplicateSelection}
      />
      <ToolButton
        icon={item.isLocked ? 'lock-closed' : 'lock-open-outline'}
        label={item.isLocked ? 'Unlock' : 'Lock'}
        onPress={() => updateItem(item.id, { isLocked: !item.isLocked })}
      />
      <ToolButton
        icon="trash-outline"
        label="Delete"
        isDestructive
        onPress={() => deleteItem(item.id)}
      />
    </View>
  );
}

// Six tools fit a 320-point screen only by using some of the card's padding.
const styles = StyleSheet.create({
  toolRow: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
});
