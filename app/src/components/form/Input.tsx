import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { usePalette } from '../../styles/theme';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { useStyles } from './form.styles';
import { InputFrame } from './InputFrame';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  icon?: IconName;
  /** A button at the end of the box. */
  action?: ReactNode;
}

export function Input({ invalid, icon, action, style, onFocus, onBlur, ...props }: InputProps) {
  const styles = useStyles();
  const colors = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame focused={focused} invalid={invalid}>
      {icon && (
        <View style={styles.leadingIcon}>
          <Icon name={icon} size={20} />
        </View>
      )}
      <TextInput
        {...props}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {action}
    </InputFrame>
  );
}
