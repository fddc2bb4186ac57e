import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FitNotice } from '@/components/floor-plan/FitNotice';
import { SPACING } from '@/config/designTokens';
import { useLayoutState, useSessionState } from '@/hooks/ar/useArSession';
import type { PlacedItem } from '@/types/space';

export function ItemFitNotice({ item }: { item: PlacedItem }): ReactElement {
  const items = useLayoutState((layout) => layout.items);
  const surfaces = useSessionState((state) => state.surfaces);
  return (
    <View style={styles.notice}>
      <FitNotice item={item} items={items} surfaces={surfaces} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.xs },
});
