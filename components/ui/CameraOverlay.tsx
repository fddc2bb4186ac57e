import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '@/config/designTokens';

interface CameraOverlayProps {
  topBar: ReactNode;
  /** Below the top bar. */
  notices: ReactNode;
  /** Hidden notices stay mounted and keep their space. */
  areNoticesHidden?: boolean;
  bottomControls: ReactNode;
  /** Limits the notices and the bottom controls on an iPad. */
  maxColumnWidth: number;
}

/** Lays out the controls of a CameraFrame. Touches between them reach the views below. */
export function CameraOverlay({
  topBar,
  notices,
  areNoticesHidden = false,
  bottomControls,
  maxColumnWidth,
}: CameraOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top + SPACING.xs,
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
  };
  const columnStyle = [styles.column, { maxWidth: maxColumnWidth }];

  return (
    <View style={[styles.overlay, insetStyle]}>
      {topBar}
      <View style={[columnStyle, areNoticesHidden && styles.hidden]}>{notices}</View>
      <View style={[columnStyle, styles.bottomColumn]}>{bottomControls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  column: { width: '100%', alignSelf: 'center', gap: SPACING.xs, pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  bottomColumn: { flex: 1, justifyContent: 'flex-end' },
});
