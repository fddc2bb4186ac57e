import { type ReactElement, useState } from 'react';
import { FlatList, type LayoutRectangle, StyleSheet, View } from 'react-native';

import type { Capture } from '@/types/capture';

import { CapturePage } from './CapturePage';

interface CapturePagerProps {
  captures: Capture[];
  visibleIndex: number;
  onVisibleIndexChange(index: number): void;
}

export function CapturePager({
  captures,
  visibleIndex,
  onVisibleIndexChange,
}: CapturePagerProps): ReactElement {
  const [page, setPage] = useState<LayoutRectangle | null>(null);

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setPage(nativeEvent.layout)}>
      {page !== null && page.width > 0 && (
        <FlatList
          // A new width, as when an iPad rotates, scrolls to the visible page again.
          key={page.width}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={captures}
          extraData={visibleIndex}
          initialScrollIndex={visibleIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: page.width, offset: index * page.width })}
          onScroll={({ nativeEvent }) =>
            onVisibleIndexChange(Math.round(nativeEvent.contentOffset.x / page.width))
          }
          renderItem={({ item, index }) => (
            <View style={{ width: page.width, height: page.height }}>
              <CapturePage capture={item} isVisible={index === visibleIndex} />
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
