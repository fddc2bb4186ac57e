import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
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
  return (
    <Animated.View entering={entering} style={style}>
      {children}
    </Animated.View>
  );
}
