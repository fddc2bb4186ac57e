import type { PresentationControls } from '@/hooks/splat/useSplatPresentation';
import type { Model } from '@/types/model';
import type { SplatScene } from '@/types/splat';

export type ViewerMode = 'immersive' | 'tabletop';

/** What the view of either mode receives. */
export interface ViewerProps {
  model: Model;
  scene: SplatScene;
  controls: PresentationControls;
  onModeChange(mode: ViewerMode): void;
  /** Keeps its identity across renders. */
  onRenderError(error: unknown): void;
}
