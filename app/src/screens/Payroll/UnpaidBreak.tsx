import type { Month } from '@groupware/core/months';
import type { PayrollSettings } from '@groupware/core/payroll';
import { payrollSettingsSchema } from '@groupware/core/payroll';
import { useQuery } from '@tanstack/react-query';
import { changePayrollSettings, payrollSettingsQuery, runPayroll } from '../../api/payroll';
import { NumberField } from '../../components/form/NumberField';
import { FormSheet, Submit } from '../../components/form/Submit';
import { ListRow } from '../../components/ListRow';
import { useServerForm } from '../../hooks/useServerForm';
import type { ServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { present } from '../../stores/overlays';

const BreakField = ({ form }: { form: ServerForm<PayrollSettings> }) => (
  <NumberField
    form={form}
    name="unpaidBreakMin"
    label={t('payroll.breakField')}
    hint={t('payroll.breakHint')}
  />
);

/** The first run asks for the break, since lunch would otherwise be paid as overtime. */
export function FirstRunForm({ month }: { month: Month }) {
  const form = useServerForm({
    schema: payrollSettingsSchema,
    defaultValues: { unpaidBreakMin: 0 },
    send: (settings) => changePayrollSettings(settings).then(() => runPayroll(month)),
    refreshes: ['payroll'],
  });
  return (
    <>
      <BreakField form={form} />
      <Submit form={form} label={t('payroll.run')} />
    </>
  );
}

function BreakSheet({ settings, close }: { settings: PayrollSettings; close: () => void }) {
  const form = useServerForm({
    schema: payrollSettingsSchema,
    defaultValues: settings,
    send: changePayrollSettings,
    refreshes: ['payroll'],
    onSaved: close,
  });
  return (
    <FormSheet form={form} title={t('payroll.break')} onClose={close}>
      <BreakField form={form} />
    </FormSheet>
  );
}

export function UnpaidBreakRow() {
  const settings = useQuery(payrollSettingsQuery).data;
  return (
    <ListRow
      icon="hourglass-outline"
      title={t('payroll.break')}
      value={settings && t('payroll.breakMinutes', { count: settings.unpaidBreakMin })}
      onPress={
        settings &&
        (() => present((close) => <BreakSheet settings={settings} close={() => close()} />))
      }
    />
  );
}
