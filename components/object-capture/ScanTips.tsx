import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';

import { OrbitIllustration } from './OrbitIllustration';
import { ScanPage } from './ScanPage';

interface ScanTipsProps {
  onStart(): void;
  onClose(): void;
}

export function ScanTips({ onStart, onClose }: ScanTipsProps): ReactElement {
  return (
    <ScanPage
      title="Scan an object"
      onClose={onClose}
      footer={<ActionButton label="Start scanning" icon="scan" onPress={onStart} />}
    >
      <OrbitIllustration />
      <Panel style={styles.tips}>
        <ListRow
          icon="cube"
          hue="purple"
          title="Pick something matte"
          subtitle="Patterns help. Glass, mirrors and very thin parts don't scan well."
        />
        <ListRow
          icon="sunny"
          hue="orange"
          title="Use soft, even light"
          subtitle="Avoid direct sun and hard shadows."
        />
        <ListRow
          icon="walk"
          hue="success"
          title="Leave room to circle it"
          subtitle="The object stays still while you walk."
        />
      </Panel>
      <Typography variant="footnote" tone="secondaryText" isCentered>
        The photos never leave this device.
      </Typography>
    </ScanPage>
  );
}

const styles = StyleSheet.create({
  tips: { gap: SPACING.md },
});
