import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/config/designTokens';
import { SIZE_PRESETS } from '@/config/itemPresets';
import { useArSession } from '@/hooks/ar/useArSession';
import type { PlacedItem } from '@/types/space';

export function ScenePresets({ item }: { item: PlacedItem }): ReactElement {
  const { items, layoutStore } = useArSession();
  const { updateItem, rotateItem } = layoutStore.getState();
  return (
    <View style={styles.presets}>
      {SIZE_PRESETS.map(({ label, scale }) => (
        <Chip
          key={label}
          label={label}
          isSelected={item.scale === scale}
          onPress={() => updateItem(item.id, { scale })}
          style={styles.chip}
        />
      ))}
      <Chip
        label="Face me"
        icon="eye-outline"
        onPress={() => items.turnTowardsCamera(item.id)}
        style={styles.chip}
      />
      <Chip
        label="Rotate 90°"
        icon="refresh"
        onPress={() => rotateItem(item.id, -Math.PI / 2)}
        style={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  chip: { flexGrow: 1 },
});
