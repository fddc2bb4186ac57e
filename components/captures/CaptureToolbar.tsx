import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { ToolButton } from '@/components/ui/ToolButton';
import { GUTTER, SPACING } from '@/config/designTokens';
import { useCaptureActions } from '@/hooks/captures/useCaptureActions';
import type { Capture } from '@/types/capture';

interface CaptureToolbarProps {
  captures: Capture[];
  onDeleted?(): void;
}

export function CaptureToolbar({ captures, onDeleted }: CaptureToolbarProps): ReactElement {
  const { isRunning, shareCapture, saveToPhotos, deleteCaptures } = useCaptureActions();
  const isDisabled = isRunning || captures.length === 0;
  return (
    <Panel style={styles.toolbar}>
      <ToolButton
        icon="share-outline"
        label="Share"
        disabled={isDisabled || captures.length > 1}
        onPress={() => shareCapture(captures[0])}
      />
      <ToolButton
        icon="download-outline"
        label="Save to Photos"
        disabled={isDisabled}
        onPress={() => saveToPhotos(captures)}
      />
      <ToolButton
        icon="trash-outline"
        label="Delete"
        isDestructive
        disabled={isDisabled}
        onPress={() => deleteCaptures(captures, onDeleted)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginVertical: SPACING.xs,
    padding: SPACING.xxs,
  },
});
