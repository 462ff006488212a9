import { STAFF_FIELDS } from '@groupware/core/staffImport';
import type { StaffChange, StaffField, StaffImportResult } from '@groupware/core/staffImport';
import { Callout } from '../../components/Callout';
import { LongSection } from '../../components/LongSection';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import type { TextKey } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { formatMoney, formatPercent } from '../../i18n/quantities';

export const StaffPreview = ({ changes, newDepartments }: StaffImportResult) => (
  <>
    {changes.length === 0 && <Callout>{t('staffImport.unchanged')}</Callout>}
    <People title="staffImport.willUpdate" changes={changes.filter(({ isNew }) => !isNew)} />
    <People title="staffImport.willInvite" changes={changes.filter(({ isNew }) => isNew)} />
    <LongSection
      title={t('staffImport.newDepartments', { total: newDepartments.length })}
      items={newDepartments}
    >
      {(path) => <ListRow key={path} title={path} />}
    </LongSection>
  </>
);

function People({ title, changes }: { title: TextKey; changes: StaffChange[] }) {
  const { currency } = useIdentity().workspace;
  return (
    <LongSection title={t(title, { total: changes.length })} items={changes}>
      {(change) => (
        <Column key={change.row} padding="lg" gap="xxs">
          <Text>{change.name ?? change.email}</Text>
          <Text variant="small" color="muted">
            {linesOf(change, currency).join('\n')}
          </Text>
        </Column>
      )}
    </LongSection>
  );
}

function linesOf({ email, isNew, before, after }: StaffChange, currency: string | null) {
  const lines = STAFF_FIELDS.flatMap((name) => {
    const [old, next] = [before[name], after[name]];
    if (next === undefined || (isNew && name === 'name')) return [];
    const words = { field: t(`staffImport.fields.${name}`), after: shown(name, next, currency) };
    return old === undefined
      ? t('staffImport.set', words)
      : t('staffImport.changed', { ...words, before: shown(name, old, currency) });
  });
  return [email, ...lines];
}

function shown(field: StaffField, value: string | number, currency: string | null) {
  if (typeof value === 'string') return field === 'hiredOn' ? formatDay(value) : value;
  if (field === 'leaveGranted' || field === 'leaveUsed') return t('leave.days', { count: value });
  return field === 'deductionRate' ? formatPercent(value) : formatMoney(value, currency);
}
