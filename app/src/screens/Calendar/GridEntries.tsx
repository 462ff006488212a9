import type { Day } from '@groupware/core/time';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDay } from '../../i18n/format';
import { useOpenLink } from '../../routing/links';
import { usePalette } from '../../styles/theme';
import type { AgendaEntry } from './agenda';
import { SHORTEST_MIN } from './dayPlan';
import type { Block } from './dayPlan';
import { heightOf, useStyles } from './TimeGrid.styles';

interface Props {
  day: Day;
  entry: AgendaEntry;
}

interface BoxProps extends Props, PropsWithChildren {
  style?: ViewStyle;
  /** The height of its colour, where that is less than what a thumb needs. */
  filled?: number;
}

function EntryBox({ day, entry, style, filled, children }: BoxProps) {
  const { title, detail, tone, link } = entry;
  const styles = useStyles();
  const colors = usePalette();
  const openLink = useOpenLink();
  const paint = { backgroundColor: colors[`${tone}Fill`], borderColor: colors[tone] };
  const content = (
    <>
      <View style={[styles.fill, paint, { maxHeight: filled }]} />
      <View style={styles.clipped}>{children}</View>
    </>
  );
  if (!link) return <View style={[styles.chip, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, formatDay(day), detail].join(', ')}
      onPress={() => openLink(link)}
      style={[styles.chip, style]}
    >
      {content}
    </Touchable>
  );
}

export const AllDayEntry = (props: Props) => (
  <EntryBox {...props}>
    <Text variant="caption" color={props.entry.tone} numberOfLines={3}>
      {props.entry.title}
    </Text>
  </EntryBox>
);

interface TimedProps {
  day: Day;
  block: Block;
  /** The minute at the top of the grid. */
  opens: number;
  detailed: boolean;
}

export function TimedEntry({ day, block, opens, detailed }: TimedProps) {
  const { entry, from, to, lane, lanes } = block;
  const { block: placed } = useStyles();
  const style: ViewStyle = {
    ...placed,
    top: heightOf(from - opens),
    height: heightOf(Math.max(to - from, SHORTEST_MIN)),
    left: `${(100 * lane) / lanes}%`,
    width: `${100 / lanes}%`,
  };
  return (
    <EntryBox day={day} entry={entry} style={style} filled={heightOf(to - from) || undefined}>
      <Text variant="caption" color={entry.tone}>
        {entry.title}
      </Text>
      {detailed && (
        <Text variant="caption" color="text">
          {entry.detail}
        </Text>
      )}
    </EntryBox>
  );
}
