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

/** For the founder of a workspace, who has just given it a country. */
export function CheckHolidaysRow() {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="sunny-outline"
      title={t('workdays.checkTitle')}
      subtitle={t('workdays.checkHint')}
      onPress={() => navigate('Holidays', { check: 'true' })}
    />
  );
}
