import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { FREE_IMPORT_LIMIT } from '@/config/limits';
import { usePaywall } from '@/hooks/usePaywall';
import { useEntitlement, useModels } from '@/hooks/useStoredData';
import { countImportedModels } from '@/services/models/importLimit';

export function FreeImportMeter(): ReactElement | null {
  const importCount = countImportedModels(useModels());
  const { hasFreeLimits } = useEntitlement();
  const { requestPro } = usePaywall();
  if (!hasFreeLimits) return null;

  // The count exceeds the limit when a purchase fails verification later.
  const usedCount = Math.min(importCount, FREE_IMPORT_LIMIT);
  const isAtLimit = usedCount === FREE_IMPORT_LIMIT;
  return (
    <Panel style={styles.panel}>
      <View style={styles.meter}>
        <Typography variant="footnote" tone="secondaryText">
          {usedCount} of {FREE_IMPORT_LIMIT} free imports used
        </Typography>
        <ProgressBar
          label="Free imports used"
          fraction={usedCount / FREE_IMPORT_LIMIT}
          hue={isAtLimit ? 'warning' : 'accent'}
        />
      </View>
      <ActionButton
        label="Get Pro"
        variant="plain"
        isCompact
        onPress={() => void requestPro(isAtLimit ? 'importLimit' : 'upgrade')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingRight: 0,
  },
  meter: { flex: 1, gap: 6 },
});
