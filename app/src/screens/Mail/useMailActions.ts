import { eraseMail, markMailRead, restoreMail, trashMail } from '../../api/mail';
import { confirm } from '../../components/overlays/prompts';
import { showToast } from '../../stores/toast';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

const refreshes = ['mail'] as const;

/** Each takes a mail's id. `onDone` runs once the mail has been put away. */
export function useMailActions(onDone?: () => void) {
  const undo = useAction(restoreMail, { refreshes });
  const restore = useAction(restoreMail, { refreshes, success: t('mail.restored'), onDone });
  const markUnread = useAction((id: string) => markMailRead(id, false), { refreshes, onDone });
  const erase = useAction(eraseMail, { refreshes, onDone });
  const trash = useAction(trashMail, {
    refreshes,
    onDone({ id }) {
      const action = { label: t('common.undo'), onPress: () => undo.run(id) };
      showToast(t('mail.trashed'), { action });
      onDone?.();
    },
  });

  async function askToErase(id: string) {
    const agreed = await confirm({
      title: t('mail.eraseTitle'),
      message: t('mail.eraseMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) erase.run(id);
  }
  return { trash: trash.run, restore: restore.run, markUnread: markUnread.run, erase: askToErase };
}
