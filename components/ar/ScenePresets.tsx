import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { SIZE_PRESETS } from '@/config/itemPresets';
import { useArSession } from '@/hooks/ar/useArSession';
import type { PlacedItem } from '@/types/space';

export function ScenePresets({ item }: { item: PlacedItem }): ReactElement {
  const { items, layoutStore } = useArSession();
  const { updateItem, rotateItem } = layoutStore.getState();
  return (
    <View style={styles.presets}>
      <Typography variant="footnote" tone="secondaryText">
        Size
      </Typography>
      <View role="radiogroup" aria-label="Size" style={styles.chips}>
        {SIZE_PRESETS.map(({ label, scale }) => (
          <Chip
            key={label}
            label={label}
            isSelected={item.scale === scale}
            onPress={() => updateItem(item.id, { scale })}
          />
        ))}
      </View>
      <Typography variant="footnote" tone="secondaryText">
        Orientation
      </Typography>
      <View style={styles.chips}>
        <Chip label="Face me" icon="eye-outline" onPress={() => items.turnTowardsCamera(item.id)} />
        <Chip label="Rotate 90°" icon="refresh" onPress={() => rotateItem(item.id, -Math.PI / 2)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { gap: SPACING.xxs, paddingHorizontal: SPACING.xxs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
