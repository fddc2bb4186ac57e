import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { useModel, useSettings } from '@/hooks/useStoredData';
import type { ImportJob } from '@/stores/importStore';
import type { UserMessage } from '@/utils/errorMessages';
import { formatPercentage } from '@/utils/formatting';

import { formatModelSize } from './modelLabels';
import { ModelSummary, SUMMARY_THUMBNAIL_SIZE } from './ModelSummary';

/** `fraction` is null while the job is queued. */
function PendingRow({
  fileName,
  fraction,
}: {
  fileName: string;
  fraction: number | null;
}): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon="document" size={SUMMARY_THUMBNAIL_SIZE} />
      <View style={styles.progress}>
        <View style={styles.progressLabels}>
          <Typography variant="label" numberOfLines={1} style={styles.fileName}>
            {fileName}
          </Typography>
          <Typography variant="footnote" tone="secondaryText">
            {fraction === null ? 'Waiting' : formatPercentage(fraction)}
          </Typography>
        </View>
        <ProgressBar label={fileName} fraction={fraction ?? 0} />
      </View>
    </View>
  );
}

function ImportedRow({ modelId }: { modelId: string }): ReactElement | null {
  const model = useModel(modelId);
  const { units } = useSettings();
  if (!model) return null;
  // The tray imports splat scenes but does not list them.
  const remark = model.kind === 'splat' ? '\nSplat scenes open from the Library tab.' : '';
  return <ModelSummary model={model} detail={formatModelSize(model, units) + remark} />;
}

function FailedRow({
  fileName,
  message,
}: {
  fileName: string;
  message: UserMessage;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon="alert-circle" hue="danger" size={SUMMARY_THUMBNAIL_SIZE} />
      <View style={styles.message}>
        <Typography variant="footnote" tone="secondaryText" numberOfLines={1}>
          {fileName}
        </Typography>
        <Typography variant="headline">{message.title}</Typography>
        <Typography variant="footnote" tone="secondaryText">
          {message.detail}
        </Typography>
      </View>
    </View>
  );
}

export function ImportJobRow({ job: { fileName, state } }: { job: ImportJob }): ReactElement {
  switch (state.status) {
    case 'queued':
      return <PendingRow fileName={fileName} fraction={null} />;
    case 'running':
      return <PendingRow fileName={fileName} fraction={state.fraction} />;
    case 'imported':
      return <ImportedRow modelId={state.modelId} />;
    case 'failed':
      return <FailedRow fileName={fileName} message={state.message} />;
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  progress: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  progressLabels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fileName: { flex: 1 },
  message: { flex: 1, gap: 2 },
});
