import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Typography } from '@/components/ui/Typography';
import { CAMERA_PALETTE, RADIUS, SPACING } from '@/config/designTokens';
import { useArSession, useLayoutState } from '@/hooks/ar/useArSession';
import { useModel, useSettings } from '@/hooks/useStoredData';
import { getItemName } from '@/services/layout/itemNames';
import type { PlacedItem } from '@/types/space';
import { getModelSize } from '@/utils/modelSize';
import { formatDimensions } from '@/utils/units';

import { ModelTile } from './ModelTile';

interface ItemListRowProps {
  item: PlacedItem;
  /** The whole layout, in placement order. */
  items: PlacedItem[];
}

export function ItemListRow({ item, items }: ItemListRowProps): ReactElement | null {
  const { selectItem, updateItem } = useArSession().layoutStore.getState();
  const isSelected = useLayoutState((layout) => layout.selectedItemId === item.id);
  const { units } = useSettings();
  const model = useModel(item.modelId);
  if (!model) return null;
  const name = getItemName(item, items, model.name);
  const sizeLabel = formatDimensions(getModelSize(model, item.scale), units);

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <PressableScale
        role="radio"
        aria-checked={isSelected}
        aria-label={`${name}, ${sizeLabel}`}
        onPress={() => selectItem(item.id)}
        style={styles.summary}
      >
        <ModelTile model={model} />
        <View style={styles.text}>
          <Typography variant="label" numberOfLines={1}>
            {name}
          </Typography>
          <Typography variant="footnote" tone={isSelected ? 'text' : 'secondaryText'}>
            {sizeLabel}
          </Typography>
        </View>
      </PressableScale>
      <IconButton
        role="switch"
        aria-checked={item.isLocked}
        icon={item.isLocked ? 'lock-closed' : 'lock-open-outline'}
        label={`Lock ${name}`}
        fill={item.isLocked ? 'accentFill' : 'none'}
        onPress={() => updateItem(item.id, { isLocked: !item.isLocked })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xxs,
    borderRadius: RADIUS.control + SPACING.xxs,
  },
  selectedRow: { backgroundColor: CAMERA_PALETTE.accent.tint },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
