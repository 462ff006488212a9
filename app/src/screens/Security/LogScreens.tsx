import type { LogCategory, SecurityEvent } from '@groupware/core/auth';
import { LOG_CATEGORIES } from '@groupware/core/auth';
import { isDay } from '@groupware/core/time';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { activityQuery, securityLogQuery } from '../../api/security';
import { ChoiceChip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { t } from '../../i18n';
import { formatDay, formatInstant, formatMonth } from '../../i18n/format';

const ALARMING: SecurityEvent['kind'][] = [
  'wrong_password',
  'wrong_code',
  'link_not_sent',
  'locked',
  'recovery_only',
];

export function ActivityScreen() {
  return (
    <PagedList
      query={useInfiniteQuery(activityQuery)}
      empty={{ icon: 'time-outline' }}
      renderItem={(event) => <EventRow event={event} />}
    />
  );
}

export function AuditLogScreen() {
  const [category, setCategory] = useState<LogCategory>('change');
  return (
    <PagedList
      query={useInfiniteQuery(securityLogQuery(category))}
      header={
        <Row wrap>
          {LOG_CATEGORIES.map((shown) => (
            <ChoiceChip
              key={shown}
              label={t(`security.categories.${shown}`)}
              chosen={shown === category}
              onPress={() => setCategory(shown)}
            />
          ))}
        </Row>
      }
      empty={{ icon: 'time-outline' }}
      renderItem={(event) => <EventRow event={event} whose={event.user?.name} />}
    />
  );
}

const joined = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

function formatDetail(detail: string) {
  if (isDay(detail)) return formatDay(detail);
  return isDay(`${detail}-01`) ? formatMonth(detail) : detail;
}

function EventRow({ event, whose }: { event: SecurityEvent; whose?: string }) {
  const { kind, user, by, method, role, email, detail, device, address, at } = event;
  const isAlarming = ALARMING.includes(kind);
  const who = joined(whose, email, by && by.id !== user?.id && t('security.by', { name: by.name }));
  return (
    <Card flush>
      <ListRow
        icon={isAlarming ? 'alert-circle-outline' : 'shield-checkmark-outline'}
        color={isAlarming ? 'danger' : undefined}
        title={joined(
          t(`security.events.${kind}`),
          method && t(`security.methods.${method}`),
          role && t(`people.roles.${role}`),
          detail && formatDetail(detail),
        )}
        subtitle={`${who}\n${joined(formatInstant(at), device, address)}`.trim()}
      />
    </Card>
  );
}
