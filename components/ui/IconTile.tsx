import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HueName } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  hue?: HueName;
  size?: number;
}

export function IconTile({ icon, hue = 'accent', size = 44 }: IconTileProps): ReactElement {
  const { tint, icon: iconColor } = usePalette()[hue];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={size / 2} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
