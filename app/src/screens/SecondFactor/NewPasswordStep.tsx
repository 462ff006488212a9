import { challengePasswordSchema } from '@groupware/core/auth';
import { proposePassword } from '../../api/auth';
import { Submit } from '../../components/form/Submit';
import { PasswordField } from '../../components/form/TextFields';
import { Column } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import type { StepProps } from './step';

export function NewPasswordStep({ challenge: { challengeId }, onChange }: StepProps) {
  const form = useServerForm({
    schema: challengePasswordSchema,
    defaultValues: { challengeId, password: '' },
    send: proposePassword,
    onSaved: onChange,
  });
  return (
    <Column gap="md">
      <Callout tone="accent">{t('signIn.newPasswordNeeded')}</Callout>
      <PasswordField form={form} name="password" label={t('signIn.newPassword')} isNew />
      <Submit form={form} label={t('common.continue')} />
    </Column>
  );
}
