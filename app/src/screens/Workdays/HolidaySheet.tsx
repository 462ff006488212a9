import type { Holiday } from '@groupware/core/workdays';
import { newHolidaySchema } from '@groupware/core/workdays';
import { addHoliday, changeHoliday, removeHoliday } from '../../api/workdays';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { confirm } from '../../components/overlays/prompts';
import { useAction } from '../../hooks/useAction';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

interface Props {
  holiday?: Holiday;
  close: (saved?: Holiday) => void;
}

export function HolidaySheet({ holiday, close }: Props) {
  const form = useServerForm({
    schema: newHolidaySchema,
    defaultValues: { name: holiday?.name ?? '', date: holiday?.date },
    send: (values, key) => (holiday ? changeHoliday(holiday.id, values) : addHoliday(values, key)),
    refreshes: ['holidays'],
    onSaved: close,
  });
  const remove = useAction(removeHoliday, { refreshes: ['holidays'], onDone: () => close() });

  async function askToRemove({ id, name }: Holiday) {
    const sure = await confirm({
      title: t('workdays.removeQuestion', { name }),
      message: t('workdays.removeHint'),
      confirmLabel: t('workdays.removeConfirm'),
      destructive: true,
    });
    if (sure) remove.run(id);
  }

  return (
    <FormSheet form={form} title={t(holiday ? 'workdays.edit' : 'workdays.new')} onClose={close}>
      <TextField form={form} name="name" label={t('workdays.name')} autoFocus={!holiday} />
      <DateTimeField form={form} name="date" mode="date" label={t('workdays.date')} />
      {holiday && (
        <Button
          kind="danger"
          label={t('workdays.remove')}
          busy={remove.busy}
          onPress={() => askToRemove(holiday)}
        />
      )}
    </FormSheet>
  );
}
