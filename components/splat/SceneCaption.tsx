import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/designTokens';

/** Larger text would cover the scene. */
const MAX_FONT_SCALE = 1.4;

export function SceneCaption({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <Panel style={styles.caption}>
      <Typography
        role="heading"
        variant="label"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Typography>
      <Typography
        variant="footnote"
        tone="secondaryText"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {detail}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  caption: {
    maxWidth: '100%',
    alignSelf: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
});
