import type { ComponentType, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ArViewport } from './ArViewport';

export function createArView(viewport: ArViewport): ComponentType<ViewProps> {
  const mountCanvas = (container: HTMLDivElement): (() => void) => viewport.mountCanvas(container);

  return function SimulatedArView({ children, ...viewProps }: ViewProps): ReactElement {
    return (
      <View testID="ar-view" {...viewProps}>
        <div ref={mountCanvas} style={{ position: 'absolute', inset: 0 }} />
        {children}
      </View>
    );
  };
}
