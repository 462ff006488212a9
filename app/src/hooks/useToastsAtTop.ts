import { HeaderHeightContext } from '@react-navigation/elements';
import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { addObstacle } from '../stores/toast';

/** Puts toasts under the header, on a screen whose newest content stays at its foot. */
export function useToastsAtTop() {
  const height = use(HeaderHeightContext) ?? 0;
  useFocusEffect(useCallback(() => addObstacle({ edge: 'top', height }), [height]));
}
