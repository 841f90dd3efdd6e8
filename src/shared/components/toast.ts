import { create } from 'zustand';

import type { Action } from './types';

interface Toast {
  message: string;
  action?: Action;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the toast on screen, if there is one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
