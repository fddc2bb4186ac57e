import { type NavigationAction, usePreventRemove } from '@react-navigation/native';

import { OUTDATED_DRAFT_CONFIRMATION, SAVE_PROMPT } from '@/hooks/savePrompts';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDialog } from '@/hooks/useDialog';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { hasUnsavedEdits } from '@/stores/layoutStore';

import { useFloorPlan, usePlanLayout } from './useFloorPlan';

interface PlanSaveFlow {
  isSaving: boolean;
  savePlan(): void;
}

/** Saves the plan, and asks before any navigation away from unsaved edits. */
export function usePlanSaveFlow(): PlanSaveFlow {
  const { saving } = useFloorPlan();
  const navigation = useRootNavigation();
  const { showDialog, confirmDestructiveAction } = useDialog();
  const { isRunning, runAction } = useAsyncAction();

  async function savePlan(leaveAction?: NavigationAction): Promise<void> {
    const isConfirmed =
      !saving.isDraftOutdated() || (await confirmDestructiveAction(OUTDATED_DRAFT_CONFIRMATION));
    if (!isConfirmed) return;
    await saving.savePlan();
    if (leaveAction) navigation.dispatch(leaveAction);
  }

  async function confirmLeaving(leaveAction: NavigationAction): Promise<void> {
    const actionId = await showDialog(SAVE_PROMPT);
    if (actionId === 'save') await runAction(() => savePlan(leaveAction));
    if (actionId === 'discard') {
      await saving.discardEdits();
      navigation.dispatch(leaveAction);
    }
  }

  usePreventRemove(usePlanLayout(hasUnsavedEdits), ({ data }) => void confirmLeaving(data.action));

  return { isSaving: isRunning, savePlan: () => void runAction(savePlan) };
}
