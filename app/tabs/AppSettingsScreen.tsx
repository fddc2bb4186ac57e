import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { ProSection } from '@/components/settings/ProSection';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { StorageSection } from '@/components/settings/StorageSection';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TitleBar } from '@/components/ui/TitleBar';
import { Typography } from '@/components/ui/Typography';
import { GUTTER, SPACING } from '@/config/designTokens';
import { useServices } from '@/hooks/useServices';

export function AppSettingsScreen(): ReactElement {
  const { device } = useServices();
  return (
    <ScreenFrame>
      <TitleBar title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <ProSection />
        <PreferencesSection />
        <StorageSection />
        <SettingsSection title="Privacy">
          <ListRow icon="lock-closed" hue="success" title="Everything stays on this device" />
          <Typography tone="secondaryText">
            Roomtack has no account, no ads and no analytics. Camera images and room scans are never
            uploaded.
          </Typography>
          <Typography tone="secondaryText">
            Your Spaces, models, photos and videos are also left out of iCloud backup. Before you
            change phones or delete the app, share the ones that you want to keep.
          </Typography>
        </SettingsSection>
        <Typography variant="footnote" tone="secondaryText" isCentered>
          {`Roomtack ${device.appVersion}`}
        </Typography>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
