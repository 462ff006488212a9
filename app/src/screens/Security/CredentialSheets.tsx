import { emailChangeSchema, passwordChangeSchema } from '@groupware/core/auth';
import { changePassword, requestEmailChange } from '../../api/auth';
import { FormSheet } from '../../components/form/Submit';
import { EMAIL_INPUT, PasswordField, TextField } from '../../components/form/TextFields';
import { showToast } from '../../stores/toast';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

export function PasswordSheet({ close }: { close: () => void }) {
  const form = useServerForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    send: changePassword,
    onSaved() {
      showToast(t('security.passwordChanged'));
      close();
    },
  });
  return (
    <FormSheet form={form} title={t('security.changePassword')} onClose={close}>
      <PasswordField form={form} name="currentPassword" label={t('security.currentPassword')} />
      <PasswordField form={form} name="password" label={t('signIn.newPassword')} isNew />
    </FormSheet>
  );
}

export function EmailSheet({ close }: { close: () => void }) {
  const form = useServerForm({
    schema: emailChangeSchema,
    defaultValues: { email: '' },
    send: requestEmailChange,
    onSaved() {
      showToast(t('security.emailLinkSent'));
      close();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('security.changeEmail')}
      label={t('signIn.sendLink')}
      onClose={close}
    >
      <TextField
        form={form}
        name="email"
        label={t('security.newEmail')}
        hint={t('security.newEmailHint')}
        {...EMAIL_INPUT}
      />
    </FormSheet>
  );
}
