import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { FREE_IMPORT_LIMIT } from '@/config/limits';
import { useImport } from '@/hooks/library/useImport';
import { useServices } from '@/hooks/useServices';
import { useEntitlement } from '@/hooks/useStoredData';

export function NoMatchesState({ onShowAll }: { onShowAll(): void }): ReactElement {
  return (
    <EmptyState
      icon="search"
      title="No models found"
      message="Check the spelling, or try fewer words."
    >
      <ActionButton label="Show all" variant="secondary" onPress={() => onShowAll()} />
    </EmptyState>
  );
}

export function NoImportsState(): ReactElement {
  const { modelInspector } = useServices();
  const { hasFreeLimits } = useEntitlement();
  const { isPicking, startImport } = useImport();
  const { title, message } = modelInspector.isSupported
    ? {
        title: 'Import a USDZ from Files',
        message: 'Place your own models at true size. Splat scenes (.ply, .splat) work too.',
      }
    : {
        title: 'Import a splat scene',
        message: 'This device opens .ply and .splat scenes. USDZ models need an iPhone or iPad.',
      };

  return (
    <EmptyState
      icon="folder-open"
      title={title}
      message={hasFreeLimits ? `${message} Up to ${FREE_IMPORT_LIMIT} imports are free.` : message}
    >
      <ActionButton label="Choose files" isBusy={isPicking} onPress={startImport} />
    </EmptyState>
  );
}

/** `scanButton` is omitted where a scan cannot start. */
export function NoCapturedModelsState({ scanButton }: { scanButton?: ReactElement }): ReactElement {
  const { objectCapture } = useServices();
  const supportedMessage = scanButton
    ? 'Walk around a real object to turn it into a model that you can place.'
    : 'Objects that you scan from the Library tab appear here.';

  return (
    <EmptyState
      icon="scan"
      hue="purple"
      title="No captured models"
      message={
        objectCapture.isSupported
          ? supportedMessage
          : 'Scanning objects needs an iPhone or iPad with LiDAR. You can import a scan as a USDZ instead.'
      }
    >
      {scanButton}
    </EmptyState>
  );
}
