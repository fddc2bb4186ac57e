import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import logoImage from '@/assets/images/splash-icon.png';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Typography } from '@/components/ui/Typography';
import { MIN_TOUCH_TARGET, PRO_GRADIENT, RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import { usePaywall } from '@/hooks/usePaywall';
import { useEntitlement } from '@/hooks/useStoredData';

function ProPill({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient colors={PRO_GRADIENT} start={[0, 0]} end={[1, 1]} style={styles.pill}>
      <Icon name="sparkles" size={13} color={palette.onFill} />
      <Typography variant="label" tone="onFill" maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </LinearGradient>
  );
}

export function BrandHeader(): ReactElement {
  const { isPro } = useEntitlement();
  const { requestPro } = usePaywall();
  return (
    <View>
      <View style={styles.titleRow}>
        <Image accessibilityLabel="" source={logoImage} style={styles.logo} />
        <Typography
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.name}
        >
          Roomtack
        </Typography>
        {isPro ? (
          <ProPill label="Pro" />
        ) : (
          <PressableScale
            aria-label="Get Pro"
            onPress={() => requestPro('upgrade')}
            style={styles.upgradeButton}
          >
            <ProPill label="Get Pro" />
          </PressableScale>
        )}
      </View>
      <Typography tone="secondaryText">See it in your room. Keep it there.</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  logo: { width: 36, height: 36 },
  name: { flex: 1 },
  upgradeButton: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
