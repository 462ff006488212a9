import type { PayrollRun, PayslipFlag } from '@groupware/core/payroll';
import { payrollRunQuery, publishPayroll, runPayroll } from '../../api/payroll';
import { queryClient } from '../../api/queryClient';
import { Chip } from '../../components/Chips';
import { Button } from '../../components/Button';
import { Card, SectionTitle } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { confirm } from '../../components/overlays/prompts';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatInstant, formatMonth } from '../../i18n/format';
import { formatMoney } from '../../i18n/quantities';
import { FirstRunForm } from './UnpaidBreak';

const MOVED_SINCE_RUN: PayslipFlag[] = ['rates_changed', 'time_changed', 'not_employed'];

/** Asks with the month as it stands now, since attendance may have moved while HR was reading. */
async function publishIfConfirmed(month: string) {
  const { drafts, flagged } = await queryClient.fetchQuery(payrollRunQuery(month));
  const toCheck = flagged.filter((payslip) => payslip.month === month && payslip.state === 'draft');
  const stale = toCheck.filter(({ flags }) => flags.some((flag) => MOVED_SINCE_RUN.includes(flag)));
  const sentences = [
    toCheck.length > 0 && t('payroll.publishFlagged', { count: toCheck.length }),
    stale.length > 0 && t('payroll.publishStale', { count: stale.length }),
    t('payroll.publishMessage'),
  ];
  const question = {
    title: t('payroll.publishTitle', { count: drafts, month: formatMonth(month) }),
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: t('payroll.publish'),
  };
  if (await confirm(question)) await publishPayroll(month);
}

export function RunCard({ run }: { run: PayrollRun }) {
  const { month, ranAt, drafts, published, notYetRun } = run;
  const { currency } = useIdentity().workspace;
  const calculate = useAction(runPayroll, { refreshes: ['payroll'] });
  const publish = useAction(publishIfConfirmed, { refreshes: ['payroll'] });
  const runButton = { busy: calculate.busy, onPress: () => calculate.run(month) };

  if (ranAt === null) {
    return (
      <Card>
        <Text color="muted">{t('payroll.runHint')}</Text>
        {run.isBreakSet ? (
          <Button label={t('payroll.run')} {...runButton} />
        ) : (
          <FirstRunForm month={month} />
        )}
      </Card>
    );
  }
  const totals = run.totals.length > 0 ? run.totals : [{ currency, net: 0 }];
  return (
    <Card>
      <SectionTitle>{t('payroll.totalNet')}</SectionTitle>
      {totals.map((total) => (
        <Text key={total.currency} variant="display">
          {formatMoney(total.net, total.currency)}
        </Text>
      ))}
      <Row wrap>
        {drafts > 0 && <Chip tone="warning" label={t('payroll.drafts', { count: drafts })} />}
        {published > 0 && (
          <Chip tone="success" label={t('payroll.publishedCount', { count: published })} />
        )}
        <Text variant="caption" color="muted">
          {t('payroll.ranAt', { when: formatInstant(ranAt) })}
        </Text>
      </Row>
      {notYetRun > 0 && (
        <Callout tone="warning">{t('payroll.notYetRun', { count: notYetRun })}</Callout>
      )}
      <Row>
        <Button grow kind="secondary" label={t('payroll.runAgain')} {...runButton} />
        {drafts > 0 && (
          <Button
            grow
            label={t('payroll.publish')}
            busy={publish.busy}
            disabled={calculate.busy}
            onPress={() => publish.run(month)}
          />
        )}
      </Row>
    </Card>
  );
}
