import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDialog } from '@/hooks/useDialog';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { UserModel } from '@/types/model';
import type { ModelUsage } from '@/types/services/modelService';
import { formatCount } from '@/utils/formatting';

interface ModelActions {
  shareModel(): void;
  /** Asks for confirmation, then leaves the model's screen. */
  deleteModel(): void;
}

function describeUsage({ placementCount, spaceCount, isInDraft }: ModelUsage): string {
  if (placementCount === 0) {
    return isInDraft
      ? 'This also removes it from your unsaved layouts.'
      : 'It has no placements in your Spaces.';
  }
  const usage = `${formatCount(placementCount, 'placement')} in ${formatCount(spaceCount, 'Space')}`;
  return `This also removes its ${usage}${isInDraft ? ', and those in unsaved layouts' : ''}.`;
}

export function useModelActions(model: UserModel): ModelActions {
  const { models, shareSheet } = useServices();
  const navigation = useRootNavigation();
  const { confirmDestructiveAction, showMessage } = useDialog();
  const { showToast } = useToast();
  const { runAction } = useAsyncAction();

  async function shareModel(): Promise<void> {
    const uri = await models.getModelUri(model.id);
    if (uri === null) {
      await showMessage("This model's file is missing", 'Delete the model, then add it again.');
      return;
    }
    const extension = model.filePath.slice(model.filePath.lastIndexOf('.') + 1);
    await shareSheet.shareFile(uri, model.name, extension);
  }

  async function deleteModel(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: `Delete “${model.name}”?`,
      message: `${describeUsage(models.getUsage(model.id))} You can't undo this.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    // Leaving first keeps the screen from rendering without its model.
    navigation.goBack();
    await models.deleteModel(model.id);
    showToast('Model deleted', 'success');
  }

  return {
    shareModel: () => void runAction(shareModel),
    deleteModel: () => void runAction(deleteModel),
  };
}
