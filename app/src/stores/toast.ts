import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '../api/errors';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

/** What toasts keep clear of, and how far it reaches in from its edge of the screen. */
interface Obstacle {
  edge: 'top' | 'bottom';
  height: number;
}

const BRIEF_MS = 3000;
const LONG_MS = 6000;

/** Kept outside the tree, so that a toast outlives the sheet that raised it. */
export const useToast = create<{ toast: Toast | null; obstacles: Obstacle[] }>(() => ({
  toast: null,
  obstacles: [],
}));

/** Gives the function that takes it away again. One at the top brings toasts up there. */
export function addObstacle(obstacle: Obstacle) {
  useToast.setState(({ obstacles }) => ({ obstacles: [...obstacles, obstacle] }));
  return () =>
    useToast.setState(({ obstacles }) => ({
      obstacles: obstacles.filter((other) => other !== obstacle),
    }));
}

let timer: ReturnType<typeof setTimeout> | undefined;

export const hideToast = () => useToast.setState({ toast: null });

export function showToast(message: string, options: Omit<Toast, 'message'> = {}) {
  clearTimeout(timer);
  timer = setTimeout(hideToast, options.action || options.isError ? LONG_MS : BRIEF_MS);
  useToast.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showError = (error: unknown) => showToast(messageOf(error), { isError: true });
