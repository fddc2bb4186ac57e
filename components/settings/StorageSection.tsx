import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { type HueName, RADIUS, SPACING } from '@/config/designTokens';
import { useStorageUsage } from '@/hooks/settings/useStorageUsage';
import { usePalette } from '@/hooks/usePalette';
import type { StorageUsage } from '@/types/services/storageService';
import { formatByteCount } from '@/utils/formatting';

import { SettingsSection } from './SettingsSection';

const USAGE_KINDS: { key: keyof StorageUsage; label: string; hue: HueName }[] = [
  { key: 'spaceBytes', label: 'Room scans', hue: 'accent' },
  { key: 'modelBytes', label: 'Your models', hue: 'orange' },
  { key: 'captureBytes', label: 'Photos and videos', hue: 'pink' },
];

function UsageBreakdown({ usage }: { usage: StorageUsage }): ReactElement {
  const palette = usePalette();
  return (
    <>
      <View style={[styles.bar, { backgroundColor: palette.divider }]}>
        {USAGE_KINDS.map(({ key, hue }) => (
          <View key={key} style={{ flexGrow: usage[key], backgroundColor: palette[hue].icon }} />
        ))}
      </View>
      {USAGE_KINDS.map(({ key, label, hue }) => (
        <View key={key} style={styles.legendRow}>
          <Icon name="ellipse" size={11} color={palette[hue].icon} />
          <View style={styles.legendText}>
            <DetailRow label={label} value={formatByteCount(usage[key])} />
          </View>
        </View>
      ))}
    </>
  );
}

export function StorageSection(): ReactElement {
  const usage = useStorageUsage();
  const subtitle = usage
    ? `${formatByteCount(usage.spaceBytes + usage.modelBytes + usage.captureBytes)} on this device`
    : 'Measuring…';
  return (
    <SettingsSection title="Storage">
      <ListRow icon="pie-chart" hue="pink" title="Storage used" subtitle={subtitle} />
      {usage && <UsageBreakdown usage={usage} />}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.pill },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  legendText: { flex: 1 },
});
