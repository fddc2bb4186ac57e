import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraFrame } from '@/components/ui/CameraFrame';
import { CameraOverlay } from '@/components/ui/CameraOverlay';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_TARGET } from '@/config/designTokens';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Fits all the size chips on an iPad. */
const MAX_CONTROLS_WIDTH = 500;

interface ViewerFrameProps extends PropsWithChildren {
  modeSwitch?: ReactNode;
  /** Below the top bar. */
  notices?: ReactNode;
  bottomControls?: ReactNode;
}

/** Lays controls over `children`, which fill the screen and get the touches between them. */
export function ViewerFrame({
  modeSwitch,
  notices,
  bottomControls,
  children,
}: ViewerFrameProps): ReactElement {
  const navigation = useRootNavigation();
  const topBar = (
    <View style={styles.topBar}>
      <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
      {modeSwitch}
      <View style={styles.trailingSpacer} />
    </View>
  );

  return (
    <CameraFrame>
      {children}
      <CameraOverlay
        topBar={topBar}
        notices={notices}
        bottomControls={bottomControls}
        maxColumnWidth={MAX_CONTROLS_WIDTH}
      />
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  // Centers the mode switch where the screen is wide enough.
  trailingSpacer: { width: MIN_TOUCH_TARGET, flexShrink: 1 },
});
