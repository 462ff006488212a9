import { monthOf } from '@groupware/core/months';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { exportAttendance, forgottenShiftsQuery } from '../../api/attendance';
import { Section, SectionTitle } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { MonthStepper } from '../../components/PeriodStepper';
import { PickPersonRow } from '../../components/PickPersonRow';
import { ShareFileRow } from '../../components/ShareFileRow';
import { t } from '../../i18n';
import { currentDay } from '../../i18n/format';
import { PresentRow } from './PresentScreen';
import { RecordCard } from './RecordCard';

export function CompanyAttendance() {
  const { navigate } = useNavigation();
  return (
    <PagedList
      query={useInfiniteQuery(forgottenShiftsQuery)}
      header={
        <>
          <Section>
            <PresentRow />
            <PickPersonRow
              title={t('attendance.ofPerson')}
              subtitle={t('attendance.ofPersonHint')}
              onPick={(userId) => navigate('PersonAttendance', { userId })}
            />
          </Section>
          <MonthExport />
          <SectionTitle>{t('attendance.forgottenTitle')}</SectionTitle>
        </>
      }
      empty={{ icon: 'checkmark-done-outline', hint: t('attendance.forgottenHint') }}
      renderItem={(record) => <RecordCard record={record} named />}
    />
  );
}

function MonthExport() {
  const [month, setMonth] = useState(() => monthOf(currentDay()));
  return (
    <Section>
      <MonthStepper value={month} onChange={setMonth} />
      <ShareFileRow
        icon="download-outline"
        title={t('payroll.export')}
        name={`attendance-${month}-saved`}
        extension="csv"
        mimeType="text/csv"
        load={() => exportAttendance(month)}
      />
    </Section>
  );
}
