import type { Day } from '@groupware/core/time';
import { Section } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/States';
import { t } from '../../i18n';
import { formatRelativeDay } from '../../i18n/format';
import { useOpenLink } from '../../routing/links';
import type { AgendaEntry } from './agenda';

interface Props {
  day: Day;
  entries: AgendaEntry[];
  onAdd: () => unknown;
}

export function DayList({ day, entries, onAdd }: Props) {
  const openLink = useOpenLink();
  if (entries.length === 0) {
    const action = { label: t('calendar.add'), onPress: onAdd };
    return <EmptyState icon="calendar-outline" action={action} />;
  }
  return (
    <Section title={formatRelativeDay(day)}>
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
