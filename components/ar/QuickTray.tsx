import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { PressableScale } from '@/components/ui/PressableScale';
import { RADIUS, SPACING } from '@/config/designTokens';
import { useArSession } from '@/hooks/ar/useArSession';
import { useModels } from '@/hooks/useStoredData';
import type { Model } from '@/types/model';

import { ModelTile, TILE_SIZE } from './ModelTile';

function getFirstModelPerCategory(models: Model[]): Model[] {
  const builtInModels = models
    .filter((model) => model.source === 'builtin')
    .filter((model) => model.kind === 'usdz');
  return builtInModels.filter(
    (model) => builtInModels.find(({ category }) => category === model.category) === model,
  );
}

/** Opens the Library, and offers a few models that are one tap from placement. */
export function QuickTray({ onOpenLibrary }: { onOpenLibrary(): void }): ReactElement {
  const { tools } = useArSession();
  const models = getFirstModelPerCategory(useModels());
  return (
    <Panel style={styles.tray}>
      <ActionButton
        label="Library"
        aria-label="Open Library"
        icon="add"
        onPress={() => onOpenLibrary()}
        style={styles.libraryButton}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.models}
      >
        {models.map((model) => (
          <PressableScale
            key={model.id}
            aria-label={`Add ${model.name}`}
            onPress={() => tools.pickModel(model.id)}
          >
            <ModelTile model={model} />
          </PressableScale>
        ))}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingRight: 0,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  libraryButton: { minHeight: TILE_SIZE, gap: SPACING.xxs, paddingLeft: SPACING.sm },
  models: { gap: SPACING.xs, paddingRight: SPACING.sm },
});
