import type { Day } from '@groupware/core/time';
import { addDays, isDay, weekdayOf } from '@groupware/core/time';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { present } from '../../components/overlays/overlayStore';
import type { MenuItem } from '../../components/overlays/prompts';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DateTimeInput } from '../../helpers/DateTimeInput';
import { t } from '../../i18n';
import { currentDay, formatDay } from '../../i18n/format';
import { useStyles } from './todos.styles';

interface Props {
  title: string;
  onMove: (day: Day) => unknown;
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
  const { title, onMove, items = [], close } = props;
  const styles = useStyles();
  const [picked, setPicked] = useState<Day | null>(null);
  const move = (day: Day) => close(() => onMove(day));
  const label = t('todos.actions.otherDay');
  return (
    <Sheet title={title} onClose={close}>
      <Row align="stretch">
        {usualDays(currentDay()).map(({ day, icon, color, ...usual }) => (
          <Touchable key={usual.label} onPress={() => move(day)} style={styles.dayTile}>
            <Icon name={icon} color={color} size={24} />
            <Text variant="label" centered>
              {usual.label}
            </Text>
            <Text variant="caption" color="muted" centered>
              {formatDay(day)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Field label={label}>
        <Column gap="sm">
          <DateTimeInput mode="date" label={label} value={picked} onChange={setPicked} />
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
    </Sheet>
  );
}
