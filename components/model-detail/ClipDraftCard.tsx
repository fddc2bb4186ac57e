import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { TextField } from '@/components/ui/TextField';
import { RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import {
  type ClipDraft,
  type ClipDraftErrors,
  getTimelineDuration,
  parseClipRange,
} from '@/services/library/clipDrafts';
import type { AnimationTimeline } from '@/types/model';

interface ClipRangeBarProps {
  draft: ClipDraft;
  timelines: AnimationTimeline[];
}

interface ClipDraftCardProps extends ClipRangeBarProps {
  /** From 1. It tells the fields of different clips apart for a screen reader. */
  clipNumber: number;
  errors: ClipDraftErrors | undefined;
  canSplit: boolean;
  canRemove: boolean;
  onChange(draft: ClipDraft): void;
  onSplit(): void;
  onRemove(): void;
}

/** Shows the part of the timeline that the clip covers. */
function ClipRangeBar({ draft, timelines }: ClipRangeBarProps): ReactElement {
  const palette = usePalette();
  const range = parseClipRange(draft, timelines);
  const percentPerSecond = 100 / getTimelineDuration(timelines, draft.timelineName);
  return (
    <View style={[styles.track, { backgroundColor: palette.divider }]}>
      {'startSeconds' in range && (
        <View
          style={[
            styles.range,
            {
              left: `${range.startSeconds * percentPerSecond}%`,
              width: `${(range.endSeconds - range.startSeconds) * percentPerSecond}%`,
              backgroundColor: palette.purple.icon,
            },
          ]}
        />
      )}
    </View>
  );
}

export function ClipDraftCard({
  draft,
  timelines,
  clipNumber,
  errors,
  canSplit,
  canRemove,
  onChange,
  onSplit,
  onRemove,
}: ClipDraftCardProps): ReactElement {
  const palette = usePalette();
  return (
    <Panel style={styles.card}>
      <TextField
        label="Name"
        aria-label={`Name of clip ${clipNumber}`}
        value={draft.name}
        errorMessage={errors?.name}
        onChangeText={(name) => onChange({ ...draft, name })}
      />
      <View style={styles.timeFields}>
        <View style={styles.timeField}>
          <TextField
            label="Start (s)"
            aria-label={`Start of clip ${clipNumber}, in seconds`}
            inputMode="decimal"
            value={draft.startText}
            errorMessage={errors?.start}
            onChangeText={(startText) => onChange({ ...draft, startText })}
          />
        </View>
        <View style={styles.timeField}>
          <TextField
            label="End (s)"
            aria-label={`End of clip ${clipNumber}, in seconds`}
            inputMode="decimal"
            value={draft.endText}
            errorMessage={errors?.end}
            onChangeText={(endText) => onChange({ ...draft, endText })}
          />
        </View>
      </View>
      <View style={styles.actions}>
        <ClipRangeBar draft={draft} timelines={timelines} />
        <ActionButton
          label="Split"
          aria-label={`Split clip ${clipNumber}`}
          icon="cut-outline"
          variant="secondary"
          isCompact
          disabled={!canSplit}
          onPress={() => onSplit()}
        />
        {canRemove && (
          <IconButton
            icon="trash-outline"
            label={`Remove clip ${clipNumber}`}
            fill="inset"
            iconColor={palette.danger.icon}
            onPress={() => onRemove()}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  timeFields: { flexDirection: 'row', gap: SPACING.sm },
  timeField: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  track: { flex: 1, height: 8, marginRight: SPACING.xxs, borderRadius: RADIUS.pill },
  range: { height: '100%', borderRadius: RADIUS.pill },
});
