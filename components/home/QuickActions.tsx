import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Panel } from '@/components/ui/Panel';
import { PressableScale } from '@/components/ui/PressableScale';
import { Typography } from '@/components/ui/Typography';
import { type HueName, SPACING } from '@/config/designTokens';
import { useImport } from '@/hooks/library/useImport';
import { useStartObjectCapture } from '@/hooks/object-capture/useStartObjectCapture';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';

interface ActionTileProps {
  icon: IconName;
  hue: HueName;
  label: string;
  onPress(): void;
}

function ActionTile({ icon, hue, label, onPress }: ActionTileProps): ReactElement {
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={styles.tile}>
      <Panel style={styles.panel}>
        <IconTile icon={icon} hue={hue} size={48} />
        <Typography variant="label" isCentered maxFontSizeMultiplier={1.4}>
          {label}
        </Typography>
      </Panel>
    </PressableScale>
  );
}

export function QuickActions(): ReactElement {
  const navigation = useRootNavigation();
  const { objectCapture } = useServices();
  const { startImport } = useImport();
  const startObjectCapture = useStartObjectCapture();
  return (
    <View style={styles.row}>
      <ActionTile
        icon="bed"
        hue="orange"
        label="Browse furniture"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Library', params: { source: 'builtin' } })
        }
      />
      <ActionTile icon="download" hue="purple" label="Import a model" onPress={startImport} />
      {objectCapture.isSupported && (
        <ActionTile icon="scan" hue="pink" label="Scan an object" onPress={startObjectCapture} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1 },
  panel: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
