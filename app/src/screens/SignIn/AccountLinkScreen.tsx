import type { LinkPreview } from '@groupware/core/auth';
import { enrollmentLinkSchema, passwordResetSchema } from '@groupware/core/auth';
import { useQuery } from '@tanstack/react-query';
import { confirmEmail, enrollByLink, linkPreviewQuery, resetPassword } from '../../api/auth';
import { BrandPage } from '../../components/BrandPage';
import { Button } from '../../components/Button';
import { Submit } from '../../components/form/Submit';
import { PasswordField } from '../../components/form/TextFields';
import { Callout } from '../../components/Callout';
import { showToast } from '../../stores/toast';
import { Loaded } from '../../components/States';
import { lastSignIn } from '../../context/savedSession';
import { useSession } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { useEntryByLink } from './useEntryByLink';

interface LinkProps extends LinkPreview {
  token: string;
  leave: () => void;
}

/** Where a password reset, an enrolment link and an e-mail change land, signed in or not. */
export function AccountLinkScreen({ route, navigation }: ScreenProps<'AccountLink'>) {
  const { token = '' } = route.params ?? {};
  const { identity, signOut } = useSession();
  const query = useQuery(linkPreviewQuery(token));
  // Afresh, so that the sign-in form reads the account that the link was for.
  const leave = () => navigation.reset({ routes: [{ name: identity ? 'Home' : 'SignIn' }] });

  function content(link: LinkPreview) {
    const props = { ...link, token, leave };
    if (link.purpose === 'email') return <ConfirmEmail {...props} />;
    if (identity) {
      const path = `/link?token=${encodeURIComponent(token)}`;
      return (
        <>
          <Callout tone="accent">
            {t('signIn.linkSignedIn', { email: identity.user.email })}
          </Callout>
          <Button label={t('onboarding.signOutToAccept')} onPress={() => signOut(path)} />
        </>
      );
    }
    return link.purpose === 'password' ? <Reset {...props} /> : <Enroll {...props} />;
  }

  const link = query.data;
  return (
    <BrandPage
      title={t(link ? `signIn.links.${link.purpose}` : 'signIn.linkTitle')}
      intro={link?.email}
    >
      <Loaded query={query}>{content}</Loaded>
      <Button kind="plain" label={t('common.cancel')} onPress={leave} />
    </BrandPage>
  );
}

function Reset({ token, workspaceCode, email, needsRecoveryCode, leave }: LinkProps) {
  const form = useServerForm({
    schema: passwordResetSchema,
    defaultValues: { token, password: '' },
    send: resetPassword,
    async onSaved() {
      await lastSignIn.write({ workspaceCode, email });
      showToast(t('signIn.passwordWasReset'));
      leave();
    },
  });
  return (
    <>
      {needsRecoveryCode && <Callout tone="warning">{t('signIn.resetNeedsRecovery')}</Callout>}
      <PasswordField form={form} name="password" label={t('signIn.newPassword')} isNew />
      <Submit form={form} />
    </>
  );
}

function Enroll({ token }: LinkProps) {
  const enter = useEntryByLink();
  const form = useServerForm({
    schema: enrollmentLinkSchema,
    defaultValues: { token, password: '' },
    send: enrollByLink,
    onSaved: enter,
  });
  return (
    <>
      <PasswordField form={form} name="password" label={t('signIn.password')} />
      <Submit form={form} label={t('common.continue')} />
    </>
  );
}

function ConfirmEmail({ token, workspaceCode, email, leave }: LinkProps) {
  const { run, busy } = useAction(confirmEmail, {
    success: t('signIn.emailChanged'),
    onDone: () => lastSignIn.write({ workspaceCode, email }).finally(leave),
  });
  return <Button label={t('signIn.useAddress')} busy={busy} onPress={() => run(token)} />;
}
