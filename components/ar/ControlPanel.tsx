import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/designTokens';

/** The panel at the bottom of the AR screen. It scrolls when large text makes it too tall. */
export function ControlPanel({ children }: PropsWithChildren): ReactElement {
  return (
    <Panel style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Panel>
  );
}

interface PanelHeaderProps {
  picture: ReactNode;
  title: string;
  titleVariant?: 'headline' | 'title';
  subtitle: string;
  /** Follows the subtitle. */
  tag?: ReactNode;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function PanelHeader({
  picture,
  title,
  titleVariant = 'headline',
  subtitle,
  tag,
  children,
}: PanelHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {picture}
      <View style={styles.headerText}>
        <Typography role="heading" variant={titleVariant} numberOfLines={2}>
          {title}
        </Typography>
        <View style={styles.subtitleRow}>
          <Typography variant="footnote" tone="secondaryText" style={styles.subtitle}>
            {subtitle}
          </Typography>
          {tag}
        </View>
      </View>
      {children}
    </View>
  );
}

export function ToolRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.toolRow}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, padding: 0, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  content: { gap: SPACING.sm, padding: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  headerText: { flex: 1, marginLeft: SPACING.xxs },
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  subtitle: { flexShrink: 1 },
  toolRow: { flexDirection: 'row' },
});
