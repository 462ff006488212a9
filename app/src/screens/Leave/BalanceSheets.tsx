import type { LeaveBalance, LeaveSettings } from '@groupware/core/leave';
import { balanceChangesSchema, leaveSettingsSchema } from '@groupware/core/leave';
import { changeBalance, changeLeaveSettings } from '../../api/leave';
import { NumberField } from '../../components/form/NumberField';
import { FormSheet } from '../../components/form/Submit';
import { present } from '../../stores/overlays';
import { changesFrom } from '../../helpers/formValues';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

export const openBalanceForm = (balance: LeaveBalance) =>
  present((close) => <BalanceSheet balance={balance} close={() => close()} />);

export const openGrantForm = (settings: LeaveSettings) =>
  present((close) => <GrantSheet settings={settings} close={() => close()} />);

function BalanceSheet({ balance, close }: { balance: LeaveBalance; close: () => void }) {
  const form = useServerForm({
    schema: balanceChangesSchema,
    defaultValues: { granted: balance.granted, used: balance.used },
    // An untouched `used` would undo an approval made meanwhile, and `granted` count as set by hand.
    send: (values) => changeBalance(balance, changesFrom(balance, values)),
    refreshes: ['leave'],
    onSaved: close,
  });
  return (
    <FormSheet form={form} title={t('leave.balanceOf', { year: balance.year })} onClose={close}>
      <NumberField form={form} name="granted" label={t('leave.granted')} />
      <NumberField form={form} name="used" label={t('leave.used')} />
    </FormSheet>
  );
}

function GrantSheet({ settings, close }: { settings: LeaveSettings; close: () => void }) {
  const form = useServerForm({
    schema: leaveSettingsSchema,
    defaultValues: { yearlyGrant: settings.yearlyGrant },
    send: changeLeaveSettings,
    refreshes: ['leave'],
    onSaved: close,
  });
  return (
    <FormSheet form={form} title={t('leave.yearlyGrant')} onClose={close}>
      <NumberField
        form={form}
        name="yearlyGrant"
        label={t('leave.grantField')}
        hint={t('leave.grantHint')}
      />
    </FormSheet>
  );
}
