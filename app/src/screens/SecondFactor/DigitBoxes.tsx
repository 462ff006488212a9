import { CODE_LENGTH, normalizeCode } from '@groupware/core/auth';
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
        value={digits}
        onChangeText={(typed) =>
          onChange(normalizeCode(typed).replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={autoFocus}
        caretHidden
        style={styles.input}
      />
    </View>
  );
}
