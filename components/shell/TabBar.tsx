import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Typography } from '@/components/ui/Typography';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import type { TabParamList } from '@/types/navigation';

interface Tab {
  /** 'AR' is not a route: it opens a new AR session above the tabs. */
  name: keyof TabParamList | 'AR';
  icon: IconName;
  activeIcon: IconName;
}

const TABS: Tab[] = [
  { name: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { name: 'Library', icon: 'grid-outline', activeIcon: 'grid' },
  { name: 'AR', icon: 'cube', activeIcon: 'cube' },
  { name: 'Gallery', icon: 'images-outline', activeIcon: 'images' },
  { name: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];

interface TabButtonProps {
  tab: Tab;
  isActive: boolean;
  onPress(): void;
}

function TabButton({ tab, isActive, onPress }: TabButtonProps): ReactElement {
  const palette = usePalette();
  const routeColors = isActive
    ? { tile: palette.accent.tint, icon: palette.link }
    : { tile: 'transparent', icon: palette.secondaryText };
  const tabColors =
    tab.name === 'AR' ? { tile: palette.accentFill, icon: palette.onFill } : routeColors;

  return (
    <PressableScale
      role="tab"
      aria-label={tab.name}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconTile, { backgroundColor: tabColors.tile }]}>
        <Icon name={isActive ? tab.activeIcon : tab.icon} color={tabColors.icon} />
      </View>
      <Typography
        variant="micro"
        tone={isActive ? 'link' : 'secondaryText'}
        maxFontSizeMultiplier={1.2}
      >
        {tab.name}
      </Typography>
    </PressableScale>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const activeRouteName = state.routes[state.index].name;
  const barStyle = {
    backgroundColor: palette.card,
    borderColor: palette.divider,
    paddingBottom: Math.max(insets.bottom - SPACING.xs, SPACING.xs),
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabList}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isActive={tab.name === activeRouteName}
            onPress={() => navigation.navigate(tab.name === 'AR' ? 'ArSession' : tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  tabList: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: SPACING.xs },
  iconTile: {
    width: 48,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
