import { useNavigation } from '@react-navigation/native';
import { HeaderButton } from '../../components/Button';
import { t } from '../../i18n';

export function SearchButton() {
  const { navigate } = useNavigation();
  return (
    <HeaderButton icon="search" label={t('search.field')} onPress={() => navigate('Search')} />
  );
}
