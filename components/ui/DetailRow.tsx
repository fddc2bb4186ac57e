import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/designTokens';

import { Typography } from './Typography';

interface DetailRowProps {
  label: string;
  value: string;
}

/** One labeled value of a details card. */
export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Typography tone="secondaryText">{label}</Typography>
      <Typography variant="label" style={styles.value}>
        {value}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  value: { flex: 1, textAlign: 'right' },
});
