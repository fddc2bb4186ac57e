import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/ActionButton';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { GUTTER, SPACING } from '@/config/designTokens';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import {
  canRemoveClipDraft,
  canSplitClipDraft,
  type ClipDraft,
  createClipDrafts,
  parseClipDrafts,
  roundSeconds,
  splitClipDraft,
} from '@/services/library/clipDrafts';
import type { AnimationTimeline, UserModel } from '@/types/model';

import { ClipDraftCard } from './ClipDraftCard';

interface ClipFormProps {
  model: UserModel;
  onEdit(): void;
  onSaved(): void;
}

function describeTimelines(timelines: AnimationTimeline[]): string {
  return timelines.length === 1
    ? `The animation lasts ${roundSeconds(timelines[0].durationSeconds)} s.`
    : `The file has ${timelines.length} animations.`;
}

function ClipForm({ model, onEdit, onSaved }: ClipFormProps): ReactElement {
  const { timelines } = model;
  const { models } = useServices();
  const { showToast } = useToast();
  const { isRunning, runAction } = useAsyncAction();
  const insets = useSafeAreaInsets();
  const [drafts, setDrafts] = useState(() => createClipDrafts(model.clips));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = parseClipDrafts(drafts, timelines);
  const errors = hasSubmitted && 'errors' in result ? result.errors : [];

  function changeDrafts(nextDrafts: ClipDraft[]): void {
    setDrafts(nextDrafts);
    onEdit();
  }

  function replaceDraft(nextDraft: ClipDraft): void {
    changeDrafts(drafts.map((draft) => (draft.id === nextDraft.id ? nextDraft : draft)));
  }

  function saveClips(): void {
    setHasSubmitted(true);
    // The field with the error can be scrolled out of view.
    if ('errors' in result) showToast('Check the fields marked in red', 'warning');
    else void runAction(() => models.setClips(model.id, result.clips).then(() => onSaved()));
  }

  return (
    <>
      <FormScrollView keyboardDismissMode="interactive" contentContainerStyle={styles.list}>
        <Typography tone="secondaryText">
          {describeTimelines(timelines)} Give each action a name and its times.
        </Typography>
        {drafts.map((draft, index) => (
          <ClipDraftCard
            key={draft.id}
            draft={draft}
            timelines={timelines}
            clipNumber={index + 1}
            errors={errors[index]}
            canSplit={canSplitClipDraft(drafts, draft, timelines)}
            canRemove={canRemoveClipDraft(drafts, draft)}
            onChange={replaceDraft}
            onSplit={() => changeDrafts(splitClipDraft(drafts, draft.id, timelines))}
            onRemove={() => changeDrafts(drafts.filter(({ id }) => id !== draft.id))}
          />
        ))}
      </FormScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}>
        <ActionButton label="Save clips" isBusy={isRunning} onPress={saveClips} />
      </View>
    </>
  );
}

export function ClipEditorSheet({
  model,
  onClose,
}: {
  model: UserModel;
  onClose(): void;
}): ReactElement {
  const { confirmDestructiveAction } = useDialog();
  const [hasEdits, setHasEdits] = useState(false);

  async function requestClose(): Promise<void> {
    const canClose =
      !hasEdits ||
      (await confirmDestructiveAction({
        title: 'Discard your changes?',
        message: 'The clips will stay as they were.',
        confirmLabel: 'Discard',
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet isOpen title="Split into clips" height="tall" onClose={() => void requestClose()}>
      <ClipForm model={model} onEdit={() => setHasEdits(true)} onSaved={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
