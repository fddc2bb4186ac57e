import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type HueName, RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface TagProps {
  label: string;
  icon?: IconName;
  hue?: HueName;
}

export function Tag({ label, icon, hue = 'accent' }: TagProps): ReactElement {
  const { tint, text } = usePalette()[hue];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={11} color={text} />}
      <Typography variant="micro" color={text}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
});
