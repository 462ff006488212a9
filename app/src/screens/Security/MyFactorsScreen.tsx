import type { Factor, MfaMethod, OwnFactors } from '@groupware/core/auth';
import { MFA_METHODS } from '@groupware/core/auth';
import { useQuery } from '@tanstack/react-query';
import { ownFactorsQuery, preferFactor, removeFactor } from '../../api/security';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { confirm, showMenu } from '../../components/overlays/prompts';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { showToast } from '../../stores/toast';
import { FactorChoices, METHOD_ICONS, presentChallenge, useFactorSetUp } from '../SecondFactor';
import { useNewRecoveryCodes } from './useNewRecoveryCodes';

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

/** A missing number on file stops only a new enrolment. */
const isBlocked = ({ obstacles }: OwnFactors, method: MfaMethod) =>
  obstacles[method] !== undefined && obstacles[method] !== 'no_number';

function FactorRow(props: Factor & { own: OwnFactors; replace: () => unknown }) {
  const { method, destination, own, replace } = props;
  const prefer = useAction(preferFactor, { refreshes });
  const remove = useAction(removeFactor, { refreshes });
  const name = t(`security.methods.${method}`);
  const obstacle = own.obstacles[method];
  const isPreferred = own.preferred === method;
  const { mfaRequired } = useIdentity().workspace;
  const isLastUsable = own.factors.every(
    (other) => other.method === method || isBlocked(own, other.method),
  );

  async function askToRemove() {
    if (mfaRequired && isLastUsable) return showToast(t('security.keepLast'), { isError: true });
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

  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      title={name}
      subtitle={
        obstacle && isBlocked(own, method) ? t(`security.obstacles.${obstacle}`) : destination
      }
      value={isPreferred ? t('security.preferred') : null}
      onPress={openMenu}
    />
  );
}

function RecoveryRow({ count }: { count: number }) {
  const askToRenew = useNewRecoveryCodes();
  return (
    <ListRow
      icon="document-lock-outline"
      title={t('security.recoveryCodes')}
      value={t('security.codesLeft', { count })}
      onPress={askToRenew}
    />
  );
}
