import type { Factor, OwnFactors } from '@groupware/core/auth';
import { MFA_METHODS } from '@groupware/core/auth';
import { useQuery } from '@tanstack/react-query';
import {
  ownFactorsQuery,
  preferFactor,
  removeFactor,
  renewRecoveryCodes,
} from '../../api/security';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { confirm, showMenu } from '../../components/overlays/prompts';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import {
  FactorChoices,
  METHOD_ICONS,
  presentChallenge,
  showRecoveryCodes,
  useFactorSetUp,
} from '../SecondFactor';

const refreshes = ['account', 'me'] as const;

export function MyFactorsScreen() {
  const query = useQuery(ownFactorsQuery);
  const setUp = useFactorSetUp({ options: query.data, onStarted: presentChallenge });
  return (
    <Page>
      <Text color="muted">{t('security.factorsIntro')}</Text>
      <Loaded query={query}>
        {(own) => (
          <>
            <Section title={t('security.yourMethods')}>
              {own.factors.map((factor) => (
                <FactorRow
                  key={factor.method}
                  {...factor}
                  own={own}
                  replace={() => setUp(factor.method)}
                />
              ))}
              {own.factors.length > 0 && <RecoveryRow count={own.recoveryCodesLeft} />}
            </Section>
            <FactorChoices
              title={t('security.addMethod')}
              methods={MFA_METHODS.filter(
                (method) => !own.factors.some((had) => had.method === method),
              )}
              obstacles={own.obstacles}
              onChoose={setUp}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function FactorRow(props: Factor & { own: OwnFactors; replace: () => unknown }) {
  const { method, destination, own, replace } = props;
  const prefer = useAction(preferFactor, { refreshes });
  const remove = useAction(removeFactor, { refreshes });
  const name = t(`security.methods.${method}`);
  const obstacle = own.obstacles[method];
  const isPreferred = own.preferred === method;

  async function askToRemove() {
    const title = t('security.removeTitle', { name });
    const message = t(own.factors.length > 1 ? 'security.removeMessage' : 'security.removeLast');
    if (await confirm({ title, message, confirmLabel: t('security.remove'), destructive: true }))
      remove.run(method);
  }
  const openMenu = () =>
    showMenu(name, [
      !isPreferred && {
        label: t('security.prefer'),
        icon: 'star-outline',
        run: () => prefer.run(method),
      },
      !obstacle && { label: t('security.replace'), icon: 'refresh', run: replace },
      { label: t('security.remove'), icon: 'trash-outline', destructive: true, run: askToRemove },
    ]);

  // A missing number on file stops only a new enrolment.
  const isBlocked = obstacle && obstacle !== 'no_number';
  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      title={name}
      subtitle={isBlocked ? t(`security.obstacles.${obstacle}`) : destination}
      value={isPreferred ? t('security.preferred') : null}
      onPress={openMenu}
    />
  );
}

function RecoveryRow({ count }: { count: number }) {
  const renew = useAction(renewRecoveryCodes, {
    refreshes,
    onDone: ({ recoveryCodes }) => showRecoveryCodes(recoveryCodes),
  });
  async function askToRenew() {
    const question = { title: t('security.renewTitle'), message: t('security.renewMessage') };
    if (await confirm({ ...question, confirmLabel: t('security.replace') })) renew.run();
  }
  return (
    <ListRow
      icon="document-lock-outline"
      title={t('security.recoveryCodes')}
      value={t('security.codesLeft', { count })}
      onPress={askToRenew}
    />
  );
}
