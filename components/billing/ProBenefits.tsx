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
    subtitle: 'Bring all your models and scenes.',
  },
  {
    id: 'objectCapture',
    icon: 'scan',
    hue: 'orange',
    title: 'Object capture',
    subtitle: 'Scan real things, then place them.',
  },
  {
    id: 'animation',
    icon: 'play',
    hue: 'pink',
    title: 'Animation playback',
    subtitle: 'Watch figures move in your room.',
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
