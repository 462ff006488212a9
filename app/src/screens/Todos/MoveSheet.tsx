import type { Day } from '@groupware/core/time';
import { addDays, isDay, weekdayOf } from '@groupware/core/time';
import type { Plan, Todo } from '@groupware/core/todos';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { present } from '../../stores/overlays';
import type { MenuItem } from '../../components/overlays/prompts';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DateTimeInput } from '../../components/form/DateTimeInput';
import { t } from '../../i18n';
import { currentDay, formatDay } from '../../i18n/format';
import { moveTodos } from './actions';
import { useStyles } from './todos.styles';
import { PlanCallout } from './warnings/PlanCallout';
import { planOn, useWarnings } from './warnings/plans';
import { markOf } from './warnings/wording';

interface Props {
  todos: Todo[];
  /** Runs once a day is chosen. */
  onMoved?: () => void;
  /** What "Another day" starts at. */
  suggested?: Day;
  /** Other actions, under the days. */
  items?: MenuItem[];
}

/** Offers days to move to, the usual ones in a single tap. */
export async function showMoveSheet(props: Props) {
  const chosen = await present<() => unknown>((close) => <MoveSheet {...props} close={close} />);
  await chosen?.();
}

function usualDays(today: Day) {
  const nextMonday = addDays(today, 7 - ((weekdayOf(today) + 6) % 7));
  return [
    { label: t('common.today'), day: today, icon: 'today-outline', color: 'success' },
    {
      label: t('common.tomorrow'),
      day: addDays(today, 1),
      icon: 'sunny-outline',
      color: 'warning',
    },
    {
      label: t('todos.actions.nextWeek'),
      day: nextMonday,
      icon: 'arrow-redo-outline',
      color: 'accent',
    },
  ] as const;
}

function MoveSheet(props: Props & { close: (chosen?: () => unknown) => void }) {
  const { todos, onMoved, suggested = null, items = [], close } = props;
  const [picked, setPicked] = useState<Day | null>(suggested);
  const usual = usualDays(currentDay());
  const plansOn = (day: Day | null) => todos.map((todo) => planOn(day, todo));
  const [first, second] = todos;
  const title =
    first && !second ? first.title : t('todos.actions.moveTitle', { count: todos.length });

  function move(day: Day) {
    onMoved?.();
    close(() => moveTodos(todos, day));
  }

  const label = t('todos.actions.otherDay');
  return (
    <BottomSheet title={title} onClose={close}>
      <Field label={t('todos.actions.moveTo')}>
        <Row align="stretch">
          {usual.map((tile) => (
            <DayTile
              key={tile.label}
              {...tile}
              plans={plansOn(tile.day)}
              // A day with a warning takes a second tap, under the reason.
              onPress={(warns) => (warns ? setPicked : move)(tile.day)}
            />
          ))}
        </Row>
      </Field>
      <Field label={label}>
        <Column gap="sm">
          <DateTimeInput mode="date" label={label} value={picked} onChange={setPicked} />
          <PlanCallout plans={plansOn(picked)} onPick={move} />
          {picked !== null && isDay(picked) && (
            <Button label={t('todos.actions.move')} onPress={() => move(picked)} />
          )}
        </Column>
      </Field>
      <Section>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            icon={item.icon}
            color={item.destructive ? 'danger' : undefined}
            trailing={null}
            onPress={() => close(item.run)}
          />
        ))}
      </Section>
    </BottomSheet>
  );
}

type TileProps = ReturnType<typeof usualDays>[number] & {
  plans: Plan[];
  onPress: (warns: boolean) => void;
};

function DayTile({ label, day, icon, color, plans, onPress }: TileProps) {
  const [warning] = useWarnings(plans);
  const mark = warning && markOf(warning);
  return (
    <Touchable onPress={() => onPress(Boolean(warning))} style={useStyles().dayTile}>
      <Icon name={mark ? 'alert-circle' : icon} color={mark ? 'warning' : color} size={24} />
      <Text variant="label" centered>
        {label}
      </Text>
      <Text variant="caption" color={mark ? 'warning' : 'muted'} centered>
        {mark ?? formatDay(day)}
      </Text>
    </Touchable>
  );
}
