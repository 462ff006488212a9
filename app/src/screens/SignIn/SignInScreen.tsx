import { signInSchema } from '@groupware/core/auth';
import { useEffect } from 'react';
import { submitPassword } from '../../api/auth';
import { useConnection } from '../../api/connection';
import { BrandPage } from '../../components/BrandPage';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Submit } from '../../components/form/Submit';
import { EMAIL_INPUT, PasswordField, TextField, VERBATIM } from '../../components/form/TextFields';
import { Column } from '../../components/Layout';
import { lastSignIn } from '../../context/savedSession';
import { servedFrom } from '../../helpers/host';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { askForResetLink } from './ForgotPasswordSheet';
import { Logo } from './Logo';
import { askForServer, withServer } from './ServerSheet';
import { UnsentWorkCallout } from './UnsentWorkCallout';
import { useAdmission } from './useAdmission';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const serverUrl = useConnection((connection) => connection.serverUrl);
  const endedBecause = useConnection((connection) => connection.endedBecause);
  const { admit, secondStep } = useAdmission();
  const form = useServerForm({
    schema: signInSchema,
    defaultValues: { workspaceCode: '', email: '', password: '' },
    send: (credentials) => admit(() => submitPassword(credentials)),
    // A password that has done its work does not wait behind the code screen.
    onSaved: (): void => form.resetField('password'),
  });

  const { reset } = form;
  useEffect(() => {
    void lastSignIn
      .read()
      .then((last) => last && reset({ ...last, password: '' }, { keepDirtyValues: true }));
  }, [reset]);

  return (
    secondStep ?? (
      <BrandPage emblem={<Logo />} title={t('common.appName')} intro={t('signIn.tagline')}>
        <Column gap="md">
          {endedBecause !== undefined && (
            <Callout tone="accent">{t(`signIn.endedBecause.${endedBecause}`)}</Callout>
          )}
          <UnsentWorkCallout />
          <TextField
            form={form}
            name="workspaceCode"
            label={t('signIn.workspaceCode')}
            {...VERBATIM}
          />
          <TextField form={form} name="email" label={t('signIn.email')} {...EMAIL_INPUT} />
          <PasswordField form={form} name="password" label={t('signIn.password')} />
        </Column>
        <Column gap="xs">
          <Submit form={{ ...form, submit: withServer(form.submit) }} label={t('signIn.title')} />
          <Button
            kind="plain"
            label={t('signIn.forgot')}
            onPress={withServer(() => void askForResetLink(form.getValues()))}
          />
          <Button
            kind="plain"
            label={t('onboarding.createTitle')}
            onPress={withServer(() => navigation.navigate('CreateWorkspace'))}
          />
          {!servedFrom && (
            <Button
              kind="plain"
              icon="server-outline"
              label={
                serverUrl ? t('signIn.serverIs', { server: serverUrl }) : t('signIn.serverUnset')
              }
              onPress={askForServer}
            />
          )}
        </Column>
      </BrandPage>
    )
  );
}
