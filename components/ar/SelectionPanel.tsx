import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AnimationPanel } from '@/components/animation/AnimationPanel';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { ToolButton } from '@/components/ui/ToolButton';
import { useArSession, useSessionState } from '@/hooks/ar/useArSession';
import { useModel } from '@/hooks/useStoredData';
import type { PlacedItem } from '@/types/space';

import { ControlPanel, ToolRow } from './ControlPanel';
import { HeightSlider } from './HeightSlider';
import { ItemFitNotice } from './ItemFitNotice';
import { ItemHeader } from './ItemHeader';
import { ScenePresets } from './ScenePresets';

type PanelPage = 'tools' | 'presets' | 'animation';

interface ItemToolbarProps {
  item: PlacedItem;
  hasClips: boolean;
  onOpenPage(page: PanelPage): void;
}

function ItemToolbar({ item, hasClips, onOpenPage }: ItemToolbarProps): ReactElement {
  const { duplicateItem, updateItem, deleteItem } = useArSession().layoutStore.getState();
  return (
    <ToolRow>
      <ToolButton icon="copy-outline" label="Duplicate" onPress={() => duplicateItem(item.id)} />
      {item.isLocked ? (
        <ToolButton
          icon="lock-open-outline"
          label="Unlock"
          onPress={() => updateItem(item.id, { isLocked: false })}
        />
      ) : (
        <>
          <ToolButton
            icon="contract-outline"
            label="Reset scale"
            disabled={item.scale === 1}
            onPress={() => updateItem(item.id, { scale: 1 })}
          />
          <ToolButton
            icon="options-outline"
            label="Scene presets"
            onPress={() => onOpenPage('presets')}
          />
        </>
      )}
      {hasClips && (
        <ToolButton
          icon="play-circle-outline"
          label="Animation"
          onPress={() => onOpenPage('animation')}
        />
      )}
      <ToolButton
        icon="trash-outline"
        label="Delete"
        isDestructive
        onPress={() => deleteItem(item.id)}
      />
    </ToolRow>
  );
}

export function SelectionPanel({ item }: { item: PlacedItem }): ReactElement | null {
  const { items, tools } = useArSession();
  const model = useModel(item.modelId);
  const hasClipFinished = useSessionState((state) => state.finishedClipItemIds.includes(item.id));
  const [page, setPage] = useState<PanelPage>('tools');
  const showTools = (): void => setPage('tools');
  if (!model) return null;

  if (page === 'animation') {
    return (
      <AnimationPanel
        clips={model.clips}
        playback={{ ...item, isClipPaused: item.isClipPaused || hasClipFinished }}
        onChange={(playback) => items.changePlayback(item.id, playback)}
        onClose={showTools}
      />
    );
  }
  if (page === 'presets') {
    return (
      <ControlPanel>
        <ItemHeader item={item} model={model}>
          <IconButton icon="close" label="Close presets" fill="inset" onPress={showTools} />
        </ItemHeader>
        <ScenePresets item={item} />
      </ControlPanel>
    );
  }
  return (
    <ControlPanel>
      <ItemHeader item={item} model={model}>
        <IconButton icon="checkmark" label="Done" fill="inset" onPress={tools.closeTool} />
      </ItemHeader>
      <View>
        <ItemFitNotice item={item} />
        <HeightSlider item={item} />
        <Divider />
        <ItemToolbar item={item} hasClips={model.clips.length > 0} onOpenPage={setPage} />
      </View>
    </ControlPanel>
  );
}
