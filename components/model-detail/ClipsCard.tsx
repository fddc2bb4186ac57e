import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { useEntitlement } from '@/hooks/useStoredData';
import { roundSeconds } from '@/services/library/clipDrafts';
import type { AnimationClip } from '@/types/model';

export function ClipsCard({ clips }: { clips: AnimationClip[] }): ReactElement {
  const { hasProFeatures } = useEntitlement();
  return (
    <Panel style={styles.card}>
      <View style={styles.row}>
        <Typography role="heading" variant="headline">
          Clips
        </Typography>
        {!hasProFeatures && <Tag label="Plays with Pro" icon="lock-closed" hue="purple" />}
      </View>
      {clips.map(({ name, startSeconds, endSeconds }) => (
        <View key={name} accessible style={styles.row}>
          <Typography tone="secondaryText" style={styles.name}>
            {name}
          </Typography>
          <Typography variant="label">{roundSeconds(endSeconds - startSeconds)} s</Typography>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  name: { flex: 1 },
});
