import { confirm } from '../../components/overlays/prompts';
import { usersWithUnsentWork, wipeUnsentWork } from '../../helpers/storage';
import { t } from '../../i18n';
import { describeUnsentWork } from '../../stores/unsentWork';

/** Someone whose session ended may have left work here. It goes only if the new user says so. */
export async function askAboutOthersWork(myId: string) {
  const otherIds = (await usersWithUnsentWork()).filter((id) => id !== myId);
  const work = await describeUnsentWork(otherIds);
  const removes =
    work === '' ||
    (await confirm({
      title: t('unsent.ofAnotherTitle'),
      message: t('unsent.ofAnother', { work }),
      confirmLabel: t('unsent.remove'),
      cancelLabel: t('unsent.keep'),
      destructive: true,
    }));
  if (removes) await Promise.all(otherIds.map(wipeUnsentWork));
}
