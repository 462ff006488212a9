import type { NativeSyntheticEvent } from 'react-native';

type KeyPress = NativeSyntheticEvent<{ key: string; shiftKey?: boolean; isComposing?: boolean }>;

/** Props for a box whose text wraps, and in which Enter still submits. */
export const wrappingLine = (submit: () => void) =>
  ({
    multiline: true,
    submitBehavior: 'submit',
    returnKeyType: 'done',
    onSubmitEditing: submit,
    // A browser ignores `submitBehavior`, and would add a line.
    onKeyPress(event: KeyPress) {
      const { key, shiftKey, isComposing } = event.nativeEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      submit();
    },
  }) as const;
