import type { ScreenPoint } from '@/types/geometry';
import { AppError } from '@/utils/appError';
import { createPose, getDistance, getYawTowards } from '@/utils/pose';

import { getViewCenter } from '@/utils/viewCenter';
import { findSurfacePosition } from './engineQueries';
import { loadSceneModel } from './sceneModels';
import type { SessionContext, SessionTool } from './sessionStore';

/** A `point` defaults to the center of the view, where the ghost and the reticle are. */
export interface ToolActions {
  /** Also clears the selection. */
  closeTool(): void;
  openItemList(): void;
  openItemTools(): void;
  pickModel(modelId: string): void;
  placeModel(point?: ScreenPoint): void;
  /** Also clears the current measurement. */
  startMeasuring(): void;
  /** Sets the start, then the end; a third point starts a new measurement. */
  setMeasurementEndpoint(point?: ScreenPoint): void;
  /** Moves the end of an incomplete measurement to the reticle. */
  trackMeasurementEnd(): void;
}

export function createToolActions(context: SessionContext): ToolActions {
  const { services, sessionStore, layoutStore, reportError } = context;
  const { arEngine, haptics } = services;
  const getCenter = (): ScreenPoint => getViewCenter(sessionStore.getState().viewSize);

  function openTool(tool: SessionTool): void {
    layoutStore.getState().selectItem(null);
    sessionStore.setState({ tool });
  }

  async function pickModel(modelId: string): Promise<void> {
    if (!(await loadSceneModel(context, modelId))) {
      throw new AppError('unreadableModel', `The file of modelId ${modelId} is missing`);
    }
    openTool({ name: 'place', modelId });
  }

  async function placeModel(point: ScreenPoint): Promise<void> {
    const position = await findSurfacePosition(context, point);
    if (!position) return;
    const yaw = getYawTowards(position, await arEngine.getCameraPosition());
    // The tool is read after the queries, so that a double tap places one item.
    const { tool } = sessionStore.getState();
    if (tool.name !== 'place') return;
    openTool({ name: 'select' });
    layoutStore.getState().addItem(tool.modelId, createPose(position, yaw));
    haptics.playFeedback('placement');
  }

  async function setMeasurementEndpoint(point: ScreenPoint): Promise<void> {
    const position = await findSurfacePosition(context, point);
    const { tool } = sessionStore.getState();
    if (!position || tool.name !== 'measure') return;
    const start = tool.isComplete ? undefined : tool.line?.start;
    const line = { start: start ?? position, end: position };
    sessionStore.setState({ tool: { ...tool, line, isComplete: start !== undefined } });
    haptics.playFeedback('selection');
  }

  async function trackMeasurementEnd(): Promise<void> {
    const { x, y } = getCenter();
    const hit = await arEngine.hitTest(x, y);
    const { tool } = sessionStore.getState();
    if (!hit || tool.name !== 'measure' || !tool.line || tool.isComplete) return;
    if (getDistance(tool.line.end, hit.position) === 0) return;
    sessionStore.setState({ tool: { ...tool, line: { ...tool.line, end: hit.position } } });
  }

  return {
    closeTool: () => openTool({ name: 'select' }),
    openItemList: () => sessionStore.setState({ tool: { name: 'itemList' } }),
    openItemTools: () => sessionStore.setState({ tool: { name: 'select' } }),
    pickModel: (modelId) => void pickModel(modelId).catch(reportError),
    placeModel: (point = getCenter()) => void placeModel(point).catch(reportError),
    startMeasuring: () => openTool({ name: 'measure', line: null, isComplete: false }),
    setMeasurementEndpoint: (point = getCenter()) =>
      void setMeasurementEndpoint(point).catch(reportError),
    trackMeasurementEnd: () => void trackMeasurementEnd().catch(reportError),
  };
}
