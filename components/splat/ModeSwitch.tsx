import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/config/designTokens';

import type { ViewerMode } from './viewerProps';

const MODE_OPTIONS: SegmentOption<ViewerMode>[] = [
  { value: 'immersive', label: 'Immersive' },
  { value: 'tabletop', label: 'Tabletop AR' },
];

interface ModeSwitchProps {
  mode: ViewerMode;
  onChange(mode: ViewerMode): void;
}

export function ModeSwitch({ mode, onChange }: ModeSwitchProps): ReactElement {
  return (
    <SegmentedControl
      label="Viewing mode"
      options={MODE_OPTIONS}
      value={mode}
      onChange={onChange}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { width: 228, marginHorizontal: SPACING.xs },
});
