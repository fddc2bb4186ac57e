import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { SPACING } from '@/config/designTokens';
import { useDialog } from '@/hooks/useDialog';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { useSpace } from '@/hooks/useStoredData';
import { isDraftOutdated } from '@/services/drafts/outdatedDraft';
import type { Draft } from '@/types/space';
import { formatElapsedTime } from '@/utils/dates';
import { formatCount } from '@/utils/formatting';

export function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const navigation = useRootNavigation();
  const { drafts } = useServices();
  const { confirmDestructiveAction, showError } = useDialog();
  const space = useSpace(draft.spaceId);
  const ageText = isDraftOutdated(draft, space)
    ? 'From before your last save'
    : `Edited ${formatElapsedTime(draft.updatedAt)}`;

  function continueDraft(): void {
    if (draft.editor === 'floorPlan' && space) {
      navigation.navigate('FloorPlan', { spaceId: space.id, draftId: draft.id });
    } else {
      navigation.navigate('ArSession', { draftId: draft.id });
    }
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Discard these changes?',
      message: space
        ? `“${space.name}” stays as you last saved it.`
        : "This layout was never saved, so you can't get it back.",
      confirmLabel: 'Discard changes',
    });
    if (isConfirmed) await drafts.deleteDraft(draft.id).catch(showError);
  }

  return (
    <Panel style={styles.card}>
      <ListRow
        icon="time"
        hue="warning"
        title={space ? `Unsaved changes to ${space.name}` : 'Unsaved layout'}
        subtitle={`${formatCount(draft.items.length, 'item')} · ${ageText}`}
      />
      <View style={styles.buttons}>
        <ActionButton
          label="Discard"
          variant="destructiveSecondary"
          isCompact
          onPress={discardDraft}
          style={styles.button}
        />
        <ActionButton label="Continue" isCompact onPress={continueDraft} style={styles.button} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
  button: { flex: 1 },
});
