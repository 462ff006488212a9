import type { Absence, LeaveRequest } from '@groupware/core/leave';
import { addDays, isDay } from '@groupware/core/time';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { awayQuery } from '../../api/leave';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { LongSection } from '../../components/LongSection';
import { Page } from '../../components/Page';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import type { ScreenProps } from '../../routing/screens';
import { formatNames, formatRange, namesOf } from './leaveText';

const DAYS_AHEAD = 13;

const Absences = ({ title, absences }: { title: string; absences: Absence[] }) => (
  <LongSection title={title} items={absences}>
    {(absence) => (
      <ListRow
        key={`${absence.user.id} ${absence.start} ${absence.half}`}
        leading={<Avatar name={absence.user.name} />}
        title={absence.user.name}
        subtitle={formatRange(absence)}
      />
    )}
  </LongSection>
);

/** Who is off on a day, by default today, and in the two weeks from it. */
export function AwayScreen({ route: { params } }: ScreenProps<'Away'>) {
  const today = useToday();
  const day = params?.day && isDay(params.day) ? params.day : today;
  const query = useQuery(awayQuery({ start: day, end: addDays(day, DAYS_AHEAD) }));
  return (
    <Page>
      <Loaded query={query}>
        {(all) => (
          <>
            <Absences title={formatDay(day)} absences={all.filter(({ start }) => start <= day)} />
            <Absences
              title={t('leave.awaySoon')}
              absences={all.filter(({ start }) => start > day)}
            />
            {all.length === 0 && <EmptyState icon="sunny-outline" hint={t('leave.awayHint')} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

export function AwayRow() {
  const { navigate } = useNavigation();
  const today = useToday();
  const absences = useQuery(awayQuery({ start: today, end: today })).data;
  const names = absences && (formatNames(namesOf(absences)) || t('leave.nobody'));
  return (
    <ListRow
      icon="people-outline"
      title={t('leave.away')}
      subtitle={names && t('leave.awayToday', { names })}
      onPress={() => navigate('Away')}
    />
  );
}

const useOthersAway = (request: LeaveRequest) =>
  useQuery(awayQuery(request)).data?.filter(({ user }) => user.id !== request.userId);

/** For whoever decides a request. It keeps to one line, so that no button moves as it loads. */
export function AlsoAway({ request }: { request: LeaveRequest }) {
  const others = useOthersAway(request);
  const names = others ? formatNames(namesOf(others)) || t('leave.nobody') : '…';
  return (
    <Text variant="small" color={others?.length ? 'warning' : 'muted'} numberOfLines={1}>
      {t('leave.alsoAway', { names })}
    </Text>
  );
}

/** The same in full, with each one's days. */
export function OthersAway({ request }: { request: LeaveRequest }) {
  return <Absences title={t('leave.othersAway')} absences={useOthersAway(request) ?? []} />;
}
