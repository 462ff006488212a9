import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { present } from '../../stores/overlays';
import { PasswordSheet } from './CredentialSheets';

/** The notifications that mean someone else may know the password. */
const ALARMS = [
  'sign_in_locked',
  'device_signed_out',
  'new_device',
  'recovery_code_used',
  'recovery_only',
  'factor_added',
  'factor_replaced',
  'factor_removed',
];

/** Leads to a new password, which ends every other session and half-finished sign-in. */
export function NotMeButton({ kind }: { kind: string }) {
  if (!ALARMS.includes(kind)) return null;
  return (
    <Button
      kind="plain"
      label={t('security.notMe')}
      onPress={() => present((close) => <PasswordSheet close={close} />)}
    />
  );
}
