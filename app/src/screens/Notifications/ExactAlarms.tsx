import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { remindersQuery } from '../../api/todos';
import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { mustAskForExactAlarms, openExactAlarmSetting } from '../../helpers/exactAlarms';
import { renewLocalReminders } from '../../helpers/localReminders';
import { stored } from '../../helpers/storage';
import { t } from '../../i18n';
import { useOverlays } from '../../stores/overlays';
import { showError } from '../../stores/toast';

const wasOffered = stored<true>('exactAlarmsOffered');

const allow = () => openExactAlarmSetting().then(renewLocalReminders).catch(showError);

async function offerOnce() {
  if (await wasOffered.read()) return;
  await wasOffered.write(true);
  const question = {
    title: t('notifications.exact.title'),
    message: t('notifications.exact.offer'),
    confirmLabel: t('notifications.exact.open'),
  };
  if (await confirm(question)) await allow();
}

/** Asks when this phone first has a reminder to ring, after the sheet that set it has closed. */
export function useExactAlarmOffer() {
  const { data } = useQuery({ ...remindersQuery, enabled: mustAskForExactAlarms() });
  const isFree = useOverlays(({ overlays }) => overlays.length === 0);
  const isDue = mustAskForExactAlarms() && Boolean(data?.length) && isFree;
  useEffect(() => {
    if (isDue) offerOnce().catch(showError);
  }, [isDue]);
}

export const ExactAlarmsRow = () =>
  mustAskForExactAlarms() && (
    <ListRow
      icon="alarm-outline"
      title={t('notifications.exact.title')}
      subtitle={t('notifications.exact.hint')}
      onPress={allow}
    />
  );
