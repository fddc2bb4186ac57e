import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { GUTTER, SPACING } from '@/config/designTokens';
import {
  createGalleryRows,
  GALLERY_COLUMN_COUNT,
  type GalleryRow,
} from '@/services/captures/galleryRows';
import type { Capture } from '@/types/capture';
import { formatRelativeDate } from '@/utils/dates';

import { CaptureTile } from './CaptureTile';

interface CaptureGridProps {
  captures: Capture[];
  /** Null unless the Gallery is in selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onOpen(captureId: string): void;
  onToggleSelection(captureId: string): void;
}

export function CaptureGrid({
  captures,
  selectedIds,
  onOpen,
  onToggleSelection,
}: CaptureGridProps): ReactElement {
  const rows = useMemo(() => createGalleryRows(captures), [captures]);

  function renderCell(capture: Capture | undefined, columnIndex: number): ReactElement {
    if (!capture) return <View key={columnIndex} style={styles.emptyCell} />;
    return (
      <CaptureTile
        key={columnIndex}
        capture={capture}
        isSelected={selectedIds?.has(capture.id)}
        onPress={() => (selectedIds ? onToggleSelection(capture.id) : onOpen(capture.id))}
        onLongPress={() => onToggleSelection(capture.id)}
      />
    );
  }

  function renderRow(row: GalleryRow): ReactElement {
    if (row.type === 'date') {
      return (
        <Typography role="heading" variant="headline" style={styles.date}>
          {formatRelativeDate(row.startOfDay)}
        </Typography>
      );
    }
    return (
      <View style={styles.row}>
        {Array.from({ length: GALLERY_COLUMN_COUNT }, (_, columnIndex) =>
          renderCell(row.captures[columnIndex], columnIndex),
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      extraData={selectedIds}
      keyExtractor={(row) => (row.type === 'date' ? row.startOfDay : row.captures[0].id)}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      // New captures are inserted at the top and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  date: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xs, paddingBottom: SPACING.xs },
  emptyCell: { flex: 1 },
});
