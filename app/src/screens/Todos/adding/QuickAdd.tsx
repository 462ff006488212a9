import type { Day } from '@groupware/core/time';
import type { Chip, Doubt, Place } from '@groupware/core/todos/quickAdd';
import { splitLines, withDay } from '@groupware/core/todos/quickAdd';
import { Button, IconButton } from '../../../components/Button';
import { Dock } from '../../../components/Dock';
import { DraftRestored } from '../../../components/form/DraftStatus';
import { Input } from '../../../components/form/Input';
import { Row } from '../../../components/Layout';
import { MentionSuggestions } from '../../../components/MentionSuggestions';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { openNewForm } from '../form/NewTodoSheet';
import { useStyles } from '../todos.styles';
import { PlanCallout } from '../warnings/PlanCallout';
import { wrappingLine } from '../wrappingLine';
import { UnderstoodChips } from './UnderstoodChips';
import type { Outcome } from './useQuickAdd';
import { useQuickAdd } from './useQuickAdd';
import { describeDoubts } from './wording';

function statusOf(outcome: Outcome | undefined, doubts: Doubt[], chips: Chip[]) {
  if (outcome) return { ...outcome, color: outcome.failed ? 'danger' : 'success' } as const;
  if (doubts.length > 0) return { message: describeDoubts(doubts), color: 'warning' } as const;
  const hint = chips.some(({ isOffer }) => !isOffer) ? 'chipHint' : 'hint';
  return { message: t(`todos.quickAdd.${hint}`), color: 'muted' } as const;
}

interface Props extends Place {
  /** Replaces the example, to say where the to-dos go. */
  placeholder?: string;
  onClose: () => void;
}

/** One line that stays open for the next to-do, with the list still in view above it. */
export function QuickAdd({
  onClose,
  placeholder = t('todos.quickAdd.placeholder'),
  ...place
}: Props) {
  const styles = useStyles();
  const box = useQuickAdd(place);
  const { text, setText, readings, doubts, context, outcome, add, tap, discard } = box;
  const count = readings.length;
  const only = count === 1 ? readings[0] : undefined;
  const chips = only?.chips ?? [];
  const addEach = () => add(splitLines);
  // A repeat would count its whole series from another day, so none is offered for it.
  const pickDay =
    only && !only.todo.repeat ? (day: Day) => setText(withDay(text, only, day)) : undefined;
  const status = statusOf(outcome, doubts, chips);

  const openFullForm = () =>
    openNewForm(count > 0 || place.listId ? box.readAsOne() : undefined, box.dropText);

  return (
    <Dock>
      {discard && <DraftRestored onDiscard={discard} />}
      {!chips.some(({ kind }) => kind === 'assignee') && (
        <MentionSuggestions text={text} people={context.people} onPick={setText} />
      )}
      <PlanCallout plans={readings.map(({ todo }) => todo)} onPick={pickDay} />
      <Input
        aria-label={t('todos.quickAdd.line')}
        placeholder={placeholder}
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
      {chips.length > 0 && <UnderstoodChips chips={chips} context={context} onTap={tap} />}
      <Row gap="xxs">
        <Text
          role={outcome?.failed ? 'alert' : 'status'}
          aria-live="polite"
          variant="caption"
          color={status.color}
          numberOfLines={3}
          grow
        >
          {status.message}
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
