import type { Payslip } from '@groupware/core/payroll';
import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import { formatMoney } from '../../i18n/quantities';

const STATE_TONES = { draft: 'warning', published: 'success', replaced: 'muted' } as const;

export function PayslipChip({ payslip }: { payslip: Payslip }) {
  const state = payslip.replaced ? 'replaced' : payslip.state;
  return <Chip tone={STATE_TONES[state]} label={t(`payroll.states.${state}`)} />;
}

/** Titled by its month, or with `named` by its person. */
export function PayslipCard({ payslip, named }: { payslip: Payslip; named?: boolean }) {
  const { navigate } = useNavigation();
  return (
    <Card flush>
      <ListRow
        title={named ? payslip.user.name : formatMonth(payslip.month)}
        subtitle={formatMoney(payslip.net, payslip.currency)}
        trailing={<PayslipChip payslip={payslip} />}
        onPress={() => navigate('Payslip', { id: payslip.id })}
      />
    </Card>
  );
}
