import type { CalendarEvent } from '@groupware/core/calendar';
import { daysOfEvent } from '@groupware/core/calendar';
import type { Day } from '@groupware/core/time';
import { useQuery } from '@tanstack/react-query';
import { cancelEvent, eventQuery } from '../../api/calendar';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { LinkedText } from '../../components/LinkedText';
import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { Page } from '../../components/Page';
import { describeRepeat } from '../../components/repeats/wording';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatDay, formatRelativeDay } from '../../i18n/format';
import type { ScreenProps } from '../../routing/screens';
import { editEvent } from './EventFormSheet';
import { describeReminder, describeSpan } from './eventText';

export function EventScreen({ route, navigation }: ScreenProps<'Event'>) {
  const { user } = useIdentity();
  const { id, occurrence } = route.params;
  return (
    <Page>
      <Loaded query={useQuery(eventQuery(id, occurrence))}>
        {(event) => (
          <>
            <EventFacts event={event} />
            {event.ownerId === user.id && (
              <OwnerActions
                event={event}
                occurrence={occurrence}
                onGone={() => navigation.goBack()}
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}

function EventFacts({ event }: { event: CalendarEvent }) {
  const { from, to } = daysOfEvent(event);
  return (
    <>
      <Text role="heading" variant="headline">
        {event.title}
      </Text>
      <Section>
        <ListRow
          icon="time-outline"
          title={describeSpan(event)}
          subtitle={from === to ? formatRelativeDay(from) : null}
        />
        {event.repeat && <ListRow icon="repeat" title={describeRepeat(event.repeat, 'event')} />}
        {event.place !== null && <Passage icon="location-outline" text={event.place} />}
        {event.notes !== null && <Passage icon="document-text-outline" text={event.notes} />}
        {event.reminderMin !== null && (
          <ListRow icon="notifications-outline" title={describeReminder(event.reminderMin)} />
        )}
        <ListRow
          icon={event.workspaceWide ? 'business-outline' : 'lock-closed-outline'}
          title={t(event.workspaceWide ? 'calendar.seenByAll' : 'calendar.seenByAttendees')}
        />
      </Section>
      <Section title={t('calendar.attendees')}>
        {[event.owner, ...event.attendees].map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            value={id === event.ownerId ? t('calendar.owner') : null}
            leading={<Avatar name={name} size={32} />}
          />
        ))}
      </Section>
    </>
  );
}

/** Shown whole, since it often holds a call's address. */
const Passage = ({ icon, text }: { icon: IconName; text: string }) => (
  <Row gap="md" padding="lg" align="flex-start">
    <Icon name={icon} color="accent" />
    <Column grow>
      <LinkedText selectable>{text}</LinkedText>
    </Column>
  </Row>
);

interface ActionsProps {
  event: CalendarEvent;
  /** The turn that was opened; absent for a series as a whole. */
  occurrence?: Day;
  /** What the screen shows may be there no longer. */
  onGone: () => void;
}

function OwnerActions({ event, occurrence, onGone }: ActionsProps) {
  const { id, title, repeat } = event;
  const cancel = useAction((only: { day?: Day }) => cancelEvent(id, only.day), {
    refreshes: ['events'],
    success: t('calendar.cancelled'),
    onDone: onGone,
  });
  async function askToCancel(day?: Day) {
    const named = { title, day: formatDay(daysOfEvent(event).from) };
    const whole = t(repeat ? 'calendar.cancelSeriesWarning' : 'calendar.cancelWarning');
    const sure = await confirm({
      title: t(day ? 'calendar.cancelTurnQuestion' : 'calendar.cancelQuestion', named),
      message: day ? t('calendar.cancelTurnWarning') : whole,
      confirmLabel: t('calendar.cancelConfirm'),
      destructive: true,
    });
    if (sure) cancel.run({ day });
  }
  async function edit() {
    const saved = await editEvent(event);
    const keepsItsDays =
      saved?.repeat?.rule === repeat?.rule && saved?.series?.start === event.series?.start;
    if (saved && occurrence && !keepsItsDays) onGone();
  }
  return (
    <Column gap="sm">
      <Button
        kind="secondary"
        label={t(repeat ? 'calendar.editSeries' : 'calendar.edit')}
        onPress={edit}
      />
      {occurrence !== undefined && (
        <Button
          kind="secondary"
          label={t('calendar.cancelTurn')}
          disabled={cancel.busy}
          onPress={() => askToCancel(occurrence)}
        />
      )}
      <Button
        kind="danger"
        label={t(repeat ? 'calendar.cancelSeries' : 'calendar.cancel')}
        busy={cancel.busy}
        onPress={() => askToCancel()}
      />
    </Column>
  );
}
