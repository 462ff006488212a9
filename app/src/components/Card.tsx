import { Children, Fragment, isValidElement } from 'react';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStyles } from './Card.styles';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  onPress?: () => unknown;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  /** It is what a link led to. */
  highlighted?: boolean;
}

export function Card({ onPress, flush, highlighted, children }: Props) {
  const styles = useStyles();
  const style = [styles.card, !flush && styles.padded, highlighted && styles.highlighted];
  if (!onPress)
    return (
      <View aria-current={highlighted || undefined} style={style}>
        {children}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {children}
    </Touchable>
  );
}

export const SectionTitle = ({ children }: { children: string }) => (
  <Text role="heading" variant="label" color="muted">
    {children}
  </Text>
);

/** A titled card of `ListRow`s with a line between them. */
export function Section({ title, children }: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card flush>
        {rows.map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
