import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { useArSession, useLayoutState, useSessionState } from '@/hooks/ar/useArSession';
import { getSelectedItem } from '@/stores/layoutStore';
import { formatCount } from '@/utils/formatting';

import { ControlPanel } from './ControlPanel';
import { ItemListRow } from './ItemListRow';
import { ItemStepControls } from './ItemStepControls';

/** Of the screen's height. The rest keeps the edited item in view. */
const LIST_HEIGHT_FRACTION = 0.18;

/** Reaches every item and every edit without a gesture. */
export function ItemListPanel(): ReactElement {
  const { tools } = useArSession();
  const items = useLayoutState((layout) => layout.items);
  const selectedItem = useLayoutState(getSelectedItem);
  const maxHeight = useSessionState((state) => state.viewSize.height * LIST_HEIGHT_FRACTION);
  // The item that was selected when the list opened comes first, so that it needs no scrolling.
  const [firstItemId] = useState(selectedItem?.id);
  const sortedItems = [
    ...items.filter(({ id }) => id === firstItemId),
    ...items.filter(({ id }) => id !== firstItemId),
  ];

  return (
    <ControlPanel>
      <View style={styles.header}>
        <Typography role="heading" variant="headline" style={styles.title}>
          {formatCount(items.length, 'item')} in this room
        </Typography>
        <IconButton icon="checkmark" label="Done" fill="inset" onPress={tools.closeTool} />
      </View>
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={{ maxHeight }}>
        {sortedItems.map((item) => (
          <ItemListRow key={item.id} item={item} items={items} />
        ))}
      </ScrollView>
      {selectedItem && <ItemStepControls item={selectedItem} />}
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: SPACING.xs },
});
