import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { UPRIGHT_ORIENTATION } from '@/services/splat/splatOrientation';
import { getPreset } from '@/services/splat/viewer/presetScale';
import type { SplatOrientation } from '@/types/model';
import type { Settings } from '@/types/settings';
import type { SplatPresentation, SplatPreset } from '@/types/splat';

export interface PresentationControls {
  presentation: SplatPresentation;
  selectPreset(preset: SplatPreset): void;
  setOrientation(orientation: SplatOrientation): void;
}

/** A choice applies at once, also when it cannot be stored. */
export function useSplatPresentation(modelId: string): PresentationControls {
  const { settings, haptics } = useServices();
  const { showToast } = useToast();
  const [presentation, setPresentation] = useState<SplatPresentation>(() => {
    const { lastPresetId, splatOrientations } = settings.getSettings();
    return {
      preset: getPreset(lastPresetId),
      orientation: splatOrientations[modelId] ?? UPRIGHT_ORIENTATION,
    };
  });

  function applyChoice(choice: Partial<SplatPresentation>, changes: Partial<Settings>): void {
    setPresentation({ ...presentation, ...choice });
    haptics.playFeedback('selection');
    settings
      .updateSettings(changes)
      .catch(() => showToast("Couldn't remember this for next time", 'warning'));
  }

  return {
    presentation,
    selectPreset: (preset) => applyChoice({ preset }, { lastPresetId: preset.id }),
    setOrientation(orientation) {
      const splatOrientations = {
        ...settings.getSettings().splatOrientations,
        [modelId]: orientation,
      };
      applyChoice({ orientation }, { splatOrientations });
    },
  };
}
