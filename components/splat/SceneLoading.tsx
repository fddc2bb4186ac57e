import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ModelThumbnail } from '@/components/library/ModelThumbnail';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { IMMERSIVE_BACKGROUND_COLORS } from '@/config/splatViewer';
import type { Model } from '@/types/model';

import { ViewerFrame } from './ViewerFrame';

const CONTENT_WIDTH = 260;
const [CENTER_COLOR, EDGE_COLOR] = IMMERSIVE_BACKGROUND_COLORS;

export function SceneLoading({
  model,
  fraction,
}: {
  model: Model;
  fraction: number;
}): ReactElement {
  return (
    <ViewerFrame>
      <LinearGradient colors={[EDGE_COLOR, CENTER_COLOR, EDGE_COLOR]} style={styles.background}>
        <ModelThumbnail model={model} style={styles.thumbnail} />
        <Panel style={styles.panel}>
          <Typography variant="label" isCentered numberOfLines={2}>
            Opening {model.name}
          </Typography>
          <ProgressBar label="Opening scene" fraction={fraction} />
        </Panel>
      </LinearGradient>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  thumbnail: { width: CONTENT_WIDTH, height: CONTENT_WIDTH },
  panel: { width: CONTENT_WIDTH, gap: SPACING.sm },
});
