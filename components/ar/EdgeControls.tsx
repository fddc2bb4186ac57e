import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureControl } from '@/components/captures/CaptureControl';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_TARGET, SPACING } from '@/config/designTokens';
import { useArSession, useLayoutState, useSessionState } from '@/hooks/ar/useArSession';

function HistoryButtons(): ReactElement | null {
  const { undoEdit, redoEdit } = useArSession().layoutStore.getState();
  const canUndo = useLayoutState((layout) => layout.undoStack.length > 0);
  const canRedo = useLayoutState((layout) => layout.redoStack.length > 0);
  if (!canUndo && !canRedo) return null;
  return (
    <>
      <IconButton icon="arrow-undo-outline" label="Undo" disabled={!canUndo} onPress={undoEdit} />
      <IconButton icon="arrow-redo-outline" label="Redo" disabled={!canRedo} onPress={redoEdit} />
    </>
  );
}

/** The round controls above the bottom panel. */
export function EdgeControls(): ReactElement {
  const { tools, saving, sessionStore } = useArSession();
  const spaceId = useSessionState((state) => state.spaceId);
  const toolName = useSessionState((state) => state.tool.name);
  const isRecording = useSessionState((state) => state.isRecording);
  const hasItems = useLayoutState((layout) => layout.items.length > 0);
  const hasSelection = useLayoutState((layout) => layout.selectedItemId !== null);
  const isIdle = toolName === 'select' && !hasSelection;
  const hasShutter = isIdle || isRecording;
  const sideStyle = [styles.side, hasShutter ? styles.stackedSide : styles.inlineSide];

  return (
    <View style={styles.row}>
      <View style={sideStyle}>
        {(toolName === 'select' || toolName === 'itemList') && <HistoryButtons />}
      </View>
      {hasShutter && (
        <CaptureControl
          spaceId={spaceId}
          onCaptured={saving.linkCapture}
          onRecordingChange={(value) => sessionStore.setState({ isRecording: value })}
        />
      )}
      <View style={sideStyle}>
        {toolName === 'select' && hasItems && (
          <IconButton icon="list" label="Items" onPress={tools.openItemList} />
        )}
        {isIdle && !isRecording && (
          <IconButton icon="resize" label="Measure" onPress={tools.startMeasuring} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  side: { minWidth: MIN_TOUCH_TARGET, gap: SPACING.xs, pointerEvents: 'box-none' },
  stackedSide: { flexDirection: 'column-reverse' },
  inlineSide: { flexDirection: 'row' },
});
