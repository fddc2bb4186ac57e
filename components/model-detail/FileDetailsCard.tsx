import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { getSplatCount } from '@/components/library/modelLabels';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { SPACING } from '@/config/designTokens';
import { useServices } from '@/hooks/useServices';
import type { Model } from '@/types/model';
import { formatByteCount, formatCount } from '@/utils/formatting';

export function FileDetailsCard({ model }: { model: Model }): ReactElement {
  const { models, spaces } = useServices();
  const spaceCount = useSyncExternalStore(
    spaces.subscribe,
    () => models.getUsage(model.id).spaceCount,
  );
  const splatCount = getSplatCount(model);
  return (
    <Panel style={styles.card}>
      <DetailRow
        label="Type"
        value={model.kind === 'usdz' ? 'USDZ model' : 'Gaussian splat scene'}
      />
      {splatCount !== null && (
        <DetailRow label="Splats" value={splatCount.toLocaleString('en-US')} />
      )}
      <DetailRow label="File size" value={formatByteCount(model.fileSizeBytes)} />
      {spaceCount > 0 && <DetailRow label="Used in" value={formatCount(spaceCount, 'Space')} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
