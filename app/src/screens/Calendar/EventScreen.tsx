import type { CalendarEvent } from '@groupware/core/calendar';
import { daysOfEvent } from '@groupware/core/calendar';
import { webLinksIn } from '@groupware/core/links';
import { useQuery } from '@tanstack/react-query';
import { cancelEvent, eventQuery } from '../../api/calendar';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Column } from '../../components/Layout';
import { openWebLink } from '../../components/LinkedText';
import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatRelativeDay } from '../../i18n/format';
import type { ScreenProps } from '../../routing/screens';
import { editEvent } from './EventFormSheet';
import { describeReminder, describeSpan } from './eventText';

export function EventScreen({ route, navigation }: ScreenProps<'Event'>) {
  const { user } = useIdentity();
  return (
    <Page>
      <Loaded query={useQuery(eventQuery(route.params.id))}>
        {(event) => (
          <>
            <EventFacts event={event} />
            {event.ownerId === user.id && (
              <OwnerActions event={event} onCancelled={() => navigation.goBack()} />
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
        {event.place !== null && <PlaceRow place={event.place} />}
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

/** A place is often a call's address. */
function PlaceRow({ place }: { place: string }) {
  const [url] = webLinksIn(place);
  return (
    <ListRow
      icon="location-outline"
      title={place}
      onPress={url ? () => openWebLink(url) : undefined}
    />
  );
}

function OwnerActions({ event, onCancelled }: { event: CalendarEvent; onCancelled: () => void }) {
  const cancel = useAction(() => cancelEvent(event.id), {
    refreshes: ['events'],
    success: t('calendar.cancelled'),
    onDone: onCancelled,
  });
  async function askToCancel() {
    const sure = await confirm({
      title: t('calendar.cancelQuestion', { title: event.title }),
      message: t('calendar.cancelWarning'),
      confirmLabel: t('calendar.cancelConfirm'),
      destructive: true,
    });
    if (sure) cancel.run();
  }
  return (
    <Column gap="sm">
      <Button kind="secondary" label={t('calendar.edit')} onPress={() => editEvent(event)} />
      <Button kind="danger" label={t('calendar.cancel')} busy={cancel.busy} onPress={askToCancel} />
    </Column>
  );
}
