import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import plantImage from '@/assets/models/fiddle-leaf-fig-thumbnail.webp';
import { Panel } from '@/components/ui/Panel';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

function EmptyRoomIllustration(): ReactElement {
  const { accent, card, divider, inset } = usePalette();
  return (
    <View>
      <Svg width={180} height={128} viewBox="0 0 180 128">
        <Path d="M90 2 10 34v60l80-32z" fill={inset} />
        <Path d="m90 2 80 32v60L90 62z" fill={divider} />
        <Path d="M90 62 10 94l80 32 80-32z" fill={accent.tint} />
        <Path d="m118 26 15 6v26l-15-6zm18 7.2 15 6v26l-15-6z" fill={card} />
        <Ellipse
          cx={102}
          cy={96}
          rx={28}
          ry={11}
          fill="none"
          stroke={accent.icon}
          strokeWidth={2}
          strokeDasharray="5 6"
          strokeLinecap="round"
        />
      </Svg>
      <Image accessibilityLabel="" source={plantImage} style={styles.plant} />
    </View>
  );
}

export function NoSpacesCard(): ReactElement {
  return (
    <Panel style={styles.card}>
      <EmptyRoomIllustration />
      <Typography tone="secondaryText" isCentered style={styles.message}>
        No Spaces yet — start an AR session and save it
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm },
  plant: { position: 'absolute', left: 10, top: 20, width: 84, height: 84 },
  message: { maxWidth: 220 },
});
