import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { RootScreenProps, RootStackParamList } from '@/types/navigation';

import { ArSessionScreen } from './ArSessionScreen';
import { CaptureViewerScreen } from './CaptureViewerScreen';
import { FloorPlanScreen } from './FloorPlanScreen';
import { ModelDetailScreen } from './ModelDetailScreen';
import { ObjectCaptureScreen } from './ObjectCaptureScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Keeps three.js from being evaluated at startup. */
function loadSplatViewerScreen(): ComponentType<RootScreenProps<'SplatViewer'>> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- getComponent is synchronous.
  return require('./SplatViewerScreen').SplatViewerScreen;
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      // From iOS 26 a swipe anywhere goes back by default, which would take over a drag on an item.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="FloorPlan" component={FloorPlanScreen} />
      <Stack.Screen name="ModelDetail" component={ModelDetailScreen} />
      <Stack.Screen name="CaptureViewer" component={CaptureViewerScreen} />
      <Stack.Screen name="ArSession" component={ArSessionScreen} />
      <Stack.Screen name="ObjectCapture" component={ObjectCaptureScreen} />
      <Stack.Screen
        name="SplatViewer"
        getComponent={loadSplatViewerScreen}
        // The walk stick is at the left edge, where iOS would take a drag as Back.
        options={{ gestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
