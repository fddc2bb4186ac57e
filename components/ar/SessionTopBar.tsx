import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/config/designTokens';
import { useHasUnsavedWork, useSessionState } from '@/hooks/ar/useArSession';
import { useSaveFlow } from '@/hooks/ar/useSaveFlow';

import { MappingStatusPill } from './MappingStatusPill';
import { SaveSheet } from './SaveSheet';

export function SessionTopBar({ onClose }: { onClose(): void }): ReactElement {
  const isEditing = useSessionState((state) => state.phase === 'editing');
  const hasUnsavedWork = useHasUnsavedWork();
  const { isSheetOpen, openSheet, closeSheet, finishSave } = useSaveFlow();

  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Leave AR" onPress={() => onClose()} />
      {isEditing && <MappingStatusPill />}
      {isEditing && (
        <ActionButton
          label="Save"
          variant={hasUnsavedWork ? 'primary' : 'card'}
          isCompact
          onPress={openSheet}
        />
      )}
      <SaveSheet isOpen={isSheetOpen} onClose={closeSheet} onSaved={finishSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
