import { exportInviteLinks } from '../../api/onboarding';
import { ShareFileRow } from '../../components/ShareFileRow';
import { t } from '../../i18n';

/** For a server without mail, where the admin passes each link on. */
export const SaveLinksRow = () => (
  <ShareFileRow
    icon="link-outline"
    title={t('onboarding.saveLinks')}
    subtitle={t('onboarding.saveLinksHint')}
    name="invites"
    extension="csv"
    mimeType="text/csv"
    load={exportInviteLinks}
  />
);
