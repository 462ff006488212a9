import type { PayRates, Payslip } from '@groupware/core/payroll';
import { baseChangeSchema, decimalsOf, payProfileChangesSchema } from '@groupware/core/payroll';
import { changeBase, changePayProfile } from '../../api/payroll';
import { queryClient } from '../../api/queryClient';
import { workspaceQuery } from '../../api/workspace';
import { NumberField } from '../../components/form/NumberField';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { showError } from '../../stores/toast';
import { PersonHeading } from '../../components/PersonHeading';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { formatMoney } from '../../i18n/quantities';

export async function openPayProfileForm(userId: string, rates?: PayRates) {
  try {
    // With a stale currency, an amount could be saved a hundred times too large or too small.
    const { currency } = await queryClient.fetchQuery({ ...workspaceQuery, staleTime: 0 });
    await present((close) => (
      <PayProfileSheet userId={userId} rates={rates} currency={currency} close={() => close()} />
    ));
  } catch (error) {
    showError(error);
  }
}

export const openBaseForm = (draft: Payslip) =>
  present((close) => <BaseSheet draft={draft} close={() => close()} />);

interface PayProfileProps {
  userId: string;
  rates?: PayRates;
  currency: string | null;
  close: () => void;
}

function PayProfileSheet({ userId, rates, currency, close }: PayProfileProps) {
  const { baseMonthly, hourlyOvertimeRate = 0, deductionRate = 0 } = rates ?? {};
  const form = useServerForm({
    schema: payProfileChangesSchema,
    defaultValues: { baseMonthly, hourlyOvertimeRate, deductionRate },
    send: (changes) => changePayProfile(userId, changes),
    refreshes: ['payroll'],
    onSaved: close,
  });
  const money = {
    form,
    exponent: decimalsOf(currency),
    hint: currency ? t('payroll.inCurrency', { currency }) : t('payroll.inWholeUnits'),
  };
  return (
    <FormSheet form={form} title={t('payroll.payItems')} onClose={close}>
      <PersonHeading userId={userId} />
      <NumberField {...money} name="baseMonthly" label={t('payroll.baseMonthly')} />
      <NumberField {...money} name="hourlyOvertimeRate" label={t('payroll.hourlyOvertimeRate')} />
      <NumberField
        form={form}
        name="deductionRate"
        exponent={-2}
        label={t('payroll.deductionRate')}
        hint={t('payroll.inPercent')}
      />
    </FormSheet>
  );
}

function BaseSheet({ draft, close }: { draft: Payslip; close: () => void }) {
  const { id, base, baseNote, baseMonthly, currency } = draft;
  const form = useServerForm({
    schema: baseChangeSchema,
    defaultValues: { base, note: baseNote ?? '' },
    send: (change) => changeBase(id, change),
    refreshes: ['payroll'],
    onSaved: close,
  });
  return (
    <FormSheet form={form} title={t('payroll.changeBase')} onClose={close}>
      <NumberField
        form={form}
        name="base"
        exponent={decimalsOf(currency)}
        label={t('payroll.baseField')}
        hint={t('payroll.baseHint', { amount: formatMoney(baseMonthly, currency) })}
      />
      <TextField form={form} name="note" label={t('payroll.note')} hint={t('payroll.noteHint')} />
    </FormSheet>
  );
}
