import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';

export function HolidaysRow() {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="sunny-outline"
      title={t('workdays.title')}
      onPress={() => navigate('Holidays')}
    />
  );
}
