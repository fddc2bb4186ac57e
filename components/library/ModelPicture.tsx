import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import type { Model } from '@/types/model';

import { ModelThumbnail } from './ModelThumbnail';

interface ModelPictureProps {
  model: Model;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}

/** The thumbnail on a backdrop that shows both pale and dark materials. */
export function ModelPicture({ model, style }: ModelPictureProps): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient colors={[palette.divider, palette.card]} style={[styles.picture, style]}>
      <ModelThumbnail model={model} style={StyleSheet.absoluteFill} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', borderRadius: RADIUS.card },
});
