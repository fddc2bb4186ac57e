import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { PRO_GRADIENT, RADIUS, SPACING } from '@/config/designTokens';
import { FREE_IMPORT_LIMIT, FREE_SPACE_LIMIT } from '@/config/limits';
import { useRestorePurchases } from '@/hooks/billing/useRestorePurchases';
import { usePalette } from '@/hooks/usePalette';
import { usePaywall } from '@/hooks/usePaywall';
import { useEntitlement, useModels, useSpaces } from '@/hooks/useStoredData';

import { countImportedModels } from '@/services/models/importLimit';
import { SettingsSection } from './SettingsSection';

interface ProBannerProps {
  title: string;
  message: string;
  trailingIcon: IconName;
}

function ProBanner({ title, message, trailingIcon }: ProBannerProps): ReactElement {
  const { onFill } = usePalette();
  return (
    <LinearGradient colors={PRO_GRADIENT} start={[0, 0]} end={[1, 1]} style={styles.banner}>
      <Icon name="sparkles" size={26} color={onFill} />
      <View style={styles.bannerText}>
        <Typography variant="headline" tone="onFill">
          {title}
        </Typography>
        <Typography variant="footnote" tone="onFill">
          {message}
        </Typography>
      </View>
      <Icon name={trailingIcon} color={onFill} />
    </LinearGradient>
  );
}

interface SlotUsageProps {
  label: string;
  usedCount: number;
  limit: number;
}

function SlotUsage({ label, usedCount, limit }: SlotUsageProps): ReactElement {
  return (
    <View style={styles.slotUsage}>
      <DetailRow label={label} value={`${usedCount} of ${limit}`} />
      <ProgressBar
        label={`${label} used`}
        fraction={usedCount / limit}
        hue={usedCount >= limit ? 'warning' : 'accent'}
      />
    </View>
  );
}

function FreeTierStatus(): ReactElement {
  const { hasFailedVerification } = useEntitlement();
  const { requestPro } = usePaywall();
  const spaceCount = useSpaces().length;
  const importCount = countImportedModels(useModels());
  const title = hasFailedVerification ? "Pro couldn't be verified" : 'Upgrade to Pro';
  const message = hasFailedVerification
    ? 'Everything you made is safe. Restore your purchase to add more.'
    : 'No limits. Pay once, keep it.';

  return (
    <>
      <PressableScale aria-label={title} onPress={() => requestPro('upgrade')}>
        <ProBanner title={title} message={message} trailingIcon="chevron-forward" />
      </PressableScale>
      <SlotUsage label="Free Spaces" usedCount={spaceCount} limit={FREE_SPACE_LIMIT} />
      <SlotUsage label="Free imports" usedCount={importCount} limit={FREE_IMPORT_LIMIT} />
      <Divider />
    </>
  );
}

export function ProSection(): ReactElement {
  const { hasFreeLimits } = useEntitlement();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  return (
    <SettingsSection title="Purchase">
      {hasFreeLimits ? (
        <FreeTierStatus />
      ) : (
        <ProBanner
          title="Pro is active"
          message="Unlimited Spaces and imports"
          trailingIcon="checkmark-circle"
        />
      )}
      <ListRow
        icon="refresh"
        hue="purple"
        title="Restore purchases"
        trailing={isRestoring ? <ActivityIndicator aria-label="Restoring" /> : undefined}
        onPress={restorePurchases}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  bannerText: { flex: 1, gap: 2 },
  slotUsage: { gap: 6, paddingBottom: SPACING.xxs },
});
