import type { AnimationClip } from '@/types/model';

import { sampleInterval } from '../geometry';
import type { ClipDefinition, Pose } from '../types';

/** At 25 frames per second, every frame time is a terminating decimal. */
export const FRAMES_PER_SECOND = 25;

export interface Timeline {
  /** One pose per frame. */
  poses: Pose[];
  clips: AnimationClip[];
}

/**
 * Concatenates clips, because RealityKit exposes one timeline per USDZ file. Two hold frames
 * separate adjacent clips, so a trim with rounding error never blends one into the next.
 */
export function createTimeline(definitions: ClipDefinition[]): Timeline {
  const poses: Pose[] = [];
  const clips: AnimationClip[] = [];
  for (const { name, durationSeconds, getPose } of definitions) {
    if (poses.length > 0) poses.push(poses[poses.length - 1], getPose(0));
    const startFrame = poses.length;
    const frameCount = Math.round(durationSeconds * FRAMES_PER_SECOND);
    poses.push(...sampleInterval(0, 1, frameCount + 1).map(getPose));
    clips.push({
      name,
      timelineName: null,
      startSeconds: startFrame / FRAMES_PER_SECOND,
      endSeconds: (startFrame + frameCount) / FRAMES_PER_SECOND,
    });
  }
  return { poses, clips };
}
