import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { useSettings } from '@/hooks/useStoredData';
import type { Model } from '@/types/model';
import { getModelSize } from '@/utils/modelSize';
import { formatLength } from '@/utils/units';

export function DimensionsCard({ model }: { model: Model }): ReactElement {
  const { units } = useSettings();
  const [width, height, depth] = getModelSize(model);
  const dimensions = [
    { label: 'Width', meters: width },
    { label: 'Depth', meters: depth },
    { label: 'Height', meters: height },
  ];

  return (
    <Panel style={styles.card}>
      {dimensions.map(({ label, meters }) => (
        <View key={label} accessible style={styles.dimension}>
          <Typography variant="footnote" tone="secondaryText" isCentered>
            {label}
          </Typography>
          <Typography variant="headline" isCentered>
            {formatLength(meters, units)}
          </Typography>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  dimension: { flex: 1, gap: 2 },
});
