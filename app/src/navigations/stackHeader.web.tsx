import { HeaderButton } from '../components/Button';
import { t } from '../i18n';
import { space } from '../styles/tokens';
import type * as native from './stackHeader';

export const stackHeaderOptions: typeof native.stackHeaderOptions = (goBack) => ({
  // The stock arrow is a picture that is fetched on first use, and so is missing offline.
  headerLeft: ({ canGoBack }: { canGoBack?: boolean }) =>
    canGoBack && <HeaderButton icon="arrow-back" label={t('common.back')} onPress={goBack} />,
  // A long title gives way, however many buttons there are.
  headerTitleContainerStyle: { flexShrink: 1 },
  headerRightContainerStyle: { flexBasis: 'auto', paddingRight: space.sm },
  headerLeftContainerStyle: { paddingLeft: space.xs },
});
