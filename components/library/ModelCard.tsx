import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SHADOW, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import { useSettings } from '@/hooks/useStoredData';
import type { Model } from '@/types/model';

import { formatModelSize, getModelTags } from './modelLabels';
import { ModelPicture } from './ModelPicture';
import { ModelTags } from './ModelTags';

interface ModelCardProps {
  model: Model;
  onPress(model: Model): void;
}

export function ModelCard({ model, onPress }: ModelCardProps): ReactElement {
  const palette = usePalette();
  const sizeText = formatModelSize(model, useSettings().units);
  const tagLabels = getModelTags(model).map((tag) => tag.label);

  return (
    <PressableScale
      aria-label={[model.name, sizeText, ...tagLabels].join(', ')}
      onPress={() => onPress(model)}
      style={[styles.card, { backgroundColor: palette.card }]}
    >
      <ModelPicture model={model} style={styles.picture} />
      <View style={styles.caption}>
        <Typography variant="label" numberOfLines={2}>
          {model.name}
        </Typography>
        <Typography variant="footnote" tone="secondaryText">
          {sizeText}
        </Typography>
        <ModelTags model={model} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS.card, boxShadow: SHADOW.card },
  picture: { aspectRatio: 1 },
  caption: {
    gap: 2,
    paddingTop: SPACING.xxs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xxs,
    paddingBottom: SPACING.sm,
  },
});
