import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { loadModelScene } from '@/services/splat/viewer/loadModelScene';
import type { Model } from '@/types/model';
import type { SplatScene } from '@/types/splat';

type SceneState =
  | { status: 'loading'; fraction: number }
  | { status: 'loaded'; scene: SplatScene }
  | { status: 'failed'; error: unknown };

/** Unmounting cancels the load. */
export function useSplatScene(model: Model): SceneState {
  const { fileStore } = useServices();
  const [state, setState] = useState<SceneState>({ status: 'loading', fraction: 0 });

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const updateState = (nextState: SceneState): void => {
      if (!signal.aborted) setState(nextState);
    };
    loadModelScene(
      fileStore,
      model,
      (fraction) => updateState({ status: 'loading', fraction }),
      signal,
    ).then(
      (scene) => updateState({ status: 'loaded', scene }),
      (error) => updateState({ status: 'failed', error }),
    );
    return () => abortController.abort();
  }, [fileStore, model]);

  return state;
}
