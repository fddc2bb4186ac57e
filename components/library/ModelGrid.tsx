import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { StaggeredFade } from '@/components/ui/StaggeredFade';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/config/designTokens';
import type { Model } from '@/types/model';

import { ModelCard } from './ModelCard';

const GRID_GAP = SPACING.sm;
const MIN_COLUMN_COUNT = 2;
const MIN_CARD_WIDTH = 150;

interface ModelGridProps {
  models: Model[];
  onPressModel(model: Model): void;
  /** Scrolls with the cards. */
  header: ReactElement | null;
  emptyState: ReactElement;
  bottomInset: number;
  hasFadeIn: boolean;
}

export function ModelGrid({
  models,
  onPressModel,
  header,
  emptyState,
  bottomInset,
  hasFadeIn,
}: ModelGridProps): ReactElement {
  const gridWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const fittingColumnCount = Math.floor((gridWidth + GRID_GAP) / (MIN_CARD_WIDTH + GRID_GAP));
  const columnCount = Math.max(MIN_COLUMN_COUNT, fittingColumnCount);

  function renderCell(model: Model, index: number): ReactElement {
    const style = [styles.cell, { width: `${100 / columnCount}%` as const }];
    const card = <ModelCard model={model} onPress={onPressModel} />;
    if (!hasFadeIn) return <View style={style}>{card}</View>;
    return (
      <StaggeredFade index={index} style={style}>
        {card}
      </StaggeredFade>
    );
  }

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      data={models}
      numColumns={columnCount}
      keyExtractor={(model) => model.id}
      renderItem={({ item, index }) => renderCell(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.xxs }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  row: { marginHorizontal: -GRID_GAP / 2 },
  cell: { paddingHorizontal: GRID_GAP / 2, paddingBottom: GRID_GAP },
});
