import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { type HueName, SPACING } from '@/config/designTokens';
import { useServices } from '@/hooks/useServices';
import type { PaywallReason } from '@/types/entitlement';

interface Benefit {
  id: PaywallReason;
  icon: IconName;
  hue: HueName;
  title: string;
  subtitle: string;
}

const BENEFITS: Benefit[] = [
  {
    id: 'spaceLimit',
    icon: 'home',
    hue: 'accent',
    title: 'Unlimited Spaces',
    subtitle: 'Keep a layout for every room.',
  },
  {
    id: 'importLimit',
    icon: 'download',
    hue: 'purple',
    title: 'Unlimited imports',
    subtitle: 'Add every model you like.',
  },
  {
    id: 'objectCapture',
    icon: 'scan',
    hue: 'pink',
    title: 'Object capture',
    subtitle: 'Scan and place real things.',
  },
  {
    id: 'animation',
    icon: 'play',
    hue: 'orange',
    title: 'Animation playback',
    subtitle: 'See your figures move.',
  },
];

/** Lists the benefit that `reason` asks for first, and omits what this device cannot do. */
export function ProBenefits({ reason }: { reason: PaywallReason }): ReactElement {
  const { objectCapture } = useServices();
  const benefits = BENEFITS.filter(({ id }) => id !== 'objectCapture' || objectCapture.isSupported);
  const orderedBenefits = [
    ...benefits.filter(({ id }) => id === reason),
    ...benefits.filter(({ id }) => id !== reason),
  ];
  return (
    <Panel style={styles.panel}>
      {orderedBenefits.map(({ id, ...rowProps }) => (
        <ListRow key={id} {...rowProps} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
});
