import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  type ComposedGesture,
  GestureDetector,
  type GestureType,
} from 'react-native-gesture-handler';

interface GestureSurfaceProps extends PropsWithChildren {
  label: string;
  gesture: ComposedGesture | GestureType;
  /** What a screen reader offers instead of the gesture, by spoken label. */
  actions: Record<string, () => void>;
  style: StyleProp<ViewStyle>;
}

export function GestureSurface({
  label,
  gesture,
  actions,
  style,
  children,
}: GestureSurfaceProps): ReactElement {
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="group"
        aria-label={label}
        accessibilityActions={Object.keys(actions).map((name) => ({ name, label: name }))}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.()}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
