import { type ReactElement, useMemo } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useModels, useSettings } from '@/hooks/useStoredData';
import { checkFit, describeFit, hasConflict } from '@/services/planning/fit';
import { getFootprint, getFootprints } from '@/services/planning/footprints';
import { extractRoom } from '@/services/planning/room';
import type { PlacedItem, Surface } from '@/types/space';

import { StatusLine } from './StatusLine';

interface FitNoticeProps {
  item: PlacedItem;
  /** The whole layout. It may include `item`. */
  items: PlacedItem[];
  surfaces: Surface[];
}

/** Says what the item overlaps or crosses, or else how far it is from its nearest neighbor. */
export function FitNotice({ item, items, surfaces }: FitNoticeProps): ReactElement | null {
  const models = useModels();
  const { units } = useSettings();
  const { walls } = useMemo(() => extractRoom(surfaces, items), [surfaces, items]);
  const footprints = useMemo(() => getFootprints(items, models), [items, models]);
  const fit = checkFit(getFootprint(item, models), footprints, walls);
  const message = describeFit(fit, units);
  useAnnouncement(message);

  return message === null ? null : <StatusLine message={message} isWarning={hasConflict(fit)} />;
}
