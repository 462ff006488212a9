import type { TextInputProps } from 'react-native';

// A phone does not tell a hardware keyboard's keys from those on its screen.

export const hasHardwareKeyboard = (): boolean => false;

/** For a box of several lines: Enter sends, and Shift+Enter breaks the line. */
export const sendOnEnter = (_send: () => unknown): TextInputProps['onKeyPress'] => undefined;

/** An effect that keeps the Escape which cancels a composition from also closing a sheet. */
export const leaveEscapeToInputMethod = (): void | (() => void) => undefined;
