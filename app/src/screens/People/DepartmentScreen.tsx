import type { Department } from '@groupware/core/people';
import { isStaff } from '@groupware/core/people';
import { useInfiniteQuery } from '@tanstack/react-query';
import { deleteDepartment, peopleQuery } from '../../api/people';
import { CreateButton, HeaderButton } from '../../components/Button';
import { confirm, showMenu } from '../../components/overlays/prompts';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../components/States';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { openDepartmentForm } from './DepartmentSheet';
import { PersonCard } from './PersonRow';
import { Subdepartments } from './Subdepartments';
import { useDepartmentTree } from '../../hooks/useDepartmentTree';

export function DepartmentScreen({ route, navigation }: ScreenProps<'Department'>) {
  const { id } = route.params;
  const managing = isStaff(useIdentity().user.role);
  const tree = useDepartmentTree();
  const department = tree.find(id);
  const members = useInfiniteQuery(peopleQuery({ departmentId: id }));
  useHeader({
    title: department?.name,
    actions: managing && department && (
      <DepartmentMenu department={department} onDeleted={() => navigation.goBack()} />
    ),
  });
  if (tree.isKnown && !department) {
    return <EmptyState icon="business-outline" title={t('people.departmentGone')} />;
  }
  const hasChildren = tree.childrenOf(id).length > 0;
  return (
    <>
      {managing && (
        <CreateButton
          label={t('people.newDepartment')}
          onPress={() => openDepartmentForm({ parentId: id })}
        />
      )}
      <PagedList
        query={members}
        header={hasChildren && <Subdepartments parentId={id} />}
        empty={hasChildren ? null : { icon: 'people-outline', hint: t('people.noMembersHint') }}
        renderItem={(person, previous) => (
          <PersonCard person={person} heading={previous ? undefined : t('people.people')} />
        )}
      />
    </>
  );
}

function DepartmentMenu({
  department,
  onDeleted,
}: {
  department: Department;
  onDeleted: () => void;
}) {
  const { id, name } = department;
  const deletion = useAction(deleteDepartment, { refreshes: ['departments'], onDone: onDeleted });

  async function askToDelete() {
    const question = { title: t('people.deleteDepartmentTitle', { name }), destructive: true };
    if (await confirm({ ...question, confirmLabel: t('common.delete') })) deletion.run(id);
  }

  const open = () =>
    showMenu(name, [
      {
        label: t('people.editDepartment'),
        icon: 'create-outline',
        run: () => openDepartmentForm(department),
      },
      { label: t('common.delete'), icon: 'trash-outline', destructive: true, run: askToDelete },
    ]);
  return (
    <HeaderButton icon="ellipsis-vertical" label={t('people.departmentActions')} onPress={open} />
  );
}
