import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const DISABLED_OPACITY = 0.45;
const SPRING_CONFIG = { mass: 0.6, stiffness: 420, damping: 24 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shrinks on a spring while it is pressed. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[pressableProps.disabled && { opacity: DISABLED_OPACITY }, style, scaleStyle]}
      {...pressableProps}
    />
  );
}
