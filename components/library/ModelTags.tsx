import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { SPACING } from '@/config/designTokens';
import type { Model } from '@/types/model';

import { getModelTags } from './modelLabels';

export function ModelTags({ model }: { model: Model }): ReactElement | null {
  const tags = getModelTags(model);
  if (tags.length === 0) return null;
  return (
    <View style={styles.tags}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs, marginTop: SPACING.xxs },
});
