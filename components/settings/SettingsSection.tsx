import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Typography role="heading" variant="label" tone="secondaryText" style={styles.title}>
        {title}
      </Typography>
      <Panel style={styles.panel}>{children}</Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  title: { paddingHorizontal: SPACING.md },
  panel: { gap: SPACING.sm },
});
