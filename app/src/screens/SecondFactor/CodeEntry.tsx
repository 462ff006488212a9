import type { CodeAttempt, SignedIn } from '@groupware/core/auth';
import { isCode } from '@groupware/core/auth';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { submitCode } from '../../api/auth';
import { failedWith, messageOf } from '../../api/errors';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/form/Input';
import { Column } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { DigitBoxes } from './DigitBoxes';

interface Props extends Omit<CodeAttempt, 'code'> {
  attemptsLeft: number;
  autoFocus?: boolean;
  onDone: (signedIn: SignedIn) => unknown;
  /** Gets the first look at a failure; true means that it has dealt with it. */
  intercept: (error: unknown) => boolean;
}

/** Takes a code and checks it. The sixth digit submits, once; nothing is ever retried unasked. */
export function CodeEntry(props: Props) {
  const { challengeId, method, attemptsLeft, autoFocus, onDone, intercept } = props;
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const sending = useRef(false);

  async function verify(typed: string) {
    if (sending.current) return;
    sending.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await onDone(await submitCode({ challengeId, method, code: typed }));
    } catch (error) {
      if (!intercept(error)) setFailure(messageOf(error));
      // iOS has no live regions.
      AccessibilityInfo.announceForAccessibility(messageOf(error));
      if (method !== 'recovery' && !failedWith(error, 'offline')) setCode('');
    }
    sending.current = false;
    setBusy(false);
  }

  function typeDigits(digits: string) {
    setCode(digits);
    if (digits !== code && isCode(digits)) void verify(digits);
  }

  return (
    <Column gap="md">
      {method === 'recovery' ? (
        <Field label={t('signIn.recoveryCode')}>
          <Input
            aria-label={t('signIn.recoveryCode')}
            value={code}
            onChangeText={setCode}
            onSubmitEditing={() => void verify(code)}
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus
          />
        </Field>
      ) : (
        <DigitBoxes digits={code} onChange={typeDigits} autoFocus={autoFocus} />
      )}
      {failure !== null && <Callout tone="danger">{failure}</Callout>}
      <Text aria-live="polite" variant="small" color="muted" centered>
        {t('signIn.triesLeft', { count: attemptsLeft })}
      </Text>
      <Button label={t('signIn.verify')} busy={busy} onPress={() => verify(code)} />
    </Column>
  );
}
