/** Moves to-dos within their list. Each shows in its new place at once, and goes back if refused. */
import type { ListSection, Todo } from '@groupware/core/todos';
import { positionOf, provisionalPosition, sectionRankIn } from '@groupware/core/todos';
import { fetchSharedList } from '../../../api/sharedLists';
import { optimistically } from '../../../api/todoCache';
import { placeTodo } from '../../../api/todos';
import { chooseOne } from '../../../components/overlays/prompts';
import { t } from '../../../i18n';
import { showError, showToast } from '../../../stores/toast';
import { askForSection } from './listSheets';
import { byPosition } from './rows';
import type { Spot } from './rows';
import { sectionOptions } from './wording';

const NEW_SECTION = '';

let lastMove: Promise<unknown> = Promise.resolve();

/** A move may name a to-do that the one before it moves, so they reach the server in order. */
function inTurn(move: () => Promise<unknown>) {
  lastMove = lastMove.then(move, move);
  return lastMove;
}

function put({ id }: Todo, sections: ListSection[], { sectionId, after }: Spot) {
  const position = provisionalPosition(sections, sectionId, after);
  return optimistically({ [id]: { sectionId, position } }, () =>
    inTurn(() => placeTodo(id, { sectionId, afterId: after?.id ?? null })),
  );
}

export async function moveToSpot(todo: Todo, sections: ListSection[], from: Spot, to: Spot) {
  try {
    await put(todo, sections, to);
    const onPress = () => put(todo, sections, from).catch(showError);
    showToast(t('todoLists.moved'), { action: { label: t('common.undo'), onPress } });
  } catch (error) {
    showError(error);
  }
}

async function pickSection(listId: string, current?: string | null) {
  const { sections } = await fetchSharedList(listId);
  const adding = { value: NEW_SECTION, label: t('todoLists.sections.add'), icon: 'add' } as const;
  const options = [...sectionOptions(sections), adding];
  const chosen = await chooseOne(t('todoLists.sections.move'), options, current);
  if (chosen?.value !== NEW_SECTION) {
    return (
      chosen && {
        id: chosen.value,
        name: chosen.label,
        rank: sectionRankIn(sections, chosen.value),
      }
    );
  }
  const added = await askForSection(listId);
  return added && { ...added, rank: sections.length + 1 };
}

/** Asks for a section, and puts these to-dos of one list last in it. False if none was chosen. */
export async function moveToSection(todos: Todo[]) {
  const [first, second] = todos;
  const current = second ? undefined : first?.sectionId;
  const section = first?.listId && (await pickSection(first.listId, current).catch(showError));
  if (!section) return false;

  const { id: sectionId, name, rank } = section;
  const moving = todos.filter((todo) => todo.sectionId !== sectionId).sort(byPosition);
  const changes = Object.fromEntries(
    // A tilde sorts after every key that the server gives.
    moving.map(({ id, position }) => [
      id,
      { sectionId, position: positionOf(rank, `~${position}`) },
    ]),
  );
  async function placeEach() {
    for (const { id } of moving) await placeTodo(id, { sectionId });
    showToast(t('todos.outcomes.move', { count: todos.length, to: name }));
  }
  optimistically(changes, () => inTurn(placeEach)).catch(showError);
  return true;
}
