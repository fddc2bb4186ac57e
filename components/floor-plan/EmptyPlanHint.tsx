import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { useFloorPlan, usePlanLayout } from '@/hooks/floor-plan/useFloorPlan';
import { hasOutlines } from '@/services/planning/room';

/** Fills a canvas that would show nothing but its grid. */
export function EmptyPlanHint(): ReactElement | null {
  const { room } = useFloorPlan();
  const hasItems = usePlanLayout((layout) => layout.items.length > 0);
  if (hasItems || hasOutlines(room)) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <IconTile icon="map" size={64} />
      <Typography variant="headline" isCentered>
        Add an item to start this plan
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'none',
  },
});
