import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { useIncomingFiles } from '@/hooks/library/useIncomingFiles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useModels } from '@/hooks/useStoredData';
import { useStores } from '@/hooks/useStores';
import { needsSizeCorrection } from '@/services/library/sizeCorrection';
import {
  getImportedModelIds,
  type ImportJob,
  type ImportState,
  isJobFinished,
} from '@/stores/importStore';

import { ImportJobRow } from './ImportJobRow';
import { SizeCorrectionSheet } from './SizeCorrectionSheet';

function getSheetTitle(jobs: ImportJob[]): string {
  const finishedCount = jobs.filter(isJobFinished).length;
  if (finishedCount < jobs.length) {
    return jobs.length === 1 ? 'Importing' : `Importing ${finishedCount + 1} of ${jobs.length}`;
  }
  const importedCount = getImportedModelIds(jobs).length;
  if (importedCount === jobs.length) return 'Added to your Library';
  return importedCount === 0 ? 'Nothing was added' : `Added ${importedCount} of ${jobs.length}`;
}

/** Shows the progress, then a size correction for each model that needs one, then the results. */
function ImportSheet({ jobs, cancelJobs, clearResults }: ImportState): ReactElement {
  const navigation = useRootNavigation();
  const [reviewedModelIds, setReviewedModelIds] = useState<string[]>([]);
  const importedModelIds = getImportedModelIds(jobs);
  const modelToCorrect = useModels().find(
    (model) =>
      importedModelIds.includes(model.id) &&
      !reviewedModelIds.includes(model.id) &&
      needsSizeCorrection(model),
  );
  const isFinished = jobs.every(isJobFinished);
  const title = getSheetTitle(jobs);
  useAnnouncement(title);
  // After the picker, iOS restores the search field's keyboard, which would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  function closeResults(): void {
    clearResults();
    // A screen above the tabs, such as an AR session, stays open. The container has no state
    // before the first navigation.
    const isShowingTabs = (navigation.getState()?.index ?? 0) === 0;
    if (isShowingTabs && importedModelIds.length > 0) {
      navigation.navigate('Tabs', { screen: 'Library', params: { source: 'imported' } });
    }
  }

  if (isFinished && modelToCorrect) {
    return (
      <SizeCorrectionSheet
        model={modelToCorrect}
        onClose={() => setReviewedModelIds([...reviewedModelIds, modelToCorrect.id])}
      />
    );
  }
  return (
    <Sheet isOpen title={title} onClose={isFinished ? closeResults : cancelJobs}>
      {jobs.map((job) => (
        <ImportJobRow key={job.id} job={job} />
      ))}
      {isFinished ? (
        <ActionButton label="Done" onPress={closeResults} />
      ) : (
        <ActionButton label="Cancel" variant="secondary" onPress={cancelJobs} />
      )}
    </Sheet>
  );
}

/** Mounted once, so that an import continues and reports on any screen. */
export function ImportOverlay(): ReactElement | null {
  const importState = useStore(useStores().importStore);
  useIncomingFiles();
  return importState.jobs.length > 0 ? <ImportSheet {...importState} /> : null;
}
