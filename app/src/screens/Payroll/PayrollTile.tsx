import { useNavigation } from '@react-navigation/native';
import { ServiceTile } from '../../components/ServiceTile';
import { t } from '../../i18n';

export function PayrollTile() {
  const { navigate } = useNavigation();
  return (
    <ServiceTile
      title={t('payroll.title')}
      note={t('payroll.tileNote')}
      icon="wallet"
      tone="info"
      onPress={() => navigate('Payroll')}
    />
  );
}
