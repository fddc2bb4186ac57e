import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

interface StatusLineProps {
  message: string;
  isWarning: boolean;
}

export function StatusLine({ message, isWarning }: StatusLineProps): ReactElement {
  const { warning, success, secondaryText } = usePalette();
  return (
    <View role="status" style={styles.row}>
      <Icon
        name={isWarning ? 'warning' : 'checkmark-circle'}
        size={16}
        color={isWarning ? warning.icon : success.icon}
      />
      <Typography
        variant="footnote"
        color={isWarning ? warning.text : secondaryText}
        numberOfLines={1}
        style={styles.message}
      >
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
  },
  message: { flex: 1 },
});
