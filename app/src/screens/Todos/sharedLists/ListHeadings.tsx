import type { ListSection, ListSummary, Todo } from '@groupware/core/todos';
import { changeSection, removeSection } from '../../../api/sharedLists';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { confirm, showMenu } from '../../../components/overlays/prompts';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { showError } from '../../../stores/toast';
import { rename } from './listSheets';
import { useStyles } from './sharedLists.styles';

interface Props {
  list: ListSummary;
  section: ListSection;
  onAdd: (section: ListSection) => void;
}

function showSectionMenu({ id: listId, sections }: ListSummary, { id, name }: ListSection) {
  const place = sections.findIndex((other) => other.id === id);
  const moveTo = (position: number) => changeSection(listId, id, { position }).catch(showError);
  async function askToRemove() {
    const agreed = await confirm({
      title: t('todoLists.sections.removeTitle', { name }),
      message: t('todoLists.sections.removeHint'),
      confirmLabel: t('todoLists.sections.remove'),
      destructive: true,
    });
    if (agreed) await removeSection(listId, id).catch(showError);
  }
  return showMenu(name, [
    {
      label: t('common.rename'),
      icon: 'create-outline',
      run: () => rename(name, (typed) => changeSection(listId, id, { name: typed })),
    },
    place > 0 && { label: t('todos.steps.up'), icon: 'arrow-up', run: () => moveTo(place - 1) },
    place < sections.length - 1 && {
      label: t('todos.steps.down'),
      icon: 'arrow-down',
      run: () => moveTo(place + 1),
    },
    {
      label: t('todoLists.sections.remove'),
      icon: 'trash-outline',
      destructive: true,
      run: askToRemove,
    },
  ]);
}

export function SectionHeading({ list, section, onAdd }: Props) {
  const { name } = section;
  return (
    <Row gap="xxs" style={useStyles().heading}>
      <Text role="heading" variant="strong" grow numberOfLines={2}>
        {name}
      </Text>
      {list.can.work && (
        <>
          <IconButton
            icon="add"
            color="accent"
            label={t('todoLists.addTo', { name })}
            onPress={() => onAdd(section)}
          />
          <IconButton
            icon="ellipsis-horizontal"
            color="outline"
            label={t('todos.card.actions', { title: name })}
            onPress={() => showSectionMenu(list, section)}
          />
        </>
      )}
    </Row>
  );
}

export const AssigneeHeading = ({ person }: { person: Todo['assignee'] }) => (
  <Row style={useStyles().heading}>
    {person && <Avatar name={person.name} size={24} />}
    <Text role="heading" variant="strong" grow numberOfLines={1}>
      {person?.name ?? t('todos.unassigned')}
    </Text>
  </Row>
);
