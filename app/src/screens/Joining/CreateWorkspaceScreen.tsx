import { newWorkspaceSchema } from '@groupware/core/onboarding';
import { useQuery } from '@tanstack/react-query';
import { useConnection } from '../../api/connection';
import { signupQuery } from '../../api/onboarding';
import { BrandPage } from '../../components/BrandPage';
import { Button } from '../../components/Button';
import { RegionFields } from '../../components/form/RegionFields';
import { Submit } from '../../components/form/Submit';
import { EMAIL_INPUT, PasswordField, TextField } from '../../components/form/TextFields';
import { Column } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { useSession } from '../../context/session';
import { deviceRegion } from '../../helpers/region';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { useFounding } from './useFounding';

export function CreateWorkspaceScreen({ navigation }: ScreenProps<'CreateWorkspace'>) {
  const { begin } = useSession();
  const signup = useQuery(signupQuery(useConnection((connection) => connection.serverUrl)));
  const { found, mayHaveFounded } = useFounding();
  const closed = signup.data?.open === false && !mayHaveFounded;
  const form = useServerForm({
    schema: newWorkspaceSchema,
    defaultValues: { companyName: '', name: '', email: '', password: '', ...deviceRegion() },
    send: found,
    onSaved: (signedIn) => signedIn && begin(signedIn, '/invites'),
  });

  return (
    <BrandPage
      title={t('onboarding.createTitle')}
      intro={closed ? undefined : t('onboarding.createIntro')}
    >
      {closed ? (
        <Callout tone="accent">{t('onboarding.signupClosed')}</Callout>
      ) : (
        <Column gap="md">
          <TextField
            form={form}
            name="companyName"
            label={t('onboarding.companyName')}
            autoComplete="organization"
          />
          <TextField form={form} name="name" label={t('onboarding.yourName')} autoComplete="name" />
          <TextField form={form} name="email" label={t('signIn.email')} {...EMAIL_INPUT} />
          <PasswordField form={form} name="password" label={t('signIn.password')} isNew />
          <RegionFields form={form} />
          {signup.data?.needsSetupCode && (
            <TextField
              form={form}
              name="setupCode"
              label={t('onboarding.setupCode')}
              hint={t('onboarding.setupCodeHint')}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
            />
          )}
          <Submit form={form} label={t('onboarding.createTitle')} />
        </Column>
      )}
      <Button
        kind="plain"
        label={t('onboarding.backToSignIn')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </BrandPage>
  );
}
