import type { Day } from '@groupware/core/time';
import { Button, IconButton } from '../../../components/Button';
import { Dock } from '../../../components/Dock';
import { Input } from '../../../components/form/Input';
import { Row } from '../../../components/Layout';
import { MentionSuggestions } from '../../../components/MentionSuggestions';
import { Text } from '../../../components/Text';
import { useIdentity } from '../../../context/session';
import { t } from '../../../i18n';
import { openNewForm } from '../form/NewTodoSheet';
import { useStyles } from '../todos.styles';
import { DayCallout } from '../warnings/DayCallout';
import { wrappingLine } from '../wrappingLine';
import { splitLines, withDay } from './lines';
import { UnderstoodChips } from './UnderstoodChips';
import { useQuickAdd } from './useQuickAdd';

/** One line that stays open for the next to-do, with the list still in view above it. */
export function QuickAdd({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const { text, setText, todo, chips, people, outcome, add, refuse } = useQuickAdd();
  const count = splitLines(text).length;
  const addEach = () => add(splitLines);
  const showsChips = count === 1 && chips.length > 0;
  const { user } = useIdentity();
  // A repeat would count its whole series from another day, so none is offered for it.
  const dayChip = todo.repeat ? undefined : chips.find(({ kind }) => kind === 'due');
  const pickDay = dayChip && ((day: Day) => setText(withDay(text, dayChip.words, day)));

  async function openFullForm() {
    if (await openNewForm(text.trim() === '' ? undefined : todo)) setText('');
  }

  return (
    <Dock>
      {!chips.some(({ kind }) => kind === 'assignee') && (
        <MentionSuggestions text={text} people={people} onPick={setText} />
      )}
      {count === 1 && (
        <DayCallout day={todo.due} assigneeIds={[todo.assigneeId ?? user.id]} onPick={pickDay} />
      )}
      <Input
        aria-label={t('todos.quickAdd.line')}
        placeholder={t('todos.quickAdd.placeholder')}
        value={text}
        onChangeText={setText}
        autoFocus
        {...wrappingLine(addEach)}
        invalid={outcome?.failed}
        style={styles.line}
        action={
          <IconButton
            icon="arrow-up-circle"
            color={count > 0 ? 'attention' : 'outline'}
            label={t('common.add')}
            onPress={addEach}
          />
        }
      />
      {count > 1 && (
        <Row>
          <Button
            grow
            kind="secondary"
            label={t('todos.quickAdd.addOne')}
            onPress={() => add((all) => [all])}
          />
          <Button grow label={t('todos.quickAdd.addEach', { count })} onPress={addEach} />
        </Row>
      )}
      {showsChips && <UnderstoodChips chips={chips} people={people} onRefuse={refuse} />}
      <Row gap="xxs">
        <Text
          role={outcome?.failed ? 'alert' : 'status'}
          aria-live="polite"
          variant="caption"
          color={outcome ? (outcome.failed ? 'danger' : 'success') : 'muted'}
          numberOfLines={2}
          grow
        >
          {outcome?.message ?? t(showsChips ? 'todos.quickAdd.chipHint' : 'todos.quickAdd.hint')}
        </Text>
        <IconButton
          icon="options-outline"
          color="accent"
          label={t('todos.quickAdd.details')}
          onPress={openFullForm}
        />
        <IconButton icon="chevron-down" label={t('common.close')} onPress={onClose} />
      </Row>
    </Dock>
  );
}
