import { useNavigation } from '@react-navigation/native';
import { ServiceTile } from '../../components/ServiceTile';
import { t } from '../../i18n';

export function DriveTile() {
  const { navigate } = useNavigation();
  return (
    <ServiceTile
      title={t('files.drive')}
      note={t('files.tileNote')}
      icon="folder"
      tone="warning"
      onPress={() => navigate('Drive')}
    />
  );
}
