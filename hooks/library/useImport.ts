import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePaywall } from '@/hooks/usePaywall';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { ExternalFile } from '@/types/externalFiles';

interface ImportControls {
  /** True until the picker has delivered its files, which takes seconds for a large one. */
  isPicking: boolean;
  /** Opens the file picker. At the free limit, the Paywall comes first. */
  startImport(): void;
  importFiles(files: ExternalFile[]): void;
}

/** ImportOverlay shows the progress and the results. */
export function useImport(): ImportControls {
  const { documentPicker, models } = useServices();
  const { importStore } = useStores();
  const { requestPro } = usePaywall();
  const { isRunning, runAction } = useAsyncAction();

  function importFiles(files: ExternalFile[]): void {
    void importStore.getState().importFiles(files, () => requestPro('importLimit'));
  }

  async function pickFiles(): Promise<void> {
    const canImport = models.canImportModel() || (await requestPro('importLimit'));
    if (canImport) importFiles(await documentPicker.pickFiles());
  }

  return { isPicking: isRunning, startImport: () => void runAction(pickFiles), importFiles };
}
