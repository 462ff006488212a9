import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '../api/errors';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

const BRIEF_MS = 3000;
const LONG_MS = 6000;

/** Kept outside the tree, so that a toast outlives the sheet that raised it. */
export const useToast = create<{ toast: Toast | null; raisedBy: number }>(() => ({
  toast: null,
  raisedBy: 0,
}));

/** Keeps toasts clear of a bar of this height at the foot of the screen; 0 lowers them again. */
export const raiseToasts = (raisedBy: number) => useToast.setState({ raisedBy });

let timer: ReturnType<typeof setTimeout> | undefined;

export const hideToast = () => useToast.setState({ toast: null });

export function showToast(message: string, options: Omit<Toast, 'message'> = {}) {
  clearTimeout(timer);
  timer = setTimeout(hideToast, options.action || options.isError ? LONG_MS : BRIEF_MS);
  useToast.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showError = (error: unknown) => showToast(messageOf(error), { isError: true });
