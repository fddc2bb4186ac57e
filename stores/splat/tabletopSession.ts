import { type DragTracker, startDrag } from '@/services/ar/dragTracker';
import { getPinchedScale, getTwistedRotation } from '@/services/ar/twoFingerGesture';
import {
  createTwoFingerTracker,
  type TwoFingerTarget,
  type TwoFingerTracker,
} from '@/services/ar/twoFingerTracker';
import { clampScale } from '@/services/layout/itemEdits';
import { startFrameLoop } from '@/services/splat/viewer/frameLoop';
import type { ToastState } from '@/stores/toastStore';
import type { ScreenPoint, Vector3 } from '@/types/geometry';
import type { PlatformServices } from '@/types/platformServices';
import type { SplatPresentation, SplatViewSource } from '@/types/splat';
import type { Unsubscribe } from '@/types/subscription';
import { getYawTowards } from '@/utils/pose';

import { getTabletopView, type TabletopStore } from './tabletopStore';
import { observeTabletopTracking, startTabletopRun } from './tabletopTracking';

const POP_IN_DURATION_SECONDS = 0.3;
const POP_IN_INITIAL_SCALE = 0.2;

export interface TabletopSession extends SplatViewSource {
  store: TabletopStore;
  /** Runs the AR session until the returned function is called. */
  runSession(): Unsubscribe;
  restartRun(): void;
  /** A new preset discards the pinched scale. */
  setPresentation(presentation: SplatPresentation): void;
  /** Places or moves the scene to the surface under `point`. */
  placeScene(point: ScreenPoint): void;
  beginDrag(point: ScreenPoint): void;
  moveDrag(point: ScreenPoint): void;
  twoFingers: TwoFingerTracker;
  multiplyScale(ratio: number): void;
  rotateScene(radians: number): void;
}

interface TabletopOptions extends Pick<ToastState, 'showToast'> {
  services: Pick<PlatformServices, 'arEngine' | 'haptics'>;
  store: TabletopStore;
  hasPopInAnimation: boolean;
  reportError(error: unknown): void;
}

function playPopIn(store: TabletopStore): void {
  let progress = 0;
  store.setState({ popInScale: POP_IN_INITIAL_SCALE });
  startFrameLoop((elapsedSeconds) => {
    progress = Math.min(progress + elapsedSeconds / POP_IN_DURATION_SECONDS, 1);
    store.setState({ popInScale: 1 - (1 - POP_IN_INITIAL_SCALE) * (1 - progress) ** 3 });
    return progress < 1;
  });
}

export function createTabletopSession(options: TabletopOptions): TabletopSession {
  const { services, store, hasPopInAnimation, showToast, reportError } = options;
  const { arEngine, haptics } = services;
  let drag: DragTracker | null = null;

  function runSession(): Unsubscribe {
    const unsubscribe = observeTabletopTracking(arEngine, store);
    void startTabletopRun(arEngine, store);
    return () => {
      unsubscribe();
      Promise.all([arEngine.setCameraEventsEnabled(false), arEngine.stopSession()]).catch(
        reportError,
      );
    };
  }

  async function placeScene({ x, y }: ScreenPoint): Promise<void> {
    if (store.getState().status.phase !== 'editing') return;
    const [hit, cameraPosition] = await Promise.all([
      arEngine.hitTest(x, y),
      arEngine.getCameraPosition(),
    ]);
    if (!hit) {
      showToast('Point at a detected surface');
      return;
    }
    if (!store.getState().position) {
      store.setState({ rotationY: getYawTowards(hit.position, cameraPosition) });
      if (hasPopInAnimation) playPopIn(store);
    }
    store.setState({ position: hit.position });
    haptics.playFeedback('placement');
    await arEngine.setSurfaceIndicatorVisible(false);
  }

  function beginDrag(startPoint: ScreenPoint): void {
    const { position, status } = store.getState();
    const setPosition = (nextPosition: Vector3): void => store.setState({ position: nextPosition });
    const target =
      position && status.phase === 'editing'
        ? { position, previewPosition: setPosition, commitPosition: setPosition }
        : null;
    drag = startDrag({
      engine: arEngine,
      startPoint,
      findTarget: async () => target,
      onError: reportError,
    });
  }

  function findTwoFingerTarget(): TwoFingerTarget | null {
    const { position, rotationY, scale } = store.getState();
    if (!position) return null;
    return {
      previewGesture(gesture) {
        drag = null;
        store.setState({
          rotationY: getTwistedRotation(rotationY, gesture),
          scale: getPinchedScale(scale, gesture),
        });
      },
    };
  }

  return {
    store,
    subscribe: store.subscribe,
    getView: () => getTabletopView(store.getState()),
    runSession,
    restartRun: () => void startTabletopRun(arEngine, store),
    setPresentation(presentation) {
      if (presentation.preset !== store.getState().presentation.preset)
        store.setState({ scale: 1 });
      store.setState({ presentation });
    },
    placeScene: (point) => void placeScene(point).catch(reportError),
    beginDrag,
    moveDrag: (point) => drag?.moveTouch(point),
    twoFingers: createTwoFingerTracker(findTwoFingerTarget),
    multiplyScale: (ratio) => store.setState(({ scale }) => ({ scale: clampScale(scale * ratio) })),
    rotateScene: (radians) =>
      store.setState(({ rotationY }) => ({ rotationY: rotationY + radians })),
  };
}
