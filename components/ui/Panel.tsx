import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

/** A rounded card. Inside CameraPalette it is translucent slate. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();
  return <View style={[styles.panel, { backgroundColor: palette.card }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, borderRadius: RADIUS.card, boxShadow: SHADOW.card },
});
