import type { Appointment, AppointmentState } from '@groupware/core/appointments';
import { addDays } from '@groupware/core/time';
import { APPOINTMENT_EFFECTS, undoAppointment } from '../../api/appointments';
import { Chip } from '../../components/Chips';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { confirm } from '../../components/overlays/prompts';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import type { Tone } from '../../styles/palettes';

const STATE_TONES: Record<AppointmentState, Tone> = {
  scheduled: 'warning',
  applied: 'success',
  cancelled: 'muted',
  reversed: 'muted',
};

interface Props {
  appointment: Appointment;
  /** HR's view: it names the person, and offers to undo. */
  managing: boolean;
}

export function AppointmentCard({ appointment, managing }: Props) {
  const { id, user, kind, state, effective, newPosition, newDepartmentName, newManagerName } =
    appointment;
  const kindName = t(`appointments.kinds.${kind}`);
  const title = managing ? `${kindName} · ${user.name}` : kindName;
  const manager = newManagerName && t('appointments.reportsTo', { name: newManagerName });
  const outcome = [newPosition, newDepartmentName, manager].filter(Boolean).join(' · ');
  return (
    <Card>
      <Row align="flex-start">
        <Column grow gap="xxs">
          <Text variant="strong">{title}</Text>
          {outcome !== '' && <Text variant="small">{outcome}</Text>}
          <Text variant="small" color="muted">
            {kind === 'exit'
              ? t('appointments.until', { day: formatDay(addDays(effective, -1)) })
              : t('appointments.from', { day: formatDay(effective) })}
          </Text>
        </Column>
        <Chip tone={STATE_TONES[state]} label={t(`appointments.states.${state}`)} />
      </Row>
      {managing && state === 'scheduled' && (
        <UndoButton key={id} id={id} title={title} how="cancel" />
      )}
      {managing && state === 'applied' && kind === 'exit' && (
        <UndoButton key={id} id={id} title={title} how="reverse" />
      )}
    </Card>
  );
}

function UndoButton({ id, title, how }: { id: string; title: string; how: 'cancel' | 'reverse' }) {
  const label = t(`appointments.${how}`);
  const undo = useAction(() => undoAppointment(id, how), {
    refreshes: APPOINTMENT_EFFECTS,
    success: t(how === 'cancel' ? 'appointments.cancelled' : 'appointments.reversed'),
  });
  async function ask() {
    if (await confirm({ title, message: t(`appointments.${how}Message`), confirmLabel: label }))
      undo.run();
  }
  return <Button kind="secondary" label={label} busy={undo.busy} onPress={ask} />;
}
