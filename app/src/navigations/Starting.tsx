import { ActivityIndicator, View } from 'react-native';
import { t } from '../i18n';
import { brandPalette } from '../styles/palettes';

export const Starting = () => (
  <View style={{ flex: 1, justifyContent: 'center', backgroundColor: brandPalette.page }}>
    <ActivityIndicator size="large" color={brandPalette.text} aria-label={t('common.loading')} />
  </View>
);
