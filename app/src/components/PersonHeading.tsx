import { useNames } from '../hooks/useNames';
import { Avatar } from './Avatar';
import { Row } from './Layout';
import { Text } from './Text';

/** Says whose records a screen shows. */
export function PersonHeading({ userId }: { userId: string }) {
  const name = useNames([userId])[0]?.name ?? '';
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Text role="heading" variant="title" grow numberOfLines={2}>
        {name}
      </Text>
    </Row>
  );
}
