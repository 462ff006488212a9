import type { PayrollRun } from '@groupware/core/payroll';
import { useNavigation } from '@react-navigation/native';
import { restoreDraft } from '../../api/payroll';
import { LongSection } from '../../components/LongSection';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import { openPayItemsForm } from './PayItemsSheet';

/** What HR should look at before publishing. */
export function RunFindings({ run }: { run: PayrollRun }) {
  const { month, flagged, discarded, withoutProfile } = run;
  const { navigate } = useNavigation();
  const restore = useAction((userId: string) => restoreDraft(month, userId), {
    refreshes: ['payroll'],
  });
  const own = flagged.filter((payslip) => payslip.month === month);
  const earlier = flagged.filter((payslip) => payslip.month !== month);

  const flaggedRow = ({ id, user, flags, month: paid }: PayrollRun['flagged'][number]) => (
    <ListRow
      key={id}
      icon="flag-outline"
      title={paid === month ? user.name : `${user.name} · ${formatMonth(paid)}`}
      subtitle={flags.map((flag) => t(`payroll.flags.${flag}`)).join('\n')}
      onPress={() => navigate('Payslip', { id })}
    />
  );
  return (
    <>
      <LongSection title={t('payroll.flagged', { count: own.length })} items={own}>
        {flaggedRow}
      </LongSection>
      <LongSection title={t('payroll.outdated', { count: earlier.length })} items={earlier}>
        {flaggedRow}
      </LongSection>
      <LongSection
        title={t('payroll.withoutProfile', { count: withoutProfile.length })}
        items={withoutProfile}
      >
        {({ id, name }) => (
          <ListRow
            key={id}
            icon="add-circle-outline"
            title={name}
            onPress={() => openPayItemsForm(id)}
          />
        )}
      </LongSection>
      <LongSection title={t('payroll.discarded', { count: discarded.length })} items={discarded}>
        {({ id, name }) => (
          <ListRow
            key={id}
            icon="arrow-undo-outline"
            title={name}
            subtitle={t('payroll.restore')}
            trailing={null}
            onPress={() => restore.run(id)}
          />
        )}
      </LongSection>
    </>
  );
}
