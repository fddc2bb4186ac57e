import type { ComponentProps } from 'react';

import type { Tag } from '@/components/ui/Tag';
import { needsSizeCorrection } from '@/services/library/sizeCorrection';
import { ROW_BYTE_LENGTH } from '@/services/splat/splatRows';
import type { Model } from '@/types/model';
import type { UnitSystem } from '@/types/settings';
import { formatCount } from '@/utils/formatting';
import { getModelSize } from '@/utils/modelSize';
import { formatDimensions } from '@/utils/units';

type ModelTag = ComponentProps<typeof Tag>;

export function getModelTags(model: Model): ModelTag[] {
  const tags: ModelTag[] = [];
  if (model.clips.length > 0) tags.push({ label: 'Animated', icon: 'play', hue: 'purple' });
  if (model.kind === 'splat') tags.push({ label: 'Splat', icon: 'sparkles', hue: 'pink' });
  if (needsSizeCorrection(model))
    tags.push({ label: 'Check size', icon: 'resize', hue: 'warning' });
  return tags;
}

/** Returns null for a USDZ. A built-in scene is a .splat file, which holds nothing but rows. */
export function getSplatCount(model: Model): number | null {
  if (model.source !== 'builtin') return model.splat?.splatCount ?? null;
  return model.kind === 'splat' ? model.fileSizeBytes / ROW_BYTE_LENGTH : null;
}

/** The dimensions, or the splat count of a scene, which has no reliable unit. */
export function formatModelSize(model: Model, units: UnitSystem): string {
  const splatCount = getSplatCount(model);
  if (splatCount !== null) return formatCount(splatCount, 'splat');
  return formatDimensions(getModelSize(model), units);
}
