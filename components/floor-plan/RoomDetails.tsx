import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import {
  useConflictingFootprints,
  useFloorPlan,
  useFootprints,
} from '@/hooks/floor-plan/useFloorPlan';
import { useSettings } from '@/hooks/useStoredData';
import { getScanBounds } from '@/services/planning/planBounds';
import { describeScan } from '@/services/planning/room';
import { formatCount } from '@/utils/formatting';
import { formatLength } from '@/utils/units';

import { ItemListSheet } from './ItemListSheet';
import { StatusLine } from './StatusLine';

function ScanSummary(): ReactElement {
  const { room, planYaw } = useFloorPlan();
  const { units } = useSettings();
  const bounds = getScanBounds(room, planYaw);
  const size =
    bounds && `${formatLength(bounds.width, units)} × ${formatLength(bounds.depth, units)}`;
  return (
    <View style={styles.section}>
      <DetailRow label="Scanned area" value={size ?? 'None yet'} />
      <Typography variant="footnote" tone="secondaryText">
        {describeScan(room)}
      </Typography>
    </View>
  );
}

function NoItemsSummary({ onAddItem }: { onAddItem(): void }): ReactElement {
  return (
    <View style={styles.header}>
      <View style={[styles.section, styles.title]}>
        <Typography role="heading" variant="headline">
          No items yet
        </Typography>
        <Typography variant="footnote" tone="secondaryText">
          Pick your first one.
        </Typography>
      </View>
      <ActionButton label="Add furniture" isCompact onPress={() => onAddItem()} />
    </View>
  );
}

function describeConflicts(conflictCount: number): string {
  if (conflictCount === 0) return 'Nothing overlaps';
  return `${formatCount(conflictCount, 'item')} may not fit`;
}

function ItemsSummary(): ReactElement {
  const { layoutStore, view } = useFloorPlan();
  const footprints = useFootprints();
  const conflictingFootprints = useConflictingFootprints();
  const conflictCount = conflictingFootprints.length;
  const [isListOpen, setIsListOpen] = useState(false);

  function selectItem(itemId: string): void {
    layoutStore.getState().selectItem(itemId);
    view.revealSelection();
  }

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Typography role="heading" variant="headline" style={styles.section}>
          Room details
        </Typography>
        <StatusLine message={describeConflicts(conflictCount)} isWarning={conflictCount > 0} />
      </View>
      <ActionButton
        label={formatCount(footprints.length, 'item')}
        variant="secondary"
        isCompact
        onPress={() => setIsListOpen(true)}
      />
      <ItemListSheet
        isOpen={isListOpen}
        footprints={footprints}
        conflictingFootprints={conflictingFootprints}
        onSelectItem={selectItem}
        onClose={() => setIsListOpen(false)}
      />
    </View>
  );
}

export function RoomDetails({ onAddItem }: { onAddItem(): void }): ReactElement {
  const hasItems = useFootprints().length > 0;
  return (
    <View style={styles.container}>
      {hasItems ? <ItemsSummary /> : <NoItemsSummary onAddItem={onAddItem} />}
      <Divider />
      <ScanSummary />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.xxs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  title: { flex: 1, gap: SPACING.xxs },
  section: { gap: SPACING.xxs, paddingHorizontal: SPACING.xxs },
});
