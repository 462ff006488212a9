import { CODE_LENGTH, isCode, normalizeCode } from '@groupware/core/auth';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useStyles } from './DigitBoxes.styles';

interface Props {
  digits: string;
  onChange: (digits: string) => void;
  autoFocus?: boolean;
}

/** Arabic and Persian number pads type digits of their own, whose codes end in their value. */
const digitsIn = (text: string) =>
  normalizeCode(text)
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '')
    .slice(0, CODE_LENGTH);

const isFromInputMethod = (text: string) => /[^ -~]/.test(text);

/** A box per digit, drawn over one real input so that paste and autofill work. */
export function DigitBoxes({ digits, onChange, autoFocus }: Props) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const composed = isFromInputMethod(typed) ? digitsIn(typed) : undefined;
  function change(text: string) {
    setTyped(text);
    const next = digitsIn(text);
    // Ending a composition enters its text again, which must not send a refused code twice.
    if (next !== composed || !isCode(next)) onChange(next);
  }
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === digits.length && styles.next]}>
            <Text variant="headline">{digits[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.code')}
        // Rewriting `１` as `1` while an input method is composing makes it enter the digit again.
        value={composed === digits ? typed : digits}
        onChangeText={change}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={autoFocus}
        caretHidden
        style={styles.input}
      />
    </View>
  );
}
