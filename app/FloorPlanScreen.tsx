import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DetailsCard } from '@/components/floor-plan/DetailsCard';
import { PlanCanvas } from '@/components/floor-plan/PlanCanvas';
import { PlanTitleBar } from '@/components/floor-plan/PlanTitleBar';
import { ModelTray } from '@/components/library/ModelTray';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TitleBar } from '@/components/ui/TitleBar';
import { GUTTER, SPACING } from '@/config/designTokens';
import { FloorPlanContext } from '@/contexts/FloorPlanContext';
import { useOpenedFloorPlan } from '@/hooks/floor-plan/useOpenedFloorPlan';
import { useSpace } from '@/hooks/useStoredData';
import type { Model } from '@/types/model';
import type { RootScreenProps } from '@/types/navigation';
import type { Space } from '@/types/space';

interface PlanEditorProps {
  space: Space;
  draftId: string | undefined;
  onBack(): void;
}

function PlanEditor({ space, draftId, onBack }: PlanEditorProps): ReactElement {
  const plan = useOpenedFloorPlan(space, draftId);
  const insets = useSafeAreaInsets();
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  const openTray = (): void => setIsTrayOpen(true);
  const closeTray = (): void => setIsTrayOpen(false);

  function addModel(model: Model): void {
    closeTray();
    plan.addModel(model.id);
  }

  return (
    <FloorPlanContext value={plan}>
      <PlanTitleBar spaceName={space.name} onBack={onBack} />
      <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
        <PlanCanvas onAddItem={openTray} />
        <DetailsCard surfaces={space.surfaces} onAddItem={openTray} />
      </View>
      <ModelTray isOpen={isTrayOpen} onClose={closeTray} onPickModel={addModel} />
    </FloorPlanContext>
  );
}

export function FloorPlanScreen({ route, navigation }: RootScreenProps<'FloorPlan'>): ReactElement {
  const space = useSpace(route.params.spaceId);
  return (
    <ScreenFrame>
      {space ? (
        <PlanEditor space={space} draftId={route.params.draftId} onBack={navigation.goBack} />
      ) : (
        <>
          <TitleBar title="Floor plan" onBack={navigation.goBack} />
          <EmptyState
            icon="map"
            title="This Space was deleted"
            message="Go back to choose another one."
          />
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.xs, paddingHorizontal: GUTTER },
});
