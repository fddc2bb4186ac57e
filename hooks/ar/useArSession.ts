import { useContext } from 'react';
import { useStore } from 'zustand';

import { ArSessionContext } from '@/contexts/ArSessionContext';
import type { ArSession } from '@/stores/ar/createArSession';
import { hasUnsavedWork, type SessionState } from '@/stores/ar/sessionStore';
import type { LayoutState } from '@/stores/layoutStore';

export function useArSession(): ArSession {
  const session = useContext(ArSessionContext);
  if (session === null) throw new Error('useArSession requires an ArSessionContext provider');
  return session;
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useArSession().sessionStore, selectValue);
}

export function useLayoutState<Value>(selectValue: (state: LayoutState) => Value): Value {
  return useStore(useArSession().layoutStore, selectValue);
}

export function useHasUnsavedWork(): boolean {
  const spaceId = useSessionState((state) => state.spaceId);
  return useLayoutState((layout) => hasUnsavedWork(layout, spaceId));
}
