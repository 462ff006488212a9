import type { PayrollRun } from '@groupware/core/payroll';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { openPayProfileForm } from './PaySheets';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

/** What HR should look at before publishing. */
export function RunFindings({ run: { flagged, withoutProfile } }: { run: PayrollRun }) {
  const { navigate } = useNavigation();
  return (
    <>
      <ShortSection
        title={t('payroll.flagged', { count: flagged.length })}
        items={flagged}
        renderRow={({ id, user, flags }) => (
          <ListRow
            key={id}
            icon="flag-outline"
            title={user.name}
            subtitle={flags.map((flag) => t(`payroll.flags.${flag}`)).join('\n')}
            onPress={() => navigate('Payslip', { id })}
          />
        )}
      />
      <ShortSection
        title={t('payroll.withoutProfile', { count: withoutProfile.length })}
        items={withoutProfile}
        renderRow={({ id, name }) => (
          <ListRow
            key={id}
            icon="add-circle-outline"
            title={name}
            onPress={() => openPayProfileForm(id)}
          />
        )}
      />
    </>
  );
}

interface ShortSectionProps<Item> {
  title: string;
  items: Item[];
  renderRow: (item: Item) => ReactNode;
}

/** A whole company can be on one of these lists, so it starts with a few rows. */
function ShortSection<Item>({ title, items, renderRow }: ShortSectionProps<Item>) {
  const [shown, setShown] = useState(FIRST_ROWS);
  const more = () => setShown(shown + MORE_ROWS);
  return (
    <Section title={title}>
      {items.slice(0, shown).map(renderRow)}
      {items.length > shown && <Button kind="plain" label={t('payroll.showMore')} onPress={more} />}
    </Section>
  );
}
