import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { ImportButton } from '@/components/library/ImportButton';
import { ModelBrowser } from '@/components/library/ModelBrowser';
import { ActionButton } from '@/components/ui/ActionButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TitleBar } from '@/components/ui/TitleBar';
import { useModelFilter } from '@/hooks/library/useModelFilter';
import { useStartObjectCapture } from '@/hooks/object-capture/useStartObjectCapture';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { useModels } from '@/hooks/useStoredData';
import type { TabParamList } from '@/types/navigation';

export function LibraryScreen({
  route: { params },
}: BottomTabScreenProps<TabParamList, 'Library'>): ReactElement {
  const { objectCapture } = useServices();
  const navigation = useRootNavigation();
  const models = useModels();
  const startObjectCapture = useStartObjectCapture();
  const filterControls = useModelFilter(params?.source);

  const selectSource = useEffectEvent(filterControls.selectSource);
  useEffect(() => {
    if (params?.source) selectSource(params.source);
  }, [params]);

  const scanButton = (
    <ActionButton label="Scan an object" icon="scan" onPress={() => void startObjectCapture()} />
  );
  return (
    <ScreenFrame>
      <TitleBar title="Library">
        <ImportButton />
      </TitleBar>
      <ModelBrowser
        models={models}
        filterControls={filterControls}
        onPressModel={(model) => navigation.navigate('ModelDetail', { modelId: model.id })}
        scanButton={objectCapture.isSupported ? scanButton : undefined}
        hasFadeIn
      />
    </ScreenFrame>
  );
}
