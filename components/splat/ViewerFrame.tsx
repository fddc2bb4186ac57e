import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraPalette } from '@/components/ui/CameraPalette';
import { IconButton } from '@/components/ui/IconButton';
import { CAMERA_PALETTE, GUTTER, MIN_TOUCH_TARGET, SPACING } from '@/config/designTokens';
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
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top + SPACING.xs,
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
  };
  return (
    <CameraPalette>
      <View style={styles.screen}>
        <StatusBar style="light" />
        {children}
        <View style={[styles.overlay, insetStyle]}>
          <View style={styles.topBar}>
            <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
            {modeSwitch}
            <View style={styles.trailingSpacer} />
          </View>
          <View style={styles.column}>{notices}</View>
          <View style={[styles.column, styles.bottomColumn]}>{bottomControls}</View>
        </View>
      </View>
    </CameraPalette>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: CAMERA_PALETTE.screen },
  overlay: {
    ...StyleSheet.absoluteFill,
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  // Centres the mode switch where the screen is wide enough.
  trailingSpacer: { width: MIN_TOUCH_TARGET, flexShrink: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTROLS_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  bottomColumn: { flex: 1, justifyContent: 'flex-end' },
});
