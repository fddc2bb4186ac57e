import type { ReactElement } from 'react';

import { CameraGate } from '@/components/ar/CameraGate';
import { ScanCamera } from '@/components/object-capture/ScanCamera';
import { ScanFailure } from '@/components/object-capture/ScanFailure';
import { ScanNaming } from '@/components/object-capture/ScanNaming';
import { ScanProcessing } from '@/components/object-capture/ScanProcessing';
import { ScanTips } from '@/components/object-capture/ScanTips';
import { useObjectCaptureFlow } from '@/hooks/object-capture/useObjectCaptureFlow';
import type { RootScreenProps } from '@/types/navigation';

function CaptureFlow({ onClose }: { onClose(): void }): ReactElement {
  const { phase, startCapture, saveModel } = useObjectCaptureFlow();
  switch (phase.name) {
    case 'tips':
      return <ScanTips onStart={startCapture} onClose={onClose} />;
    case 'scanning':
      return <ScanCamera progress={phase.progress} onClose={onClose} />;
    case 'processing':
      return <ScanProcessing fraction={phase.fraction} onClose={onClose} />;
    case 'naming':
    case 'saving':
    case 'saved':
      return (
        <ScanNaming capturedObject={phase.capturedObject} onSave={saveModel} onClose={onClose} />
      );
    case 'failed':
      return <ScanFailure error={phase.error} onRetry={startCapture} onClose={onClose} />;
  }
}

export function ObjectCaptureScreen({
  navigation,
}: RootScreenProps<'ObjectCapture'>): ReactElement {
  return (
    <CameraGate onClose={navigation.goBack}>
      <CaptureFlow onClose={navigation.goBack} />
    </CameraGate>
  );
}
