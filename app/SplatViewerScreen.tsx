import { type ReactElement, useState } from 'react';

import { SplatViewer } from '@/components/splat/SplatViewer';
import { BlockedScreen } from '@/components/ui/BlockedScreen';
import { useModel } from '@/hooks/useStoredData';
import type { RootScreenProps } from '@/types/navigation';

export function SplatViewerScreen({
  route,
  navigation,
}: RootScreenProps<'SplatViewer'>): ReactElement {
  const model = useModel(route.params.modelId);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const closeScreen = (): void => navigation.goBack();

  if (!model) {
    return (
      <BlockedScreen
        icon="sparkles"
        title="This scene was deleted"
        message="Choose another one in your Library."
        onClose={closeScreen}
      />
    );
  }
  return (
    <SplatViewer
      key={`${model.id}:${attemptNumber}`}
      model={model}
      onRetry={() => setAttemptNumber(attemptNumber + 1)}
      onClose={closeScreen}
    />
  );
}
