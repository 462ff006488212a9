import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Color } from '../styles/palettes';
import { useStyles } from './Card.styles';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Text at the end of the row. */
  value?: string | null;
  icon?: IconName;
  color?: Color;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** A control of its own, beside the row's pressable part. */
  action?: ReactNode;
  /** Makes the row one of a set of choices. */
  checked?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => unknown;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon, color, leading, trailing, action, checked, onPress } =
    props;
  const styles = useStyles();
  const isChoice = checked !== undefined;
  const end = isChoice ? (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      color={checked ? 'accent' : 'outline'}
    />
  ) : (
    onPress && !action && <Icon name="chevron-forward" size={18} />
  );
  const content = (
    <>
      {icon ? <Icon name={icon} color={color ?? 'accent'} /> : leading}
      <View style={styles.rowBody}>
        <Column style={styles.rowText}>
          <Text color={color} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="muted" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {value ? (
          <Text variant="small" color="muted">
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
      {trailing === undefined && end}
    </>
  );
  return (
    <Row gap="xxs" style={action ? styles.rowAction : undefined}>
      {onPress ? (
        <Touchable
          role={isChoice ? 'checkbox' : 'button'}
          aria-checked={checked}
          onPress={() => onPress()}
          onLongPress={props.onLongPress}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </Row>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  on: boolean;
  onChange: (on: boolean) => unknown;
}

/** The whole row is the switch, so that it is an easy target. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.toggle, on && styles.toggleOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable role="switch" aria-label={row.title} aria-checked={on} onPress={() => onChange(!on)}>
      <ListRow {...row} trailing={toggle} />
    </Touchable>
  );
}
