import { weekOf } from '@groupware/core/calendar';
import type { Day, TimeOfDay } from '@groupware/core/time';
import { localTime, twoDigits } from '@groupware/core/time';
import { Section, SectionTitle } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { formatRelativeDay, formatTimeOfDay } from '../../i18n/format';
import { useOpenLink } from '../../routing/links';
import type { AgendaEntry, EntriesOn } from './agenda';
import { useStyles } from './AgendaViews.styles';

/** The day view always shows these hours, and more where something starts outside them. */
const OFFICE_HOURS = [8, 18];

interface Props {
  day: Day;
  entriesOn: EntriesOn;
  onAdd: (time?: TimeOfDay) => unknown;
}

function Entries({ title, entries }: { title?: string; entries: AgendaEntry[] }) {
  const openLink = useOpenLink();
  return (
    <Section title={title}>
      {entries.map(({ id, title, detail, icon, tone, link }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={detail}
          leading={<Icon name={icon} color={tone} />}
          onPress={link ? () => openLink(link) : undefined}
        />
      ))}
    </Section>
  );
}

const NothingYet = ({ onAdd }: Pick<Props, 'onAdd'>) => (
  <EmptyState icon="calendar-outline" action={{ label: t('calendar.add'), onPress: onAdd }} />
);

export function DayList({ day, entriesOn, onAdd }: Props) {
  const entries = entriesOn(day);
  if (entries.length === 0) return <NothingYet onAdd={onAdd} />;
  return <Entries title={formatRelativeDay(day)} entries={entries} />;
}

export function WeekList({ day, entriesOn, onAdd }: Props) {
  const days = weekOf(day).map((each) => ({
    title: formatRelativeDay(each),
    entries: entriesOn(each),
  }));
  if (days.every(({ entries }) => entries.length === 0)) return <NothingYet onAdd={onAdd} />;
  return days.map(({ title, entries }) =>
    entries.length > 0 ? (
      <Entries key={title} title={title} entries={entries} />
    ) : (
      <Row key={title} justify="space-between">
        <SectionTitle>{title}</SectionTitle>
        <Text variant="small" color="muted">
          {t('calendar.nothingPlanned')}
        </Text>
      </Row>
    ),
  );
}

/** Each entry at the hour in which it starts. A tap on an empty hour plans an event there. */
export function DayHours({ day, entriesOn, onAdd }: Props) {
  const styles = useStyles();
  const entries = entriesOn(day);
  const hourOf = ({ startsAt, days }: AgendaEntry) =>
    startsAt && days.from === day ? parseInt(localTime(new Date(startsAt))) : null;
  const startingAt = (hour: number | null) => entries.filter((entry) => hourOf(entry) === hour);
  const hours = [...OFFICE_HOURS, ...entries.flatMap((entry) => hourOf(entry) ?? [])];
  const first = Math.min(...hours);

  function hourRow(hour: number) {
    const time = `${twoDigits(hour)}:00`;
    const starting = startingAt(hour);
    return (
      <Row key={hour} align="flex-start" style={styles.hour}>
        <Text variant="caption" color="muted" style={styles.hourLabel}>
          {formatTimeOfDay(time)}
        </Text>
        <Column grow style={starting.length > 0 && styles.busyHour}>
          {starting.length > 0 ? (
            <Entries entries={starting} />
          ) : (
            <Touchable
              aria-label={t('calendar.addAt', { time: formatTimeOfDay(time) })}
              onPress={() => onAdd(time)}
            />
          )}
        </Column>
      </Row>
    );
  }

  return (
    <>
      <Entries entries={startingAt(null)} />
      <Column>
        {Array.from({ length: Math.max(...hours) - first + 1 }, (_, index) =>
          hourRow(first + index),
        )}
      </Column>
    </>
  );
}
