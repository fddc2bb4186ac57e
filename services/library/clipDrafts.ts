import type { AnimationClip, AnimationTimeline } from '@/types/model';
import { areNamesEqual, createUniqueName, getNameLengthError, normalizeName } from '@/utils/names';

/** A clip as the user types it. */
export interface ClipDraft {
  /** Unique within one list of drafts. */
  id: number;
  timelineName: string | null;
  name: string;
  startText: string;
  endText: string;
}

/** The message for each invalid field. */
export type ClipDraftErrors = Partial<Record<'name' | 'start' | 'end', string>>;

export type ClipRange = Pick<AnimationClip, 'startSeconds' | 'endSeconds'>;

export const MAX_CLIP_COUNT = 20;
const MIN_SPLITTABLE_SECONDS = 0.1;

const SECONDS_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SECONDS_ERROR_MESSAGE = 'Type seconds, such as 1.5.';

/** Times are shown in hundredths of a second, which is finer than a frame at 60 fps. */
export function roundSeconds(seconds: number): number {
  return Math.round(seconds * 100) / 100;
}

function parseSeconds(text: string): number | null {
  const trimmedText = text.trim();
  return SECONDS_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

export function getTimelineDuration(timelines: AnimationTimeline[], name: string | null): number {
  return timelines.find((timeline) => timeline.name === name)?.durationSeconds ?? 0;
}

export function createClipDrafts(clips: AnimationClip[]): ClipDraft[] {
  return clips.map((clip, index) => ({
    id: index,
    timelineName: clip.timelineName,
    name: clip.name,
    startText: String(roundSeconds(clip.startSeconds)),
    endText: String(roundSeconds(clip.endSeconds)),
  }));
}

export function parseClipRange(
  draft: ClipDraft,
  timelines: AnimationTimeline[],
): ClipRange | { errors: ClipDraftErrors } {
  const startSeconds = parseSeconds(draft.startText);
  const typedEndSeconds = parseSeconds(draft.endText);
  if (startSeconds === null) return { errors: { start: SECONDS_ERROR_MESSAGE } };
  if (typedEndSeconds === null) return { errors: { end: SECONDS_ERROR_MESSAGE } };

  const durationSeconds = getTimelineDuration(timelines, draft.timelineName);
  if (roundSeconds(typedEndSeconds) > roundSeconds(durationSeconds)) {
    return { errors: { end: `The animation ends at ${roundSeconds(durationSeconds)} s.` } };
  }
  // The displayed duration can be rounded up, past the end of the timeline.
  const endSeconds = Math.min(typedEndSeconds, durationSeconds);
  if (roundSeconds(endSeconds) <= roundSeconds(startSeconds)) {
    return { errors: { end: 'The end must come after the start.' } };
  }
  return { startSeconds, endSeconds };
}

export function canSplitClipDraft(
  drafts: ClipDraft[],
  draft: ClipDraft,
  timelines: AnimationTimeline[],
): boolean {
  const range = parseClipRange(draft, timelines);
  if ('errors' in range || drafts.length >= MAX_CLIP_COUNT) return false;
  return range.endSeconds - range.startSeconds >= MIN_SPLITTABLE_SECONDS;
}

/** Replaces a draft with its two halves. A draft whose range is invalid stays as it is. */
export function splitClipDraft(
  drafts: ClipDraft[],
  draftId: number,
  timelines: AnimationTimeline[],
): ClipDraft[] {
  const id = Math.max(...drafts.map((draft) => draft.id)) + 1;
  const existingNames = drafts.map((draft) => draft.name);
  const name = createUniqueName(`Clip ${drafts.length + 1}`, existingNames);

  return drafts.flatMap((draft) => {
    const range = parseClipRange(draft, timelines);
    if (draft.id !== draftId || 'errors' in range) return [draft];
    const midpointText = String(roundSeconds((range.startSeconds + range.endSeconds) / 2));
    return [
      { ...draft, endText: midpointText },
      { ...draft, id, name, startText: midpointText },
    ];
  });
}

/** Each timeline keeps at least one clip, because new clips come only from splitting. */
export function canRemoveClipDraft(drafts: ClipDraft[], draft: ClipDraft): boolean {
  return drafts.some((other) => other.id !== draft.id && other.timelineName === draft.timelineName);
}

function getClipNameError(draft: ClipDraft, precedingDrafts: ClipDraft[]): string | null {
  const isDuplicate = precedingDrafts.some((other) => areNamesEqual(other.name, draft.name));
  return getNameLengthError(draft.name) ?? (isDuplicate ? 'Another clip has this name.' : null);
}

/** Clips may overlap and leave gaps. `errors` has one element per draft. */
export function parseClipDrafts(
  drafts: ClipDraft[],
  timelines: AnimationTimeline[],
): { clips: AnimationClip[] } | { errors: ClipDraftErrors[] } {
  const clips: AnimationClip[] = [];
  const errors: ClipDraftErrors[] = [];

  drafts.forEach((draft, index) => {
    const nameError = getClipNameError(draft, drafts.slice(0, index));
    const range = parseClipRange(draft, timelines);
    errors.push({ name: nameError ?? undefined, ...('errors' in range ? range.errors : {}) });
    if (nameError === null && !('errors' in range)) {
      clips.push({ name: normalizeName(draft.name), timelineName: draft.timelineName, ...range });
    }
  });
  return clips.length === drafts.length ? { clips } : { errors };
}
