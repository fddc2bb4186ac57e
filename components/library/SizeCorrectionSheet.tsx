import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/designTokens';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useStoredData';
import type { LengthUnit } from '@/services/library/parseLength';
import {
  getReferenceDimension,
  getSizePlausibility,
  getSuggestedUnitScale,
  getUnitSuggestions,
  parseUnitScale,
  type SizePlausibility,
} from '@/services/library/sizeCorrection';
import type { Model } from '@/types/model';
import { getModelSize } from '@/utils/modelSize';
import { formatDimensions } from '@/utils/units';

import { ModelSummary } from './ModelSummary';
import { SizeOption } from './SizeOption';

const MAX_LENGTH_TEXT_LENGTH = 32;

const UNIT_LABELS: Record<LengthUnit, string> = {
  millimeters: 'Millimeters',
  centimeters: 'Centimeters',
  meters: 'Meters',
  inches: 'Inches',
  feet: 'Feet',
};

const REMARK_BY_PLAUSIBILITY: Record<SizePlausibility, string> = {
  plausible: '',
  tooSmall: '\nThat looks too small.',
  tooLarge: '\nThat looks too large.',
};

interface SizeCorrectionProps {
  model: Model;
  onClose(): void;
}

function SizeCorrectionForm({ model, onClose }: SizeCorrectionProps): ReactElement {
  const { models } = useServices();
  const { units } = useSettings();
  const palette = usePalette();
  const { isRunning, runAction } = useAsyncAction();
  const [selectedScale, setSelectedScale] = useState(() => getSuggestedUnitScale(model));
  const [lengthText, setLengthText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const options = [
    ...getUnitSuggestions(model.boundsMeters).map(({ unit, unitScale }) => ({
      label: UNIT_LABELS[unit],
      unitScale,
    })),
    { label: 'As in the file', unitScale: 1 },
  ];
  const hasTypedLength = lengthText.trim() !== '';
  const result = hasTypedLength
    ? parseUnitScale(lengthText, model.boundsMeters, units)
    : { unitScale: selectedScale };

  function formatSize(unitScale: number): string {
    return formatDimensions(getModelSize({ boundsMeters: model.boundsMeters, unitScale }), units);
  }

  function changeLengthText(text: string): void {
    setLengthText(text);
    setErrorMessage(null);
  }

  function selectScale(unitScale: number): void {
    setSelectedScale(unitScale);
    changeLengthText('');
  }

  function saveSize(): void {
    if ('errorMessage' in result) setErrorMessage(result.errorMessage);
    else
      void runAction(() => models.setUnitScale(model.id, result.unitScale).then(() => onClose()));
  }

  return (
    <>
      <ModelSummary
        model={model}
        detail={`It measures ${formatSize(model.unitScale)}.${REMARK_BY_PLAUSIBILITY[getSizePlausibility(model)]}`}
      />
      <View style={styles.field}>
        <Typography variant="label" tone="secondaryText">
          Which size is right?
        </Typography>
        <View
          role="radiogroup"
          aria-label="Size"
          style={[styles.options, { backgroundColor: palette.inset }]}
        >
          {options.map(({ label, unitScale }) => (
            <SizeOption
              key={label}
              label={label}
              sizeText={formatSize(unitScale)}
              isSelected={!hasTypedLength && unitScale === selectedScale}
              onPress={() => selectScale(unitScale)}
            />
          ))}
        </View>
      </View>
      <TextField
        label={`Or type its real ${getReferenceDimension(model.boundsMeters).name}`}
        hint={
          hasTypedLength && 'unitScale' in result
            ? `It will measure ${formatSize(result.unitScale)}.`
            : undefined
        }
        placeholder={`For example, 85 cm or 2' 9"`}
        errorMessage={errorMessage}
        value={lengthText}
        maxLength={MAX_LENGTH_TEXT_LENGTH}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={changeLengthText}
        onSubmitEditing={saveSize}
      />
      <ActionButton label="Save size" isBusy={isRunning} onPress={saveSize} />
    </>
  );
}

export function SizeCorrectionSheet({ model, onClose }: SizeCorrectionProps): ReactElement {
  return (
    <Sheet isOpen title="Correct size" onClose={onClose}>
      <SizeCorrectionForm key={model.id} model={model} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  options: { borderRadius: RADIUS.control },
});
