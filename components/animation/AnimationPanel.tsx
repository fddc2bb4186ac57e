import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { usePaywall } from '@/hooks/usePaywall';
import { useEntitlement } from '@/hooks/useStoredData';
import type { AnimationClip } from '@/types/model';
import type { ItemPlayback } from '@/types/space';

interface PlaybackProps {
  /** At least one. */
  clips: AnimationClip[];
  playback: ItemPlayback;
  onChange(playback: ItemPlayback): void;
}

function PlaybackButtons({ clips, playback, onChange }: PlaybackProps): ReactElement {
  const { activeClip, loop, isClipPaused } = playback;
  // A saved item can name a clip that was renamed since.
  const currentClip = clips.find((clip) => clip.name === activeClip);
  const isPlaying = currentClip !== undefined && !isClipPaused;

  return (
    <>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        fill="inset"
        onPress={() =>
          onChange({ activeClip: (currentClip ?? clips[0]).name, loop, isClipPaused: isPlaying })
        }
      />
      <IconButton
        role="switch"
        aria-checked={loop}
        icon="repeat"
        label="Loop"
        fill={loop ? 'accentFill' : 'inset'}
        onPress={() => onChange({ activeClip, loop: !loop, isClipPaused })}
      />
    </>
  );
}

function ClipChips({ clips, playback, onChange }: PlaybackProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Clip">
      <ChipRow>
        {clips.map(({ name }) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === playback.activeClip}
            onPress={() => onChange({ activeClip: name, loop: playback.loop, isClipPaused: false })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function LockedClips({ clips }: Pick<PlaybackProps, 'clips'>): ReactElement {
  const { requestPro } = usePaywall();
  const openPaywall = (): void => void requestPro('animation');
  return (
    <>
      <ChipRow>
        {clips.map(({ name }) => (
          <Chip
            key={name}
            label={name}
            aria-label={`${name}, locked`}
            icon="lock-closed"
            onPress={openPaywall}
          />
        ))}
      </ChipRow>
      <ActionButton label="Unlock with Pro" isCompact onPress={openPaywall} />
    </>
  );
}

/** Mount it inside CameraPalette; the parent positions it. */
export function AnimationPanel({
  onClose,
  ...playbackProps
}: PlaybackProps & { onClose(): void }): ReactElement {
  const { hasProFeatures } = useEntitlement();
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <Typography role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          Animation
        </Typography>
        {hasProFeatures && <PlaybackButtons {...playbackProps} />}
        <IconButton icon="close" label="Close" fill="inset" onPress={() => onClose()} />
      </View>
      {hasProFeatures ? (
        <ClipChips {...playbackProps} />
      ) : (
        <LockedClips clips={playbackProps.clips} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, paddingVertical: SPACING.sm, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
