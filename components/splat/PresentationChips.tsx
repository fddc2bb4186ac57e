import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SPLAT_PRESETS } from '@/config/splatViewer';
import type { PresentationControls } from '@/hooks/splat/useSplatPresentation';
import { addFlip, addRotation, UPRIGHT_ORIENTATION } from '@/services/splat/splatOrientation';

export function PresentationChips({ controls }: { controls: PresentationControls }): ReactElement {
  const { presentation, selectPreset, setOrientation } = controls;
  const { orientation } = presentation;
  return (
    <View>
      <View role="radiogroup" aria-label="Size">
        <ChipRow>
          {SPLAT_PRESETS.map((preset) => (
            <Chip
              key={preset.id}
              label={preset.label}
              isSelected={preset === presentation.preset}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </ChipRow>
      </View>
      <ChipRow>
        <Chip icon="arrow-up" label="Upright" onPress={() => setOrientation(UPRIGHT_ORIENTATION)} />
        <Chip
          icon="swap-vertical"
          label="Flip Y-Z"
          onPress={() => setOrientation(addFlip(orientation))}
        />
        <Chip
          icon="sync"
          label="Rotate 90°"
          onPress={() => setOrientation(addRotation(orientation))}
        />
      </ChipRow>
    </View>
  );
}
