import type { Room } from '@groupware/core/chat';
import { leaveRoom } from '../../api/chat';
import { confirm, showMenu } from '../../components/overlays/prompts';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

/** Gives the function that asks how to leave a room, and then leaves it. */
export function useLeaveRoom(onLeft?: () => unknown) {
  const { run } = useAction(
    ({ id, quiet }: { id: string; quiet: boolean }) => leaveRoom(id, quiet),
    { refreshes: ['rooms'], onDone: onLeft },
  );
  return async function leave({ id, type, title: name }: Room) {
    const title = t('chat.leaveTitle', { name });
    if (type === 'direct') {
      const question = { title, message: t('chat.leaveDirect'), confirmLabel: t('chat.leave') };
      if (await confirm(question)) run({ id, quiet: true });
      return;
    }
    await showMenu(title, [
      {
        label: t('chat.leaveAndTell'),
        icon: 'exit-outline',
        destructive: true,
        run: () => run({ id, quiet: false }),
      },
      {
        label: t('chat.leaveQuietly'),
        icon: 'volume-mute-outline',
        destructive: true,
        run: () => run({ id, quiet: true }),
      },
    ]);
  };
}
