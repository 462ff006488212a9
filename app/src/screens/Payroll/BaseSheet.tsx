import type { Payslip } from '@groupware/core/payroll';
import { baseChangeSchema, decimalsOf } from '@groupware/core/payroll';
import { changeBase } from '../../api/payroll';
import { NumberField } from '../../components/form/NumberField';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { formatMoney } from '../../i18n/quantities';

export const openBaseForm = (draft: Payslip) =>
  present((close) => <BaseSheet draft={draft} close={() => close()} />);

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
