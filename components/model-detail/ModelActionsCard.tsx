import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SizeCorrectionSheet } from '@/components/library/SizeCorrectionSheet';
import { ListRow } from '@/components/ui/ListRow';
import { NameForm } from '@/components/ui/NameForm';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/config/designTokens';
import { useModelActions } from '@/hooks/library/useModelActions';
import { useServices } from '@/hooks/useServices';
import type { UserModel } from '@/types/model';
import { getNameLengthError } from '@/utils/names';

import { ClipEditorSheet } from './ClipEditorSheet';

export function ModelActionsCard({ model }: { model: UserModel }): ReactElement {
  const { models } = useServices();
  const { shareModel, deleteModel } = useModelActions(model);
  const [visibleSheet, setVisibleSheet] = useState<'name' | 'size' | 'clips' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  return (
    <Panel style={styles.card}>
      {model.kind === 'usdz' && (
        <ListRow
          icon="resize"
          hue="orange"
          title="Correct size"
          onPress={() => setVisibleSheet('size')}
        />
      )}
      {model.clips.length > 0 && (
        <ListRow
          icon="cut"
          hue="purple"
          title="Split into clips"
          onPress={() => setVisibleSheet('clips')}
        />
      )}
      <ListRow icon="pencil" title="Rename" onPress={() => setVisibleSheet('name')} />
      <ListRow icon="share" hue="success" title="Share" onPress={shareModel} />
      <ListRow icon="trash" hue="danger" title="Delete model" onPress={deleteModel} />

      <Sheet isOpen={visibleSheet === 'name'} title="Rename model" onClose={closeSheet}>
        <NameForm
          initialName={model.name}
          submitLabel="Save name"
          getNameError={getNameLengthError}
          onSubmit={(name) => models.renameModel(model.id, name).then(closeSheet)}
        />
      </Sheet>
      {visibleSheet === 'size' && <SizeCorrectionSheet model={model} onClose={closeSheet} />}
      {visibleSheet === 'clips' && <ClipEditorSheet model={model} onClose={closeSheet} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
