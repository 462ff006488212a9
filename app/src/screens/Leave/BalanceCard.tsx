import type { LeaveBalance } from '@groupware/core/leave';
import { daysLeft } from '@groupware/core/leave';
import { yearOf } from '@groupware/core/months';
import { isStaff } from '@groupware/core/people';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { messageOf } from '../../api/errors';
import { leaveBalanceQuery } from '../../api/leave';
import { SAVED_OFFLINE, isWithdrawn } from '../../api/queryClient';
import { ProgressBar } from '../../components/ProgressBar';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { YearStepper } from '../../components/PeriodStepper';
import { Bone } from '../../components/States';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { currentDay } from '../../i18n/format';
import { openBalanceForm } from './BalanceSheets';

export function BalanceCard({ userId }: { userId: string }) {
  const [year, setYear] = useState(() => yearOf(currentDay()));
  const isMine = useIdentity().user.id === userId;
  const { data, error } = useQuery({
    ...leaveBalanceQuery(userId, year),
    ...(isMine && SAVED_OFFLINE),
  });
  const pending = error ? (
    <Callout tone="warning">{messageOf(error)}</Callout>
  ) : (
    <Bone width="100%" height={68} />
  );
  return (
    <Card>
      <YearStepper value={year} onChange={setYear} />
      {data && !isWithdrawn(error) ? <Figures balance={data} /> : pending}
    </Card>
  );
}

function Figures({ balance }: { balance: LeaveBalance }) {
  const { granted, used } = balance;
  const mayEdit = isStaff(useIdentity().user.role);
  const usage = t('leave.usedOf', { used, granted });
  return (
    <>
      <Row>
        <Column grow>
          <Text variant="display">{t('leave.daysLeft', { count: daysLeft(balance) })}</Text>
          <Text variant="small" color="muted">
            {usage}
          </Text>
        </Column>
        {mayEdit && (
          <IconButton
            icon="create-outline"
            color="accent"
            label={t('leave.editBalance')}
            onPress={() => openBalanceForm(balance)}
          />
        )}
      </Row>
      <ProgressBar fraction={used < granted ? used / granted : 1} label={usage} />
    </>
  );
}
