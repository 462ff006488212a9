import { quietHoursSchema } from '@groupware/core/notifications';
import { changeOwnProfile } from '../../api/people';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/Submit';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

export function QuietHoursSheet({ close }: { close: () => void }) {
  const { quietFrom, quietTo } = useIdentity().user;
  const form = useServerForm({
    schema: quietHoursSchema,
    defaultValues: { quietFrom: quietFrom ?? '22:00', quietTo: quietTo ?? '07:00' },
    send: (hours) => changeOwnProfile(hours),
    onSaved: () => close(),
  });
  const turnOff = useAction(() => changeOwnProfile({ quietFrom: null, quietTo: null }), {
    onDone: () => close(),
  });

  return (
    <FormSheet form={form} title={t('notifications.quietHours')} onClose={close}>
      <Text variant="small" color="muted">
        {t('notifications.quietHint')}
      </Text>
      {(['quietFrom', 'quietTo'] as const).map((name) => (
        <DateTimeField
          key={name}
          form={form}
          name={name}
          label={t(`notifications.${name}`)}
          mode="time"
          minuteInterval={10}
        />
      ))}
      {quietFrom !== null && (
        <Button
          kind="plain"
          label={t('notifications.quietTurnOff')}
          busy={turnOff.busy}
          onPress={turnOff.run}
        />
      )}
    </FormSheet>
  );
}
