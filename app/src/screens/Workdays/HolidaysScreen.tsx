import { yearOf } from '@groupware/core/months';
import { isStaff } from '@groupware/core/people';
import type { Holiday } from '@groupware/core/workdays';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { holidaysQuery } from '../../api/workdays';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { present } from '../../stores/overlays';
import { Page } from '../../components/Page';
import { YearStepper } from '../../components/PeriodStepper';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { currentDay, formatDay } from '../../i18n/format';
import type { ScreenProps } from '../../routing/screens';
import { HolidaySheet } from './HolidaySheet';
import { RegionRow } from './RegionRow';
import { WorkingDaysCard } from './WorkingDaysCard';

/** With `check`, it asks an admin who has just set the country to go through the list. */
export function HolidaysScreen({ route, navigation }: ScreenProps<'Holidays'>) {
  const { user, workspace } = useIdentity();
  const [year, setYear] = useState(() => yearOf(currentDay()));
  const query = useQuery(holidaysQuery(year));
  const isCheck = Boolean(route.params?.check);
  const mayEdit = isStaff(user.role);

  async function edit(holiday?: Holiday) {
    const saved = await present<Holiday>((close) => (
      <HolidaySheet holiday={holiday} close={close} />
    ));
    if (saved) setYear(yearOf(saved.date));
  }
  const add = mayEdit ? { label: t('workdays.new'), onPress: () => edit() } : undefined;

  return (
    <Page create={add}>
      {isCheck && <Callout>{t('workdays.check')}</Callout>}
      {!isCheck && user.role === 'admin' && <WorkingDaysCard />}
      <RegionRow />
      <YearStepper value={year} onChange={setYear} />
      <Loaded query={query}>
        {(holidays) =>
          holidays.length === 0 ? (
            <EmptyState icon="sunny-outline" hint={t('workdays.emptyHint')} action={add} />
          ) : (
            <Section>
              {holidays.map((holiday) => (
                <ListRow
                  key={holiday.id}
                  title={holiday.name}
                  subtitle={formatDay(holiday.date, holiday.date)}
                  value={holiday.country === null ? t('workdays.own') : null}
                  onPress={mayEdit ? () => edit(holiday) : undefined}
                />
              ))}
            </Section>
          )
        }
      </Loaded>
      {isCheck && <Button label={t('workdays.checked')} onPress={navigation.goBack} />}
      {workspace.country !== null && (
        <Text variant="caption" color="muted" centered>
          {t('workdays.credit')}
        </Text>
      )}
    </Page>
  );
}
