import type { Payslip } from '@groupware/core/payroll';
import { PAID_DAYS_A_MONTH } from '@groupware/core/payroll';
import { StackActions, useNavigation } from '@react-navigation/native';
import { exportPayslip } from '../../api/payroll';
import { Card, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Callout } from '../../components/Callout';
import { ShareFileRow } from '../../components/ShareFileRow';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import { formatMinutes, formatMoney, formatPercent } from '../../i18n/quantities';
import { PayslipChip } from './PayslipCard';

/** A payslip's lines, each with what it was worked out from. */
export function Breakdown({ payslip }: { payslip: Payslip }) {
  const { dispatch } = useNavigation();
  const { baseNote, overtimeMinutes, unpaidDays, replacesId } = payslip;
  const money = (amount: number) => formatMoney(amount, payslip.currency);
  const line = (title: string, amount: number, detail: string | false | null) => (
    <ListRow
      title={title}
      subtitle={detail || null}
      trailing={<Text variant="strong">{money(amount)}</Text>}
    />
  );
  return (
    <>
      <Card>
        <Row>
          <Text variant="heading" grow>
            {formatMonth(payslip.month)}
          </Text>
          <PayslipChip payslip={payslip} />
        </Row>
        <Text color="muted">{payslip.user.name}</Text>
        <Text variant="display" color={payslip.net < 0 ? 'danger' : 'text'}>
          {money(payslip.net)}
        </Text>
      </Card>
      {payslip.replaced && <Callout tone="warning">{t('payroll.replacedNote')}</Callout>}
      <Section>
        {line(
          t('payroll.base'),
          payslip.base,
          baseNote !== null && t('payroll.baseChanged', { amount: money(payslip.baseMonthly) }),
        )}
        {line(
          t('payroll.overtime'),
          payslip.overtime,
          overtimeMinutes > 0 &&
            t('payroll.overtimeDetail', {
              time: formatMinutes(overtimeMinutes),
              rate: money(payslip.hourlyOvertimeRate),
            }),
        )}
        {line(
          t('payroll.unpaidLeave'),
          -payslip.unpaidLeaveDeduction,
          unpaidDays > 0 &&
            t('payroll.unpaidDetail', {
              days: t('leave.days', { count: unpaidDays }),
              divisor: PAID_DAYS_A_MONTH,
            }),
        )}
        {line(
          t('payroll.deductions'),
          -payslip.deductions,
          t('payroll.deductionsDetail', { rate: formatPercent(payslip.deductionRate) }),
        )}
        {payslip.writeOff > 0 && line(t('payroll.writtenOff'), payslip.writeOff, null)}
        {line(t('payroll.net'), payslip.net, null)}
      </Section>
      {baseNote !== null && <Callout>{baseNote}</Callout>}
      <Section>
        <ShareFileRow
          icon="download-outline"
          title={t('payroll.saveFile')}
          name={`payslip-${payslip.month}-saved`}
          extension="html"
          mimeType="text/html"
          load={() => exportPayslip(payslip.id)}
        />
        {replacesId !== null && (
          <ListRow
            icon="document-text-outline"
            title={t('payroll.earlier')}
            onPress={() => dispatch(StackActions.push('Payslip', { id: replacesId }))}
          />
        )}
      </Section>
    </>
  );
}
