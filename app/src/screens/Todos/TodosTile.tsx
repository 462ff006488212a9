import { useNavigation } from '@react-navigation/native';
import { ServiceTile } from '../../components/ServiceTile';
import { t } from '../../i18n';

export function TodosTile() {
  const { navigate } = useNavigation();
  return (
    <ServiceTile
      title={t('todos.title')}
      note={t('todos.tileNote')}
      icon="checkmark-circle"
      tone="accent"
      onPress={() => navigate('Todos')}
    />
  );
}
