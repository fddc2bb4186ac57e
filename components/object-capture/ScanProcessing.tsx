import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatPercentage } from '@/utils/formatting';

import { ProcessingRing } from './ProcessingRing';
import { ScanPage } from './ScanPage';

const TITLE = 'Building your model';

interface ScanProcessingProps {
  fraction: number;
  onClose(): void;
}

export function ScanProcessing({ fraction, onClose }: ScanProcessingProps): ReactElement {
  useAnnouncement(TITLE);
  return (
    <ScanPage
      title={TITLE}
      onClose={onClose}
      footer={<ActionButton label="Cancel" variant="card" onPress={() => onClose()} />}
    >
      <View style={styles.content}>
        <ProcessingRing fraction={fraction} />
        <Typography aria-hidden variant="display" style={styles.percentage}>
          {formatPercentage(fraction)}
        </Typography>
        <Typography tone="secondaryText" isCentered style={styles.message}>
          This takes a few minutes. Keep Roomtack open until it finishes.
        </Typography>
      </View>
    </ScanPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  percentage: { marginTop: SPACING.md, fontVariant: ['tabular-nums'] },
  message: { maxWidth: 280 },
});
