import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useDepartmentTree } from '../../hooks/useDepartmentTree';
import { useStack } from './useStack';

/** One level of the tree. Each count includes the departments further down. */
export function Subdepartments({ parentId }: { parentId: string | null }) {
  const stack = useStack();
  const { childrenOf, under } = useDepartmentTree();
  return (
    <Section title={t('people.departments')}>
      {childrenOf(parentId).map(({ id, name, headcount }) => (
        <ListRow
          key={id}
          icon="business-outline"
          title={name}
          subtitle={childrenOf(id)
            .map((child) => child.name)
            .join(', ')}
          value={t('people.headcount', {
            count: under(id).reduce((sum, below) => sum + below.headcount, headcount),
          })}
          onPress={() => stack.push('Department', { id })}
        />
      ))}
    </Section>
  );
}
