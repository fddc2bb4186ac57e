import { FREE_SPACE_LIMIT } from '@/config/limits';
import type { DialogAction, DialogContent } from '@/stores/dialogStore';

const SAVE_ACTION: DialogAction = { id: 'save', label: 'Save and leave', variant: 'primary' };
const KEEP_DRAFT_ACTION: DialogAction = {
  id: 'keepDraft',
  label: 'Keep as draft',
  variant: 'secondary',
};
const DISCARD_ACTION: DialogAction = {
  id: 'discard',
  label: 'Discard changes',
  variant: 'destructiveSecondary',
};
const CANCEL_ACTION: DialogAction = { id: 'cancel', label: 'Keep editing', variant: 'plain' };

export const SAVE_PROMPT: DialogContent = {
  title: 'Save before leaving?',
  message: 'Your layout has changes that are not saved yet.',
  actions: [SAVE_ACTION, DISCARD_ACTION, CANCEL_ACTION],
};

export const SPACE_LIMIT_PROMPT: DialogContent = {
  title: SAVE_PROMPT.title,
  message: `You've used your ${FREE_SPACE_LIMIT} free Spaces. Save this one with Pro, or keep it as a draft on Home.`,
  actions: [SAVE_ACTION, KEEP_DRAFT_ACTION, DISCARD_ACTION, CANCEL_ACTION],
};

/** Without a world map there can be no Space. */
export const DRAFT_PROMPT: DialogContent = {
  title: 'Keep your changes?',
  message: 'Your layout is not saved yet. Keep it as a draft to continue it later from Home.',
  actions: [
    { ...KEEP_DRAFT_ACTION, variant: 'primary' },
    DISCARD_ACTION,
    { ...CANCEL_ACTION, label: 'Cancel' },
  ],
};

export const UNMAPPED_ROOM_PROMPT: DialogContent = {
  title: SAVE_PROMPT.title,
  message: 'Saving needs more of the room scanned. A draft keeps your layout on Home.',
  actions: [
    { ...KEEP_DRAFT_ACTION, variant: 'primary' },
    { ...SAVE_ACTION, variant: 'secondary' },
    DISCARD_ACTION,
    CANCEL_ACTION,
  ],
};

export const OUTDATED_DRAFT_CONFIRMATION = {
  title: 'Replace the newer layout?',
  message: 'This Space was saved again after you made these changes.',
  confirmLabel: 'Replace',
};
