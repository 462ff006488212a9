import type { AccountName } from '@groupware/core/auth';
import { accountNameSchema } from '@groupware/core/auth';
import { useState } from 'react';
import { forgotPassword } from '../../api/auth';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/Submit';
import { EMAIL_INPUT, TextField, VERBATIM } from '../../components/form/TextFields';
import { Callout } from '../../components/Callout';
import { present } from '../../stores/overlays';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

export const askForResetLink = ({ workspaceCode, email }: AccountName) =>
  present((close) => <ForgotPasswordSheet typed={{ workspaceCode, email }} close={close} />);

function ForgotPasswordSheet({ typed, close }: { typed: AccountName; close: () => void }) {
  const [answer, setAnswer] = useState<{ mailSetUp: boolean }>();
  const form = useServerForm({
    schema: accountNameSchema,
    defaultValues: typed,
    send: forgotPassword,
    onSaved: setAnswer,
  });
  const frame = { title: t('signIn.forgot'), onClose: close };
  if (answer) {
    return (
      <BottomSheet {...frame} footer={<Button label={t('common.done')} onPress={close} />}>
        <Callout>{t(answer.mailSetUp ? 'signIn.resetMailed' : 'signIn.resetByAdmin')}</Callout>
      </BottomSheet>
    );
  }
  return (
    <FormSheet {...frame} form={form} label={t('signIn.sendLink')}>
      <TextField form={form} name="workspaceCode" label={t('signIn.workspaceCode')} {...VERBATIM} />
      <TextField form={form} name="email" label={t('signIn.email')} {...EMAIL_INPUT} />
    </FormSheet>
  );
}
