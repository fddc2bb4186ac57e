import type { ReactElement } from 'react';

import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useStoredData';
import type { AppearancePreference, UnitSystem } from '@/types/settings';

import { SettingsSection } from './SettingsSection';

const UNIT_OPTIONS: SegmentOption<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

const APPEARANCE_OPTIONS: SegmentOption<AppearancePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesSection(): ReactElement {
  const { updateSettings } = useServices().settings;
  const { showError } = useDialog();
  const { units, appearance } = useSettings();
  return (
    <SettingsSection title="Preferences">
      <ListRow
        icon="resize"
        hue="orange"
        title="Units"
        subtitle={units === 'metric' ? 'Centimeters and meters' : 'Inches and feet'}
      />
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(value) => updateSettings({ units: value }).catch(showError)}
      />
      <Divider />
      <ListRow icon="contrast" title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value }).catch(showError)}
      />
    </SettingsSection>
  );
}
