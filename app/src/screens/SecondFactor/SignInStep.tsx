import type { Challenge, ProofMethod } from '@groupware/core/auth';
import { isSentMethod } from '@groupware/core/auth';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { chooseOne } from '../../components/overlays/prompts';
import { t } from '../../i18n';
import { CodePrompt } from './CodePrompt';
import { METHOD_ICONS } from './FactorChoices';
import type { StepProps } from './step';
import { useSentCodes } from './useSentCodes';

function whyNoMethod({ recoveryOnly, emailCodesBarred }: Challenge) {
  if (recoveryOnly) return 'signIn.recoveryOnly';
  return emailCodesBarred ? 'signIn.afterMailedReset' : 'signIn.noMethod';
}

export function SignInStep(props: StepProps & { resumedMethod: ProofMethod | null }) {
  const { challenge, intercept, resumedMethod } = props;
  const [method, setMethod] = useState(resumedMethod ?? challenge.preferred ?? 'recovery');
  const sent = useSentCodes(challenge, intercept);
  const others = challenge.methods.filter((other) => other !== method);

  function switchTo(next: ProofMethod) {
    setMethod(next);
    sent.clearFailure();
    if (isSentMethod(next) && !sent.codes[next]) sent.send(next);
  }

  async function chooseMethod() {
    const options = others.map((value) => {
      return { value, label: t(`security.methods.${value}`), icon: METHOD_ICONS[value] };
    });
    const chosen = await chooseOne(t('signIn.otherMethod'), options);
    if (chosen) switchTo(chosen.value);
  }

  return (
    <Column gap="md">
      {challenge.methods.length === 0 && (
        <Callout tone="accent">{t(whyNoMethod(challenge))}</Callout>
      )}
      <CodePrompt {...props} method={method} sent={sent} />
      <Column>
        {others.length > 0 && (
          <Button kind="plain" label={t('signIn.otherMethod')} onPress={chooseMethod} />
        )}
        {method !== 'recovery' && (
          <Button
            kind="plain"
            label={t('signIn.useRecovery')}
            onPress={() => switchTo('recovery')}
          />
        )}
      </Column>
    </Column>
  );
}
