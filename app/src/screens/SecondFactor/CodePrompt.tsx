import type { ProofMethod, SignedIn } from '@groupware/core/auth';
import { isSentMethod } from '@groupware/core/auth';
import { useEffect } from 'react';
import { failedWith } from '../../api/errors';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { Text } from '../../components/Text';
import { savedChallenge } from '../../context/savedChallenge';
import { useCountdown } from '../../hooks/useCountdown';
import { t } from '../../i18n';
import { formatCountdown } from '../../i18n/format';
import { ClockWarning } from './ClockWarning';
import { CodeEntry } from './CodeEntry';
import { forgetShownKey } from './shownKey';
import type { StepProps } from './step';
import type { CodeOnItsWay, useSentCodes } from './useSentCodes';

interface Props extends StepProps {
  method: ProofMethod;
  sent: ReturnType<typeof useSentCodes>;
}

/** Says where the code is, takes it, and for SMS and e-mail offers a new one. */
export function CodePrompt({ challenge, method, sent, onChange, onDone, intercept }: Props) {
  const { challengeId, attemptsLeft, otpauthUri } = challenge;
  useEffect(() => void savedChallenge.write({ challengeId, method }), [challengeId, method]);

  function noteFailure(error: unknown) {
    if (failedWith(error, 'wrong_code'))
      onChange({ ...challenge, attemptsLeft: Number(error.body.attemptsLeft) });
    return intercept(error);
  }

  function finish(signedIn: SignedIn) {
    if (otpauthUri) void forgetShownKey();
    return onDone(signedIn);
  }

  const code = isSentMethod(method) ? sent.codes[method] : undefined;
  return (
    <Column gap="md">
      <Text color="muted" centered>
        {code
          ? t('signIn.sentTo', { destination: code.destination })
          : t(`signIn.prompts.${method}`)}
      </Text>
      {code && <TimeLeft key={code.expiresAt} expiresAt={code.expiresAt} />}
      {sent.failure !== undefined && <Callout tone="danger">{sent.failure}</Callout>}
      {method !== 'recovery' && <ClockWarning />}
      <CodeEntry
        key={`${method} ${code?.expiresAt}`}
        challengeId={challengeId}
        method={method}
        attemptsLeft={attemptsLeft}
        // The keyboard would cover the key that has to be added first.
        autoFocus={!otpauthUri}
        onDone={finish}
        intercept={noteFailure}
      />
      {isSentMethod(method) && (
        <Resend
          key={code?.resendAt}
          resendAt={code?.resendAt ?? 0}
          busy={sent.sending}
          onPress={() => sent.send(method)}
        />
      )}
    </Column>
  );
}

function TimeLeft({ expiresAt }: Pick<CodeOnItsWay, 'expiresAt'>) {
  const seconds = useCountdown(expiresAt);
  if (seconds === 0) return <Callout tone="warning">{t('signIn.codeExpired')}</Callout>;
  return (
    <Text role="timer" variant="label" centered>
      {t('signIn.expiresIn', { time: formatCountdown(seconds) })}
    </Text>
  );
}

function Resend({ resendAt, ...button }: { resendAt: number; busy: boolean; onPress: () => void }) {
  const seconds = useCountdown(resendAt);
  const label =
    seconds > 0 ? t('signIn.resendIn', { time: formatCountdown(seconds) }) : t('signIn.resend');
  return <Button kind="secondary" label={label} disabled={seconds > 0} {...button} />;
}
