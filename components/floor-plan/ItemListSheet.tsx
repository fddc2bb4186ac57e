import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Typography } from '@/components/ui/Typography';
import { GUTTER, RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import { useSettings } from '@/hooks/useStoredData';
import { getItemName } from '@/services/layout/itemNames';
import { type Footprint, formatItemSize } from '@/services/planning/footprints';

import { ItemTile } from './ItemTile';

interface ItemRowProps {
  footprint: Footprint;
  name: string;
  hasConflict: boolean;
  onPress(): void;
}

function ItemRow({ footprint, name, hasConflict, onPress }: ItemRowProps): ReactElement {
  const { units } = useSettings();
  return (
    <PressableScale
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: usePalette().card }]}
    >
      <ItemTile model={footprint.model} />
      <View style={styles.text}>
        <Typography variant="label" numberOfLines={2}>
          {name}
        </Typography>
        <View style={styles.details}>
          <Typography variant="footnote" tone="secondaryText">
            {formatItemSize(footprint, units)}
          </Typography>
          {hasConflict && <Tag icon="warning" label="May not fit" hue="warning" />}
          {footprint.item.isLocked && <Tag icon="lock-closed" label="Locked" />}
        </View>
      </View>
    </PressableScale>
  );
}

interface ItemListSheetProps {
  isOpen: boolean;
  footprints: Footprint[];
  conflictingFootprints: Footprint[];
  onSelectItem(itemId: string): void;
  onClose(): void;
}

/** Reaches items that are hidden under others, and every item for a screen reader. */
export function ItemListSheet(props: ItemListSheetProps): ReactElement {
  const { isOpen, footprints, conflictingFootprints, onSelectItem, onClose } = props;
  const insets = useSafeAreaInsets();
  const items = footprints.map(({ item }) => item);
  const conflictsFirst = [...new Set([...conflictingFootprints, ...footprints])];
  return (
    <Sheet isOpen={isOpen} title="Items" height="tall" onClose={onClose}>
      <FlashList
        data={conflictsFirst}
        keyExtractor={({ item }) => item.id}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom }}
        renderItem={({ item: footprint }) => (
          <ItemRow
            footprint={footprint}
            name={getItemName(footprint.item, items, footprint.name)}
            hasConflict={conflictingFootprints.includes(footprint)}
            onPress={() => onSelectItem(footprint.item.id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
});
