import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { createRoom } from '../../api/chat';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

/** Opens the direct room with someone, which the server makes if there is none yet. */
export function MessageButton({ personId }: { personId: string }) {
  const navigation = useNavigation();
  const opening = useAction(() => createRoom({ memberIds: [personId] }, randomUUID()), {
    onDone: ({ id }) => navigation.isFocused() && navigation.navigate('Room', { id }),
  });
  return (
    <Button
      icon="chatbubble-outline"
      label={t('people.message')}
      busy={opening.busy}
      onPress={opening.run}
    />
  );
}
