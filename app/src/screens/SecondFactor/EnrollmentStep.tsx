import type { MfaMethod } from '@groupware/core/auth';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { savedChallenge } from '../../context/savedChallenge';
import { t } from '../../i18n';
import { AuthenticatorKey } from './AuthenticatorKey';
import { CodePrompt } from './CodePrompt';
import { FactorChoices } from './FactorChoices';
import type { StepProps } from './step';
import { useFactorSetUp } from './useFactorSetUp';
import { useSentCodes } from './useSentCodes';

export function EnrollmentStep(props: StepProps) {
  const { preferred } = props.challenge;
  return preferred ? <Confirmation {...props} method={preferred} /> : <Choice {...props} />;
}

function Choice({
  challenge: { challengeId, options, requiredBy },
  onChange,
  intercept,
}: StepProps) {
  useEffect(() => void savedChallenge.write({ challengeId, method: null }), [challengeId]);
  const setUp = useFactorSetUp({ challengeId, options, onStarted: onChange, intercept });
  return (
    <Column gap="lg">
      {requiredBy !== undefined && (
        <Callout tone="accent">{t('signIn.requiredBy', { company: requiredBy })}</Callout>
      )}
      <Text color="muted" centered>
        {t('signIn.chooseFactor')}
      </Text>
      <FactorChoices obstacles={options?.obstacles ?? {}} onChoose={setUp} />
    </Column>
  );
}

function Confirmation(props: StepProps & { method: MfaMethod }) {
  const { challenge, onChange, intercept } = props;
  const sent = useSentCodes(challenge, intercept);
  return (
    <Column gap="md">
      {challenge.otpauthUri !== undefined && <AuthenticatorKey otpauthUri={challenge.otpauthUri} />}
      {props.method === 'email' && challenge.isFirstFactor === true && (
        <Callout>{t('signIn.onlyEmail')}</Callout>
      )}
      <CodePrompt {...props} sent={sent} />
      <Button
        kind="plain"
        label={t('signIn.otherMethod')}
        onPress={() => onChange({ ...challenge, preferred: null })}
      />
    </Column>
  );
}
