import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { RADIUS, SPACING } from '@/config/designTokens';
import { useCanvasState, usePlanLayout } from '@/hooks/floor-plan/useFloorPlan';
import { getSelectedItem } from '@/stores/layoutStore';
import type { Surface } from '@/types/space';

import { ItemDetails } from './ItemDetails';
import { MeasurementDetails } from './MeasurementDetails';
import { RoomDetails } from './RoomDetails';

/** At the default text size. */
const CARD_HEIGHT = 168;

interface DetailsCardProps {
  surfaces: Surface[];
  onAddItem(): void;
}

function CardContent({ surfaces, onAddItem }: DetailsCardProps): ReactElement {
  const pointCount = useCanvasState((canvas) => canvas.measurementPoints?.length);
  const item = usePlanLayout(getSelectedItem);
  if (pointCount !== undefined) return <MeasurementDetails pointCount={pointCount} />;
  if (item) return <ItemDetails key={item.id} item={item} surfaces={surfaces} />;
  return <RoomDetails onAddItem={onAddItem} />;
}

/** Its height does not depend on its content, so the plan never shifts under a finger. */
export function DetailsCard(props: DetailsCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Panel style={[styles.card, { height: CARD_HEIGHT * Math.max(1, fontScale) }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <CardContent {...props} />
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { maxHeight: '45%', padding: 0, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: 2, padding: SPACING.sm },
});
