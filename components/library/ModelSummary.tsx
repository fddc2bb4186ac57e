import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import type { Model } from '@/types/model';

import { ModelThumbnail } from './ModelThumbnail';

export const SUMMARY_THUMBNAIL_SIZE = 56;

interface ModelSummaryProps {
  model: Model;
  detail: string;
}

export function ModelSummary({ model, detail }: ModelSummaryProps): ReactElement {
  const palette = usePalette();
  return (
    <View accessible style={styles.row}>
      <ModelThumbnail
        model={model}
        style={[styles.thumbnail, { backgroundColor: palette.inset }]}
      />
      <View style={styles.text}>
        <Typography variant="headline" numberOfLines={2}>
          {model.name}
        </Typography>
        <Typography variant="footnote" tone="secondaryText">
          {detail}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  thumbnail: {
    width: SUMMARY_THUMBNAIL_SIZE,
    height: SUMMARY_THUMBNAIL_SIZE,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, gap: 2 },
});
