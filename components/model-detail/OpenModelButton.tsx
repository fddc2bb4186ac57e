import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import type { Model } from '@/types/model';

/** The main action of the detail screen, or the reason why this device has none. */
export function OpenModelButton({ model }: { model: Model }): ReactElement {
  const { arEngine } = useServices();
  const navigation = useRootNavigation();
  const params = { modelId: model.id };

  if (model.kind === 'splat') {
    return (
      <ActionButton
        label="View scene"
        icon="eye"
        onPress={() => navigation.navigate('SplatViewer', params)}
      />
    );
  }
  if (!arEngine.getCapabilities().isSupported) {
    return (
      <Banner
        icon="phone-portrait"
        hue="warning"
        title="This device can't run AR"
        message="Placing a model needs an iPhone or iPad."
      />
    );
  }
  return (
    <ActionButton
      label="Place in AR"
      icon="cube"
      onPress={() => navigation.navigate('ArSession', params)}
    />
  );
}
