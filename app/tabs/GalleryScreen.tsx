import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CaptureGrid } from '@/components/captures/CaptureGrid';
import { CaptureToolbar } from '@/components/captures/CaptureToolbar';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TitleBar } from '@/components/ui/TitleBar';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { useCaptures } from '@/hooks/useStoredData';

function EmptyGallery(): ReactElement {
  const navigation = useRootNavigation();
  const { isSupported } = useServices().arEngine.getCapabilities();
  return (
    <ScreenFrame>
      <TitleBar title="Gallery" />
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon="images"
          hue="pink"
          title="No photos or videos yet"
          message={`Tap the shutter in ${isSupported ? 'an AR session' : 'a splat scene'}. What you capture stays here, on this device.`}
        >
          {isSupported && (
            <ActionButton
              label="Start an AR session"
              icon="camera"
              onPress={() => navigation.navigate('ArSession')}
            />
          )}
        </EmptyState>
      </ScrollView>
    </ScreenFrame>
  );
}

export function GalleryScreen(): ReactElement {
  const navigation = useRootNavigation();
  const captures = useCaptures();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  function toggleSelection(captureId: string): void {
    const nextIds = new Set(selectedIds);
    if (nextIds.has(captureId)) nextIds.delete(captureId);
    else nextIds.add(captureId);
    setSelectedIds(nextIds);
  }

  if (captures.length === 0) return <EmptyGallery />;
  const selectedCaptures = selectedIds && captures.filter(({ id }) => selectedIds.has(id));
  return (
    <ScreenFrame>
      <TitleBar title={selectedCaptures ? `${selectedCaptures.length} selected` : 'Gallery'}>
        <ActionButton
          label={selectedIds ? 'Done' : 'Select'}
          variant="secondary"
          isCompact
          onPress={() => setSelectedIds(selectedIds ? null : new Set())}
        />
      </TitleBar>
      <CaptureGrid
        captures={captures}
        selectedIds={selectedIds}
        onOpen={(captureId) => navigation.navigate('CaptureViewer', { captureId })}
        onToggleSelection={toggleSelection}
      />
      {selectedCaptures && (
        <CaptureToolbar captures={selectedCaptures} onDeleted={() => setSelectedIds(null)} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, justifyContent: 'center' },
});
