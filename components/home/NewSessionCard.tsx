import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import sofaImage from '@/assets/models/three-seat-sofa-thumbnail.webp';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Typography } from '@/components/ui/Typography';
import { BRAND_GRADIENT, LIGHT_PALETTE, RADIUS, SPACING } from '@/config/designTokens';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const RING_RADII = [38, 52, 66];

function SofaIllustration(): ReactElement {
  return (
    <View style={styles.illustration}>
      <Svg viewBox="-70 -70 140 140" width="140%" height="140%" style={styles.rings}>
        {RING_RADII.map((radius) => (
          <Ellipse
            key={radius}
            cy={14}
            rx={radius}
            ry={radius * 0.42}
            fill={LIGHT_PALETTE.onFill}
            fillOpacity={0.12}
          />
        ))}
      </Svg>
      <Image accessibilityLabel="" source={sofaImage} style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function NewSessionCard(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <PressableScale aria-label="New AR session" onPress={() => navigation.navigate('ArSession')}>
      <LinearGradient colors={BRAND_GRADIENT} start={[0.2, 1]} end={[1, 0]} style={styles.card}>
        <SofaIllustration />
        <View style={styles.text}>
          <View style={styles.plusTile}>
            <Icon name="add" size={26} color={LIGHT_PALETTE.accentFill} />
          </View>
          <Typography variant="heading" tone="onFill">
            New AR session
          </Typography>
          <Typography variant="footnote" tone="onFill">
            Place furniture at true size
          </Typography>
        </View>
      </LinearGradient>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.card },
  text: { gap: 2, margin: 20 },
  plusTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xxl,
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_PALETTE.onFill,
  },
  illustration: {
    position: 'absolute',
    top: -24,
    right: 0,
    width: '58%',
    maxWidth: 220,
    maxHeight: 220,
    aspectRatio: 1,
  },
  rings: { position: 'absolute', top: '-20%', left: '-20%' },
});
