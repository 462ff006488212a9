import { refresh } from '../../api/queryClient';
import { showToast } from '../../components/overlays/toast';
import { Page } from '../../components/Page';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigations/screens';
import { Enrollment } from '../SecondFactor/Enrollment';

export function MyFactorsScreen({ navigation }: ScreenProps<'MyFactors'>) {
  const { user } = useIdentity();
  return (
    <Page>
      <Enrollment
        intro={t(user.mfaMethod === 'none' ? 'security.setUpIntro' : 'security.replaceIntro')}
        onDone={() => {
          showToast(t('security.enrolled'));
          navigation.goBack();
          return refresh('me');
        }}
      />
    </Page>
  );
}
