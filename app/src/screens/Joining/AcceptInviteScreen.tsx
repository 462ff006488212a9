import type { InvitePreview } from '@groupware/core/onboarding';
import { acceptInviteSchema } from '@groupware/core/onboarding';
import { useMutation, useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { parseServerUrl, useConnection } from '../../api/connection';
import { messageOf } from '../../api/errors';
import { connectTo } from '../../api/serverAddress';
import { acceptInvite, invitePreviewQuery } from '../../api/onboarding';
import { BrandPage } from '../../components/BrandPage';
import { Button } from '../../components/Button';
import { Submit } from '../../components/form/Submit';
import { PasswordField, TextField } from '../../components/form/TextFields';
import { Column } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { Loaded } from '../../components/States';
import { WorkspaceAddress } from '../../components/WorkspaceAddress';
import { lastSignIn } from '../../context/savedSession';
import { isPhoneBrowser, servedFrom } from '../../helpers/host';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { useEntryByLink } from '../SignIn';
import { accountIn, useSignInInstead } from './existingAccount';
import { invitePath } from './invitePath';

export function AcceptInviteScreen({ route, navigation }: ScreenProps<'AcceptInvite'>) {
  const { token = '', server = '' } = route.params ?? {};
  const serverUrl = useConnection((connection) => connection.serverUrl);
  const linkedServer = servedFrom ?? parseServerUrl(server) ?? serverUrl;
  // Nothing goes to a server that a link names until the user has agreed to it.
  const agreed = linkedServer === serverUrl;
  const preview = useQuery({ ...invitePreviewQuery(token), enabled: agreed });
  const connect = useMutation({ mutationFn: connectTo });
  const signInInstead = useSignInInstead();
  useEffect(() => {
    if (accountIn(preview.error)) void signInInstead(preview.error);
  }, [preview.error, signInInstead]);
  const leave = (
    <Button
      kind="plain"
      label={t('onboarding.backToSignIn')}
      onPress={() => navigation.popTo('SignIn')}
    />
  );

  if (agreed && preview.data) return <JoinPage token={token} invite={preview.data} leave={leave} />;
  return (
    <BrandPage title={t('onboarding.acceptTitle')}>
      {agreed ? (
        <Loaded query={preview}>{() => null}</Loaded>
      ) : (
        <>
          <Callout tone="accent">{t('onboarding.otherServer', { server: linkedServer })}</Callout>
          {connect.error && <Callout tone="danger">{messageOf(connect.error)}</Callout>}
          <Button
            label={t('onboarding.useServer')}
            busy={connect.isPending}
            onPress={() => connect.mutate(linkedServer)}
          />
        </>
      )}
      {leave}
    </BrandPage>
  );
}

function JoinPage({
  token,
  invite,
  leave,
}: {
  token: string;
  invite: InvitePreview;
  leave: ReactElement;
}) {
  const enter = useEntryByLink('/welcome');
  const signInInstead = useSignInInstead();
  const form = useServerForm({
    schema: acceptInviteSchema,
    defaultValues: { token, name: invite.name ?? '', password: '' },
    async send(details) {
      // First, since the account may come to exist without this device hearing of it.
      await lastSignIn.write({ workspaceCode: invite.workspaceCode, email: invite.email });
      return acceptInvite(details).catch(signInInstead);
    },
    onSaved: (answer) => answer && enter(answer),
  });
  const openInApp = () => openURL(`groupware:/${invitePath({ token, server: servedFrom ?? '' })}`);

  return (
    <BrandPage
      title={t('onboarding.join', { company: invite.companyName })}
      intro={t('onboarding.invitedAs', { email: invite.email })}
    >
      {isPhoneBrowser && (
        <Button
          kind="secondary"
          icon="open-outline"
          label={t('onboarding.openInApp')}
          onPress={openInApp}
        />
      )}
      <Column gap="md">
        <TextField form={form} name="name" label={t('onboarding.yourName')} autoComplete="name" />
        <PasswordField form={form} name="password" label={t('signIn.password')} isNew />
        <Submit form={form} label={t('onboarding.acceptTitle')} />
      </Column>
      <WorkspaceAddress code={invite.workspaceCode} />
      {leave}
    </BrandPage>
  );
}
