import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Draws nothing. Tests find it by the test id "ar-view". */
export function FakeArView(viewProps: ViewProps): ReactElement {
  return <View testID="ar-view" {...viewProps} />;
}
