import type { AccountState, IssuedLink } from '@groupware/core/auth';
import { useQuery } from '@tanstack/react-query';
import { accountQuery, actOnAccount } from '../../api/security';
import type { AccountAction } from '../../api/security';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, Section } from '../../components/Card';
import { copyText } from '../../components/CopyRow';
import { ListRow } from '../../components/ListRow';
import { present } from '../../stores/overlays';
import { confirm } from '../../components/overlays/prompts';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { showToast } from '../../stores/toast';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import type { ScreenProps } from '../../routing/screens';
import { AccountRow } from './AccountRow';

const ICONS = {
  unlock: 'lock-open-outline',
  'sign-out': 'log-out-outline',
  'password-link': 'link',
  reset: 'refresh',
} as const;

const canBeReset = ({ methods, recoveryOnly, awaitsEnrollment }: AccountState) =>
  methods.length > 0 || recoveryOnly || awaitsEnrollment;

export function AccountScreen({ route: { params } }: ScreenProps<'Account'>) {
  const isOther = useIdentity().user.id !== params.id;
  return (
    <Page>
      <Loaded query={useQuery(accountQuery(params.id))}>
        {(account) => (
          <>
            <AccountRow account={account} />
            {account.emailCodesBarred && (
              <Callout tone="warning">{t('security.emailCodesBarred')}</Callout>
            )}
            <Section>
              {account.lockedUntil !== null && <ActionRow account={account} action="unlock" />}
              {isOther && <ActionRow account={account} action="sign-out" />}
              {isOther && <ActionRow account={account} action="password-link" />}
              {isOther && canBeReset(account) && <ActionRow account={account} action="reset" />}
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}

function ActionRow({
  account: { id, name },
  action,
}: {
  account: AccountState;
  action: AccountAction;
}) {
  const title = t(`security.actions.${action}.title`);
  const hint = t(`security.actions.${action}.hint`);
  const { run } = useAction((chosen: AccountAction) => actOnAccount(id, chosen), {
    refreshes: ['security'],
    onDone: ({ link, expiresAt }) =>
      link && expiresAt ? showLink(name, { link, expiresAt }) : showToast(t('common.done')),
  });
  async function ask() {
    const message = `${hint} ${t('security.checkIdentity', { name })}`;
    if (await confirm({ title, message, confirmLabel: t('common.continue') })) run(action);
  }
  return <ListRow icon={ICONS[action]} title={title} subtitle={hint} onPress={ask} />;
}

const showLink = (name: string, { link, expiresAt }: IssuedLink) =>
  present((close) => (
    <BottomSheet
      title={t('security.linkFor', { name })}
      onClose={close}
      footer={
        <Button icon="copy-outline" label={t('security.copyLink')} onPress={() => copyText(link)} />
      }
    >
      <Text color="muted">{t('security.linkHint', { when: formatInstant(expiresAt) })}</Text>
      <Card>
        <Text testID="issued-link" variant="small" selectable>
          {link}
        </Text>
      </Card>
    </BottomSheet>
  ));
