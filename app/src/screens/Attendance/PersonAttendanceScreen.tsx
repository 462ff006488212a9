import { isStaff } from '@groupware/core/people';
import { CreateButton } from '../../components/Button';
import { PersonHeading } from '../../components/PersonHeading';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { openCorrection } from './CorrectionSheet';
import { MonthList } from './MonthList';

export function PersonAttendanceScreen({ route: { params } }: ScreenProps<'PersonAttendance'>) {
  const { userId, month } = params;
  const mayCorrect = isStaff(useIdentity().user.role);
  return (
    <>
      {mayCorrect && (
        <CreateButton label={t('attendance.addDay')} onPress={() => openCorrection(userId)} />
      )}
      <MonthList userId={userId} firstMonth={month} header={<PersonHeading userId={userId} />} />
    </>
  );
}
