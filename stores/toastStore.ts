import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  tone: 'info' | 'success' | 'warning';
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the visible toast. */
  showToast(message: string, tone?: Toast['tone']): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore((set) => ({
    toast: null,
    showToast: (message, tone = 'info') => set({ toast: { message, tone } }),
    hideToast: () => set({ toast: null }),
  }));
}
