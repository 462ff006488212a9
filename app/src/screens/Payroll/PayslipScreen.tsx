import type { Payslip } from '@groupware/core/payroll';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  discardDraft,
  payslipQuery,
  publishedPayslipQuery,
  reopenPayslip,
  writeOff,
} from '../../api/payroll';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Callout } from '../../components/Callout';
import { confirm } from '../../components/overlays/prompts';
import { Page } from '../../components/Page';
import { EmptyState, Loaded } from '../../components/States';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatMoney } from '../../i18n/quantities';
import type { ScreenProps } from '../../routing/screens';
import { openBaseForm } from './BaseSheet';
import { Breakdown } from './Breakdown';

export function PayslipScreen({ route }: ScreenProps<'Payslip'>) {
  const isHr = useIdentity().user.role === 'hr';
  const query = useQuery(payslipQuery(route.params.id));
  return (
    <Page>
      <Loaded query={query}>
        {(payslip) => (
          <>
            {payslip.flags.map((flag) => (
              <Callout key={flag} tone="warning">
                {t(`payroll.flags.${flag}`)}
              </Callout>
            ))}
            <Breakdown payslip={payslip} />
            {isHr && !payslip.replaced && <HrActions payslip={payslip} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

/** Where a notification leads: my payslip for a month, as it stands now. */
export function MyPayslipScreen({ route }: ScreenProps<'MyPayslip'>) {
  const query = useQuery(publishedPayslipQuery(useIdentity().user.id, route.params.month));
  const none = <EmptyState icon="wallet-outline" hint={t('payroll.emptyHint')} />;
  return (
    <Page>
      <Loaded query={query}>
        {(payslip) => (payslip ? <Breakdown payslip={payslip} /> : none)}
      </Loaded>
    </Page>
  );
}

function HrActions({ payslip }: { payslip: Payslip }) {
  const { id, userId, month } = payslip;
  const { navigate, dispatch, goBack } = useNavigation();
  const refreshes = ['payroll'] as const;
  const discard = useAction(() => discardDraft(id), { refreshes, onDone: () => goBack() });
  const forgive = useAction(() => writeOff(id), { refreshes });
  const reopen = useAction(() => reopenPayslip(id), {
    refreshes,
    onDone: (draft) => dispatch(StackActions.replace('Payslip', { id: draft.id })),
  });

  async function askToDiscard() {
    const question = { title: t('payroll.discardTitle'), confirmLabel: t('common.discard') };
    if (await confirm({ ...question, destructive: true })) discard.run();
  }

  async function askToWriteOff() {
    const amount = formatMoney(-payslip.net, payslip.currency);
    const question = {
      title: t('payroll.writeOffTitle', { amount }),
      message: t('payroll.writeOffMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('payroll.writeOffConfirm') })) forgive.run();
  }

  async function askToReopen() {
    const question = { title: t('payroll.reopenTitle'), message: t('payroll.reopenMessage') };
    if (await confirm({ ...question, confirmLabel: t('payroll.reopen') })) reopen.run();
  }

  return (
    <>
      <Section>
        <ListRow
          icon="time-outline"
          title={t('attendance.title')}
          onPress={() => navigate('PersonAttendance', { userId, month })}
        />
      </Section>
      {payslip.state === 'draft' ? (
        <>
          {payslip.net < 0 && (
            <Button label={t('payroll.writeOff')} busy={forgive.busy} onPress={askToWriteOff} />
          )}
          <Button
            kind="secondary"
            label={t('payroll.changeBase')}
            onPress={() => openBaseForm(payslip)}
          />
          <Button
            kind="danger"
            label={t('payroll.discard')}
            busy={discard.busy}
            onPress={askToDiscard}
          />
        </>
      ) : (
        <Button
          kind="secondary"
          label={t('payroll.reopen')}
          busy={reopen.busy}
          onPress={askToReopen}
        />
      )}
    </>
  );
}
