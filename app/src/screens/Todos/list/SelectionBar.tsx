import type { Todo } from '@groupware/core/todos';
import { useFocusEffect } from '@react-navigation/native';
import { BackHandler, Platform } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import type { MenuItem } from '../../../components/overlays/prompts';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { assignTodos, commonListOf, deleteTodos, setStatus } from '../actions';
import { Dock } from '../../../components/Dock';
import { showMoveSheet } from '../MoveSheet';
import { moveToSection } from '../sharedLists/placing';
import { useStyles } from './list.styles';
import { stopSelecting, useSelectedTodos } from './selection';

function thenStop(started: unknown) {
  stopSelecting();
  return started;
}

function actionsFor(todos: Todo[]): MenuItem[] {
  const areDone = todos.length > 0 && todos.every(({ status }) => status === 'done');
  const toSection: MenuItem = {
    label: t('todos.fields.sectionId'),
    icon: 'folder-outline',
    run: async () => (await moveToSection(todos)) && stopSelecting(),
  };
  return [
    {
      label: t(areDone ? 'todos.actions.reopen' : 'todos.actions.finish'),
      icon: areDone ? 'arrow-undo-outline' : 'checkmark-circle-outline',
      run: () => thenStop(setStatus(todos, areDone ? 'open' : 'done')),
    },
    {
      label: t('todos.actions.move'),
      icon: 'calendar-outline',
      run: () => showMoveSheet({ todos, onMoved: stopSelecting }),
    },
    {
      label: t('todos.actions.assign'),
      icon: 'person-outline',
      run: async () => (await assignTodos(todos)) && stopSelecting(),
    },
    ...(commonListOf(todos) ? [toSection] : []),
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      destructive: true,
      run: () => thenStop(deleteTodos(todos)),
    },
  ];
}

function stopOnBackButton() {
  if (Platform.OS !== 'android') return undefined;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    stopSelecting();
    return true;
  });
  return () => listener.remove();
}

export function SelectionBar() {
  const styles = useStyles();
  const todos = useSelectedTodos();
  useFocusEffect(stopOnBackButton);
  return (
    <Dock>
      <Row>
        <IconButton icon="close" label={t('todos.actions.stopSelecting')} onPress={stopSelecting} />
        <Text variant="strong" aria-live="polite" grow>
          {t('todos.actions.selected', { count: todos.length })}
        </Text>
      </Row>
      <Row>
        {actionsFor(todos).map(({ label, icon, destructive, run }) => (
          <Touchable
            key={label}
            disabled={todos.length === 0}
            onPress={() => run()}
            style={styles.bulkAction}
          >
            <Icon name={icon} color={destructive ? 'danger' : 'accent'} />
            <Text variant="caption" color={destructive ? 'danger' : 'accent'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Dock>
  );
}
