import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import type { AssetModule } from '@/types/catalog';
import type { FileStore } from '@/types/fileStore';
import type { Model } from '@/types/model';

interface ModelThumbnailProps {
  model: Model;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}

function getImageSource(model: Model, fileStore: FileStore): AssetModule | ImageSource | null {
  if (model.source === 'builtin') return model.thumbnailAsset;
  return model.thumbnailPath === null ? null : { uri: fileStore.getUri(model.thumbnailPath) };
}

/** Decorative: the text or control around it names the model. */
export function ModelThumbnail({ model, style }: ModelThumbnailProps): ReactElement {
  const palette = usePalette();
  const source = getImageSource(model, useServices().fileStore);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {source === null ? (
        <Icon name="cube-outline" size={32} color={palette.secondaryText} />
      ) : (
        <Image source={source} contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
