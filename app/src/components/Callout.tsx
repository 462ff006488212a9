import type { Tone } from '../styles/palettes';
import { usePalette } from '../styles/theme';
import { useStyles } from './Card.styles';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A message in the flow of the page. A screen reader announces one that is a `danger`. */
export function Callout({ children, tone = 'info' }: { children: string; tone?: Tone }) {
  const styles = useStyles();
  const alarming = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: usePalette()[`${tone}Fill`] }]}
    >
      <Icon name={alarming ? 'alert-circle' : 'information-circle'} size={20} color={tone} />
      <Text variant="small" color={tone} grow>
        {children}
      </Text>
    </Row>
  );
}
