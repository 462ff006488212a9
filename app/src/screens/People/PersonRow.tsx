import type { Profile } from '@groupware/core/people';
import { Avatar } from '../../components/Avatar';
import { Card, SectionTitle } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from './StatusChip';
import { useDepartmentTree } from '../../hooks/useDepartmentTree';
import { useStack } from './useStack';

export function PersonRow({ person }: { person: Profile }) {
  const stack = useStack();
  const department = useDepartmentTree().find(person.departmentId);
  const isAsUsual = person.status === 'available';
  return (
    <ListRow
      title={person.name}
      subtitle={[person.position, department?.name].filter(Boolean).join(' · ') || person.email}
      leading={<Avatar name={person.name} />}
      trailing={
        isAsUsual ? undefined : <StatusChip status={person.status} hasLeft={person.hasLeft} />
      }
      onPress={() => stack.push('Person', { id: person.id })}
    />
  );
}

/** A list's item. `heading` goes above it, for the first. */
export const PersonCard = ({ person, heading }: { person: Profile; heading?: string }) => (
  <Column gap="sm">
    {heading !== undefined && <SectionTitle>{heading}</SectionTitle>}
    <Card flush>
      <PersonRow person={person} />
    </Card>
  </Column>
);
