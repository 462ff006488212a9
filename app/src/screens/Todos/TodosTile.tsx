import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { countsQuery } from '../../api/todos';
import { ServiceTile } from '../../components/ServiceTile';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';

export function TodosTile() {
  const { navigate } = useNavigation();
  const { data } = useQuery(countsQuery(useToday()));
  const counts = (['today', 'overdue'] as const)
    .filter((name) => data?.[name])
    .map((name) => t(`todos.tile.${name}`, { count: data?.[name] ?? 0 }));
  return (
    <ServiceTile
      title={t('todos.title')}
      note={counts.join(' · ') || t(data ? 'todos.tile.calm' : 'todos.tile.unknown')}
      noteTone={data?.overdue ? 'danger' : data?.today ? 'accent' : 'muted'}
      icon="checkmark-circle"
      tone="accent"
      onPress={() => navigate('Todos')}
    />
  );
}
