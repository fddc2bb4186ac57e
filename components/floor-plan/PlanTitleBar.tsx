import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { TitleBar } from '@/components/ui/TitleBar';
import { useFloorPlan, usePlanLayout } from '@/hooks/floor-plan/useFloorPlan';
import { usePlanSaveFlow } from '@/hooks/floor-plan/usePlanSaveFlow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useStoredData';
import { sharePlanPdf } from '@/services/planning/pdf/sharePlanPdf';
import { hasUnsavedEdits } from '@/stores/layoutStore';

interface PlanTitleBarProps {
  spaceName: string;
  onBack(): void;
}

export function PlanTitleBar({ spaceName, onBack }: PlanTitleBarProps): ReactElement {
  const services = useServices();
  const { room, planYaw, getFootprints } = useFloorPlan();
  const { units } = useSettings();
  const isUnsaved = usePlanLayout(hasUnsavedEdits);
  const { isSaving, savePlan } = usePlanSaveFlow();
  const { isRunning: isSharing, runAction } = useAsyncAction();

  function sharePdf(): Promise<void> {
    return sharePlanPdf(services, { spaceName, units, room, planYaw, footprints: getFootprints() });
  }

  return (
    <TitleBar title={spaceName} subtitle="Floor plan" onBack={onBack}>
      {isUnsaved && <ActionButton label="Save" isCompact disabled={isSaving} onPress={savePlan} />}
      <IconButton
        icon={isSharing ? 'hourglass-outline' : 'share-outline'}
        label="Share as PDF"
        disabled={isSharing}
        onPress={() => runAction(sharePdf)}
      />
    </TitleBar>
  );
}
