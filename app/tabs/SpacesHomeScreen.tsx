import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { BrandHeader } from '@/components/home/BrandHeader';
import { DraftCard } from '@/components/home/DraftCard';
import { NewSessionCard } from '@/components/home/NewSessionCard';
import { QuickActions } from '@/components/home/QuickActions';
import { NoSpacesCard } from '@/components/spaces/NoSpacesCard';
import { SpaceRow } from '@/components/spaces/SpaceRow';
import { Banner } from '@/components/ui/Banner';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StaggeredFade } from '@/components/ui/StaggeredFade';
import { Typography } from '@/components/ui/Typography';
import { GUTTER, SPACING } from '@/config/designTokens';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { useDrafts, useSettings, useSpaces } from '@/hooks/useStoredData';
import { formatCount } from '@/utils/formatting';

function ContentAboveSpaces(): ReactElement {
  const { arEngine, storage } = useServices();
  const drafts = useDrafts();
  return (
    <View style={styles.stack}>
      <BrandHeader />
      {arEngine.getCapabilities().isSupported ? (
        <NewSessionCard />
      ) : (
        <Banner
          icon="phone-portrait"
          hue="warning"
          title="This device can't run AR"
          message="You can still browse the Library and explore splat scenes in Immersive preview."
        />
      )}
      {storage.unreadableRecordCount > 0 && (
        <Banner
          icon="alert-circle"
          hue="danger"
          title={`${formatCount(storage.unreadableRecordCount, 'saved item')} couldn't be opened`}
          message="Nothing was deleted. Restart Roomtack, or check for an update."
        />
      )}
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      <Typography role="heading" variant="heading" style={styles.sectionTitle}>
        Spaces
      </Typography>
    </View>
  );
}

function ContentBelowSpaces(): ReactElement {
  const { arEngine, settings } = useServices();
  const { isHomeTipDismissed } = useSettings();
  const { showError } = useDialog();
  return (
    <View style={styles.stack}>
      <Typography role="heading" variant="heading" style={styles.sectionTitle}>
        Quick actions
      </Typography>
      <QuickActions />
      {!isHomeTipDismissed && arEngine.getCapabilities().isSupported && (
        <Banner
          icon="bulb"
          title="Scan before you save"
          message="Sweep the camera across the walls and corners, and Roomtack will find the room faster next time."
          onDismiss={() => settings.updateSettings({ isHomeTipDismissed: true }).catch(showError)}
        />
      )}
    </View>
  );
}

export function SpacesHomeScreen(): ReactElement {
  const spaces = useSpaces();
  return (
    <ScreenFrame>
      <FlatList
        data={spaces}
        renderItem={({ item, index }) => (
          <StaggeredFade index={index}>
            <SpaceRow space={item} />
          </StaggeredFade>
        )}
        initialNumToRender={3}
        windowSize={5}
        ListHeaderComponent={ContentAboveSpaces}
        ListEmptyComponent={NoSpacesCard}
        ListFooterComponent={ContentBelowSpaces}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: GUTTER, paddingTop: SPACING.xs },
  stack: { gap: SPACING.md },
  sectionTitle: { marginTop: SPACING.xs, marginBottom: -SPACING.xxs },
});
