import type { TextInputProps } from 'react-native';

// A phone does not tell a hardware keyboard's keys from those on its screen.

export const hasHardwareKeyboard = (): boolean => false;

/** For a box of several lines: Enter sends, and Shift+Enter breaks the line. */
export const sendOnEnter = (_send: () => unknown): TextInputProps['onKeyPress'] => undefined;

/** An effect that keeps the Escape which cancels a composition from also closing a sheet. */
export const leaveEscapeToInputMethod = (): void | (() => void) => undefined;

/** An effect that makes Space work on whatever can be checked or selected, as it does on a button. */
export const pressWithSpace = (): void | (() => void) => undefined;

/** Notes what has the focus, and gives the function that hands it back if nothing else has it. */
export const rememberFocus = (): (() => void) => () => undefined;
