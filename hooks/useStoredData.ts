import { useSyncExternalStore } from 'react';

import type { Capture } from '@/types/capture';
import type { Entitlement } from '@/types/entitlement';
import type { Model } from '@/types/model';
import type { Settings } from '@/types/settings';
import type { Draft, Space } from '@/types/space';

import { useServices } from './useServices';

export function useSpaces(): Space[] {
  const { spaces } = useServices();
  return useSyncExternalStore(spaces.subscribe, spaces.getSpaces);
}

export function useSpace(spaceId: string | null | undefined): Space | undefined {
  const { spaces } = useServices();
  return useSyncExternalStore(spaces.subscribe, () =>
    spaceId ? spaces.getSpace(spaceId) : undefined,
  );
}

export function useDrafts(): Draft[] {
  const { drafts } = useServices();
  return useSyncExternalStore(drafts.subscribe, drafts.getDrafts);
}

export function useModels(): Model[] {
  const { models } = useServices();
  return useSyncExternalStore(models.subscribe, models.getModels);
}

export function useModel(modelId: string | null | undefined): Model | undefined {
  const { models } = useServices();
  return useSyncExternalStore(models.subscribe, () =>
    modelId ? models.getModel(modelId) : undefined,
  );
}

export function useCaptures(): Capture[] {
  const { captures } = useServices();
  return useSyncExternalStore(captures.subscribe, captures.getCaptures);
}

export function useSettings(): Settings {
  const { settings } = useServices();
  return useSyncExternalStore(settings.subscribe, settings.getSettings);
}

interface EntitlementStatus extends Entitlement {
  hasProFeatures: boolean;
  hasFreeLimits: boolean;
}

export function useEntitlement(): EntitlementStatus {
  const { entitlement } = useServices();
  return {
    ...useSyncExternalStore(entitlement.subscribe, entitlement.getEntitlement),
    hasProFeatures: entitlement.hasProFeatures(),
    hasFreeLimits: entitlement.hasFreeLimits(),
  };
}
