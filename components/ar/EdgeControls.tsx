import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureControl } from '@/components/captures/CaptureControl';
import { ToolButton } from '@/components/ui/ToolButton';
import { CAMERA_PALETTE, SPACING } from '@/config/designTokens';
import { useArSession, useLayoutState, useSessionState } from '@/hooks/ar/useArSession';
import type { Capture } from '@/types/capture';

import { HistoryButtons } from './HistoryButtons';

const SIDE_WIDTH = 64;

/** The controls above the bottom panel. */
export function EdgeControls(): ReactElement {
  const { tools, saving, sessionStore, layoutStore } = useArSession();
  const spaceId = useSessionState((state) => state.spaceId);
  const toolName = useSessionState((state) => state.tool.name);
  const isRecording = useSessionState((state) => state.isRecording);
  const hasItems = useLayoutState((layout) => layout.items.length > 0);
  const hasSelection = useLayoutState((layout) => layout.selectedItemId !== null);
  // CaptureControl unmounts while an item is selected.
  const [captureMode, setCaptureMode] = useState<Capture['type']>('photo');
  const isIdle = toolName === 'select' && !hasSelection;
  const hasShutter = isIdle || isRecording;
  const sideStyle = [styles.side, hasShutter ? styles.stackedSide : styles.inlineSide];

  return (
    <View style={styles.row}>
      <View style={sideStyle}>
        {(toolName === 'select' || toolName === 'itemList') && (
          <HistoryButtons layoutStore={layoutStore} />
        )}
      </View>
      {hasShutter && (
        <CaptureControl
          mode={captureMode}
          onModeChange={setCaptureMode}
          spaceId={spaceId}
          onCaptured={saving.linkCapture}
          onRecordingChange={(value) => sessionStore.setState({ isRecording: value })}
        />
      )}
      <View style={sideStyle}>
        {toolName === 'select' && hasItems && (
          <ToolButton icon="list" label="Items" onPress={tools.openItemList} style={styles.tool} />
        )}
        {isIdle && !isRecording && (
          <ToolButton
            icon="resize"
            label="Measure"
            onPress={tools.startMeasuring}
            style={styles.tool}
          />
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
  side: { minWidth: SIDE_WIDTH, gap: SPACING.xs, pointerEvents: 'box-none' },
  stackedSide: { flexDirection: 'column-reverse' },
  inlineSide: { flexDirection: 'row' },
  tool: { flex: 0, flexBasis: 'auto', minWidth: SIDE_WIDTH, backgroundColor: CAMERA_PALETTE.card },
});
