import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/Sheet';
import { useImportListener } from '@/hooks/library/useImportListener';
import { useModelFilter } from '@/hooks/library/useModelFilter';
import { useModels } from '@/hooks/useStoredData';
import type { Model } from '@/types/model';

import { ImportButton } from './ImportButton';
import { ModelBrowser } from './ModelBrowser';

interface ModelTrayProps {
  isOpen: boolean;
  onClose(): void;
  /** The tray stays open until the caller closes it. */
  onPickModel(model: Model): void;
}

function TrayContent({ onPickModel }: Pick<ModelTrayProps, 'onPickModel'>): ReactElement {
  const placeableModels = useModels().filter((model) => model.kind === 'usdz');
  const filterControls = useModelFilter();
  const insets = useSafeAreaInsets();
  useImportListener(() => filterControls.selectSource('imported'));

  return (
    <ModelBrowser
      models={placeableModels}
      filterControls={filterControls}
      onPressModel={onPickModel}
      importButton={<ImportButton />}
      bottomInset={insets.bottom}
    />
  );
}

/** The Library as a sheet. Splats and object capture are left out: each needs its own AR view. */
export function ModelTray({ isOpen, onClose, onPickModel }: ModelTrayProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Library" height="tall" onClose={onClose}>
      <TrayContent onPickModel={onPickModel} />
    </Sheet>
  );
}
