import type { Profile } from '@groupware/core/people';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { itemsOf } from '../../api/paged';
import { peopleQuery } from '../../api/people';
import { IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { CopyRow } from '../../components/CopyRow';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { showError } from '../../stores/toast';
import { Text } from '../../components/Text';
import { useNames } from '../../hooks/useNames';
import { t } from '../../i18n';
import { PersonRow } from './PersonRow';
import { useDepartmentTree } from '../../hooks/useDepartmentTree';
import { useStack } from './useStack';

const dial = (number: string) =>
  Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(showError);

export function ContactSection({
  person: { name, email, mobile, extension },
}: {
  person: Profile;
}) {
  return (
    <Section title={t('people.contact')}>
      <CopyRow label={t('people.email')} value={email} />
      {mobile !== null && (
        <ListRow
          title={mobile}
          subtitle={t('people.mobile')}
          action={
            <IconButton
              icon="call-outline"
              color="accent"
              label={t('people.call', { name })}
              onPress={() => dial(mobile)}
            />
          }
        />
      )}
      {extension !== null && <ListRow title={extension} subtitle={t('people.extension')} />}
    </Section>
  );
}

export function WorkSection({ person }: { person: Profile }) {
  const stack = useStack();
  const department = useDepartmentTree().find(person.departmentId);
  const [manager] = useNames(person.managerId ? [person.managerId] : []);
  return (
    <Section title={t('people.work')}>
      {department && (
        <ListRow
          title={department.name}
          subtitle={t('people.department')}
          onPress={() => stack.push('Department', { id: department.id })}
        />
      )}
      {manager && (
        <ListRow
          title={manager.name}
          subtitle={t('people.manager')}
          onPress={() => stack.push('Person', { id: manager.id })}
        />
      )}
      {person.duties !== null && (
        <Column padding="lg">
          <Text selectable>{person.duties}</Text>
          <Text variant="small" color="muted">
            {t('people.duties')}
          </Text>
        </Column>
      )}
    </Section>
  );
}

export function ReportsSection({ person }: { person: Profile }) {
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery(
    peopleQuery({ managerId: person.id }),
  );
  return (
    <Section title={t('people.reports')}>
      {itemsOf(data).map((report) => (
        <PersonRow key={report.id} person={report} />
      ))}
      {hasNextPage && (
        <ListRow
          color="accent"
          title={t('people.moreReports')}
          trailing={null}
          onPress={fetchNextPage}
        />
      )}
    </Section>
  );
}
