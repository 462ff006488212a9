import { CODE_LENGTH, normalizeCode } from '@groupware/core/auth';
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

/** A box per digit, drawn over one real input so that paste and autofill work. */
export function DigitBoxes({ digits, onChange, autoFocus }: Props) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  function change(text: string) {
    setTyped(text);
    onChange(normalizeCode(text).replace(/\D/g, '').slice(0, CODE_LENGTH));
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
        value={typed.normalize('NFKC') === digits ? typed : digits}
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
