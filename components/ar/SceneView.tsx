import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useArSession } from '@/hooks/ar/useArSession';
import { useSceneGesture } from '@/hooks/ar/useSceneGesture';
import { useServices } from '@/hooks/useServices';

/** The camera image, and the gestures on it. */
export function SceneView(): ReactElement {
  const { ArView } = useServices();
  const { sessionStore } = useArSession();
  return (
    <GestureDetector gesture={useSceneGesture()}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => sessionStore.setState({ viewSize: nativeEvent.layout })}
        style={StyleSheet.absoluteFill}
      >
        <ArView style={StyleSheet.absoluteFill} />
      </View>
    </GestureDetector>
  );
}
