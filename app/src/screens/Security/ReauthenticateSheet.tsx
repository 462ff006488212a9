import type { SignInAnswer } from '@groupware/core/auth';
import { reauthenticateSchema } from '@groupware/core/auth';
import { reauthenticate } from '../../api/auth';
import { Submit } from '../../components/form/Submit';
import { PasswordField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Text } from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { presentChallenge } from '../SecondFactor';

/** The password, then a code if one is due. Resolves to whether the session is now fresh. */
export async function askToReauthenticate() {
  const answer = await present<SignInAnswer>((close) => <ReauthenticateSheet close={close} />);
  if (!answer) return false;
  return 'token' in answer || presentChallenge(answer);
}

function ReauthenticateSheet({ close }: { close: (answer?: SignInAnswer) => void }) {
  const form = useServerForm({
    schema: reauthenticateSchema,
    defaultValues: { password: '' },
    send: reauthenticate,
    onSaved: close,
  });
  return (
    <BottomSheet
      title={t('security.confirmTitle')}
      onClose={() => close()}
      footer={<Submit form={form} label={t('common.continue')} />}
    >
      <Text color="muted">{t('security.confirmIntro')}</Text>
      <PasswordField form={form} name="password" label={t('signIn.password')} autoFocus />
    </BottomSheet>
  );
}
