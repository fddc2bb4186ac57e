import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ModelSource } from './model';

export type TabParamList = {
  Home: undefined;
  Library: { source?: ModelSource } | undefined;
  Gallery: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Opens a Space, continues a draft, or starts a new session with an optional model picked. */
  ArSession: { spaceId?: string; draftId?: string; modelId?: string } | undefined;
  FloorPlan: { spaceId: string; draftId?: string };
  ModelDetail: { modelId: string };
  SplatViewer: { modelId: string };
  ObjectCapture: undefined;
  CaptureViewer: { captureId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
