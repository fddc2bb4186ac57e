import {
  canRemoveClipDraft,
  canSplitClipDraft,
  type ClipDraft,
  createClipDrafts,
  MAX_CLIP_COUNT,
  parseClipDrafts,
  splitClipDraft,
} from '@/services/library/clipDrafts';

const TIMELINES = [{ name: null, durationSeconds: 6 }];

function createDraft(overrides: Partial<ClipDraft> = {}): ClipDraft {
  return { id: 0, timelineName: null, name: 'Walk', startText: '0', endText: '6', ...overrides };
}

describe('parseClipDrafts', () => {
  it('trims names and reads either decimal separator', () => {
    const draft = createDraft({ name: ' Walk ', startText: '0,5', endText: '2.25' });

    expect(parseClipDrafts([draft], TIMELINES)).toEqual({
      clips: [{ name: 'Walk', timelineName: null, startSeconds: 0.5, endSeconds: 2.25 }],
    });
  });

  it('keeps a clip whose displayed end is rounded past the timeline', () => {
    const durationSeconds = 3.4166667;
    const clip = { name: 'Walk', timelineName: null, startSeconds: 0, endSeconds: durationSeconds };

    const result = parseClipDrafts(createClipDrafts([clip]), [{ name: null, durationSeconds }]);

    expect(result).toEqual({ clips: [clip] });
  });

  it('accepts overlapping clips', () => {
    const drafts = [createDraft(), createDraft({ id: 1, name: 'Step', endText: '1' })];

    expect(parseClipDrafts(drafts, TIMELINES)).toHaveProperty('clips.length', 2);
  });

  it.each([
    [{ startText: '' }, { start: 'Type seconds, such as 1.5.' }],
    [{ startText: '-1' }, { start: 'Type seconds, such as 1.5.' }],
    [{ endText: '6.5' }, { end: 'The animation ends at 6 s.' }],
    [{ startText: '3', endText: '3' }, { end: 'The end must come after the start.' }],
  ])('rejects the range %p', (overrides, expectedErrors) => {
    expect(parseClipDrafts([createDraft(overrides)], TIMELINES)).toEqual({
      errors: [expectedErrors],
    });
  });

  it('rejects a blank name', () => {
    expect(parseClipDrafts([createDraft({ name: ' ' })], TIMELINES)).toEqual({
      errors: [{ name: 'Enter a name.' }],
    });
  });

  it('reports a duplicate name on the later clip', () => {
    const drafts = [createDraft(), createDraft({ id: 1, name: 'WALK' })];

    expect(parseClipDrafts(drafts, TIMELINES)).toEqual({
      errors: [{}, { name: 'Another clip has this name.' }],
    });
  });
});

describe('splitClipDraft', () => {
  it('divides the clip at its midpoint', () => {
    expect(splitClipDraft([createDraft()], 0, TIMELINES)).toEqual([
      createDraft({ endText: '3' }),
      createDraft({ id: 1, name: 'Clip 2', startText: '3' }),
    ]);
  });

  it('gives the new clip an unused name', () => {
    const drafts = splitClipDraft([createDraft({ name: 'Clip 2' })], 0, TIMELINES);

    expect(drafts.map(({ name }) => name)).toEqual(['Clip 2', 'Clip 2 (2)']);
  });

  it('leaves a clip with an invalid range unchanged', () => {
    const drafts = [createDraft({ endText: 'end' })];

    expect(splitClipDraft(drafts, 0, TIMELINES)).toEqual(drafts);
  });
});

describe('canRemoveClipDraft', () => {
  it('keeps the last clip of each timeline', () => {
    const drafts = [
      createDraft(),
      createDraft({ id: 1 }),
      createDraft({ id: 2, timelineName: 'Nod' }),
    ];

    expect(drafts.map((draft) => canRemoveClipDraft(drafts, draft))).toEqual([true, true, false]);
  });
});

describe('canSplitClipDraft', () => {
  it.each([
    ['6', true],
    ['0.05', false],
    ['end', false],
  ])('for endText %p returns %p', (endText, expectedResult) => {
    const draft = createDraft({ endText });

    expect(canSplitClipDraft([draft], draft, TIMELINES)).toBe(expectedResult);
  });

  it('returns false at MAX_CLIP_COUNT', () => {
    const drafts = Array.from({ length: MAX_CLIP_COUNT }, (_, id) => createDraft({ id }));

    expect(canSplitClipDraft(drafts, drafts[0], TIMELINES)).toBe(false);
  });
});
