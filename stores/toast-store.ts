import { createStore } from 'zustand/vanilla';

export interface Toast {
  tone: 'warning' | 'success';
  title: string;
  message?: string;
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the visible toast. Each call stores a new object, so an effect on `toast` runs again. */
  showToast(toast: Toast): void;
  dismissToast(): void;
}

export function createToastStore() {
  return createStore<ToastState>()((set) => ({
    toast: null,
    showToast: (toast) => set({ toast: { ...toast } }),
    dismissToast: () => set({ toast: null }),
  }));
}
