import { useNavigation } from '@react-navigation/native';
import { ServiceTile } from '../../components/ServiceTile';
import { t } from '../../i18n';

export function OrgChartTile() {
  const { navigate } = useNavigation();
  return (
    <ServiceTile
      title={t('people.orgChart')}
      note={t('people.tileNote')}
      icon="git-network"
      tone="info"
      onPress={() => navigate('OrgChart')}
    />
  );
}
