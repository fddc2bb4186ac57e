import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Typography } from '@/components/ui/Typography';
import { PRO_GRADIENT, RADIUS, SPACING } from '@/config/designTokens';
import { FREE_IMPORT_LIMIT, FREE_SPACE_LIMIT } from '@/config/limits';
import { BUILT_IN_FURNITURE } from '@/data/furnitureCatalog';
import { usePalette } from '@/hooks/usePalette';
import type { ModelCategory } from '@/types/catalog';
import type { PaywallReason } from '@/types/entitlement';

const MESSAGE_BY_REASON: Record<PaywallReason, string> = {
  spaceLimit: `You've used your ${FREE_SPACE_LIMIT} free Spaces. Get Pro to keep this one too.`,
  importLimit: `You've used your ${FREE_IMPORT_LIMIT} free imports. Get Pro to add more models.`,
  animation: 'This model can move. Get Pro to play its animations.',
  objectCapture: 'Scanning is part of Pro. Get it to turn your own things into 3D models.',
  upgrade: 'Every room. Every model. No limits.',
};

/** A shorter screen has no pictures, so that the benefits are visible without scrolling. */
const MIN_SCREEN_HEIGHT_FOR_PICTURES = 760;

interface CategoryTileProps {
  category: ModelCategory;
  size: number;
  angle: string;
}

function CategoryTile({ category, size, angle }: CategoryTileProps): ReactElement {
  const palette = usePalette();
  const entry = BUILT_IN_FURNITURE.find((candidate) => candidate.category === category);
  return (
    <View style={{ width: size, height: size, transform: [{ rotate: angle }] }}>
      <View style={[styles.tileFill, { backgroundColor: palette.onFill }]} />
      <Image
        source={entry?.thumbnailAsset}
        accessibilityLabel=""
        contentFit="contain"
        style={styles.tileImage}
      />
    </View>
  );
}

export function PaywallHero({ reason }: { reason: PaywallReason }): ReactElement {
  const insets = useSafeAreaInsets();
  const hasPictures = useSafeAreaFrame().height >= MIN_SCREEN_HEIGHT_FOR_PICTURES;
  return (
    <LinearGradient
      colors={PRO_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, { paddingTop: insets.top + SPACING.sm }]}
    >
      {hasPictures && (
        <View aria-hidden style={styles.pictures}>
          <CategoryTile category="lamps" size={84} angle="-8deg" />
          <CategoryTile category="chairs" size={116} angle="0deg" />
          <CategoryTile category="plants" size={84} angle="8deg" />
        </View>
      )}
      <Typography
        role="heading"
        variant={hasPictures ? 'display' : 'title'}
        tone="onFill"
        isCentered
        style={styles.title}
      >
        Roomtack Pro
      </Typography>
      <Typography tone="onFill" isCentered style={styles.message}>
        {MESSAGE_BY_REASON[reason]}
      </Typography>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  pictures: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
  tileFill: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.card, opacity: 0.92 },
  tileImage: { flex: 1, margin: SPACING.xxs },
  // Large text wraps before it reaches the Close button.
  title: { marginHorizontal: SPACING.xl },
  message: { maxWidth: 300 },
});
