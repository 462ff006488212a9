import type { PropsWithChildren, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { sendOnEnter } from '../helpers/keyboard';
import { usePalette } from '../styles/theme';
import { IconButton } from './Button';
import { useStyles } from './Dock.styles';
import { Row } from './Layout';
import { Text } from './Text';

export interface SendButton {
  label: string;
  disabled: boolean;
  onPress: () => unknown;
}

interface Props extends PropsWithChildren<TextInputProps> {
  ref?: Ref<TextInput>;
  send: SendButton;
}

/** A box for a `Dock` that grows with its text. Children are buttons that stand before it. */
export function MessageBox({ send, children, ...input }: Props) {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <Row gap="xxs" align="flex-end">
      {children}
      <View style={styles.box}>
        {/* An unseen copy gives the box its height, on phones and the web alike. */}
        <Text aria-hidden style={[styles.typed, styles.shadowText]}>{`${input.value} `}</Text>
        <TextInput
          {...input}
          multiline
          onKeyPress={sendOnEnter(() => send.disabled || send.onPress())}
          placeholderTextColor={colors.muted}
          style={[styles.typed, styles.input]}
        />
      </View>
      <IconButton icon="send" color={send.disabled ? 'muted' : 'accent'} {...send} />
    </Row>
  );
}
