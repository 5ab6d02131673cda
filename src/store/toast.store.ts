import { create } from 'zustand';

import { getErrorReason } from '@/api/errors';

interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorReason(error), 'danger');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
