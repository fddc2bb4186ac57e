import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import type { Model } from '@/types/model';

import { getModelTags } from './modelLabels';
import { ModelThumbnail } from './ModelThumbnail';

interface ModelPictureProps {
  model: Model;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}

/** The thumbnail with the model's tags, on a backdrop that shows both pale and dark materials. */
export function ModelPicture({ model, style }: ModelPictureProps): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient colors={[palette.divider, palette.card]} style={[styles.picture, style]}>
      <ModelThumbnail model={model} style={StyleSheet.absoluteFill} />
      <View style={styles.tags}>
        {getModelTags(model).map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs, padding: SPACING.sm },
});
