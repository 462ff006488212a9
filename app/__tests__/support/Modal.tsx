import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const { default: StockModal } = require('@react-native/jest-preset/jest/mocks/Modal');

const DISMISSAL_MS = 10;

/** How many modals iOS is still taking off the screen. Until then it presents nothing else. */
export const modals = { leaving: 0 };

/** React Native's own mock, with the time that iOS takes and the `onDismiss` that follows it. */
export default function Modal({ visible = true, onDismiss, ...props }) {
  const dismissed = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible || Platform.OS !== 'ios') return;
    return () => {
      modals.leaving++;
      setTimeout(() => {
        modals.leaving--;
        dismissed();
      }, DISMISSAL_MS);
    };
  }, [visible]);
  return <StockModal {...props} visible={visible} />;
}
