import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

const STAGGER_DELAY_MS = 50;
/** Later rows mount while the list scrolls, where a delay would show as a gap. */
const STAGGERED_ROW_COUNT = 6;

interface StaggeredFadeProps {
  index: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function StaggeredFade({ index, style, children }: StaggeredFadeProps): ReactElement {
  const entering = index < STAGGERED_ROW_COUNT ? FadeIn.delay(index * STAGGER_DELAY_MS) : undefined;
  // An `entering` animation ends at the frame from mount, so the outer view takes any move.
  return (
    <View collapsable={false} style={style}>
      <Animated.View entering={entering} style={styles.content}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
