import { DEFAULT_PAGE_SIZE } from '@groupware/core/api';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { useStyles } from './Room.styles';

/** Longer than a message that arrives at the end takes to scroll into view. */
const DELAY_MS = 800;

const FAR_BELOW = DEFAULT_PAGE_SIZE / 2;

interface Props {
  /** How many messages lie below the screen, and how many of them are unread. */
  below: number;
  unread: number;
  onPress: () => void;
}

/** Leads to the room's end, while there is something new there or it is a long way off. */
export const LatestButton = (props: Props) =>
  (props.unread > 0 || props.below > FAR_BELOW) && <Delayed {...props} />;

function Delayed({ unread, onPress }: Props) {
  const styles = useStyles();
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const label = unread > 0 ? t('chat.newBelow', { count: unread }) : t('chat.latest');
  return (
    isDue && (
      <View style={styles.latest}>
        <Button icon="arrow-down" label={label} onPress={onPress} />
      </View>
    )
  );
}
